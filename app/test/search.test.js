import fc from 'fast-check';
import { observable, reaction, runInAction } from 'mobx';
import { DAY_MS } from '../../rules/time.js';
import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import directoryApi from '../src/api/directoryApi.js';
import storage from '../src/device/storage.js';
import Loadable from '../src/stores/Loadable.js';
import DirectoryStore from '../src/stores/search/DirectoryStore.js';
import { sharedWorld } from './complaintsOnAPhone.js';

const scene = sharedWorld();
afterEach(() => jest.restoreAllMocks());

async function search(text, timeoutMs) {
  const api = directoryApi(scene.world.network.url, { timeoutMs });
  const directory = new DirectoryStore({ api, storage });
  directory.restore();
  const store = directory.newSearch();
  store.start();
  store.text.type(text);
  store.text.settle();
  await eventually(() => !store.results.loading);
  return store;
}

test('in whatever order answers arrive, the newest question’s stays', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.integer({ max: 6, min: 2 }),
      async (scheduler, count) => {
        let asked = 0;
        const loadable = new Loadable(() =>
          scheduler.schedule(Promise.resolve((asked += 1))),
        );
        await scheduler.waitFor(
          Promise.all(Array.from({ length: count }, loadable.load)),
        );
        expect(loadable).toMatchObject({ loading: false, value: count });
      },
    ),
    { seed: 7 },
  ));

test('pages load to the end with no row twice, and a failed page can be retried', async () => {
  const { results } = await search('austin');
  expect(results.items).toHaveLength(25);
  scene.world.network.set('refuse');
  await results.loadMore();
  expect(results.moreError).not.toBeNull();
  expect(results.items).toHaveLength(25);

  scene.world.network.set('pass');
  while (results.hasMore) await results.loadMore();
  expect(new Set(results.items.map(({ id }) => id)).size).toBe(
    results.head.total,
  );
});

test.each(['refuse', 'stall', 'loginPage'])(
  'on "%s", search shows its saved answer',
  async (fault) => {
    const live = (await search('waco')).results;
    expect(live.head.savedAt).toBeUndefined();
    scene.world.network.set(fault);
    const saved = (await search('waco', 300)).results;
    expect(saved.items).toEqual(live.items);
    expect(saved.head.savedAt).toBeDefined();
  },
);

test('a saved answer does not wait out a server that hangs', async () => {
  await search('waco');
  scene.world.network.set('stall');
  const { results } = await search('waco', 10 * 60_000);
  expect(results.head.savedAt).toBeDefined();
});

test('offline, the last search goes on to its saved pages, and reconnecting keeps them', async () => {
  const { network } = scene.world;
  const live = (await search('st')).results;
  await live.loadMore();
  const ids = (results) => results.items.map(({ id }) => id);

  network.set('refuse');
  const offline = observable.box(true);
  const directory = new DirectoryStore({
    api: directoryApi(network.url),
    storage,
  });
  directory.restore();
  const store = directory.newSearch();
  store.start(() => offline.get());
  const { results } = store;
  await eventually(() => results.head);
  await results.loadMore();
  expect(ids(results)).toEqual(ids(live));
  await results.loadMore();
  expect([store.isStale, Boolean(results.moreError)]).toEqual([true, true]);

  const counts = [];
  reaction(
    () => [results.items.length, results.loading],
    (state) => counts.push(state),
  );
  network.set('pass');
  runInAction(() => offline.set(false));
  await store.retry();
  expect(counts).toEqual([
    [50, false],
    [results.items.length, false],
  ]);
  expect(results.items.length).toBeGreaterThan(50);
  expect(ids(results).slice(0, 50)).toEqual(ids(live));
  expect([store.saved, store.isStale]).toEqual([undefined, false]);
});

test('a search that was left asks nothing more', () => {
  const api = directoryApi(scene.world.network.url);
  const store = new DirectoryStore({ api, storage }).newSearch();
  const stop = store.start();
  store.text.type('waco');
  stop();
  store.text.settle();
  expect(store.results.loading).toBe(false);
});

test('the map never shows the last search’s pins for a new one', async () => {
  const store = await search('waco');
  store.showMap(true);
  await eventually(() => store.map.pins.length > 0);
  store.text.type('el paso');
  store.text.settle();
  expect(store.map.pins).toEqual([]);
  await eventually(() => store.map.pins.length > 0);
  expect(new Set(store.map.pins.map(({ city }) => city))).toEqual(
    new Set(['El Paso']),
  );
});

test('a saved answer is gone after 24 hours', async () => {
  await search('waco');
  scene.world.network.set('refuse');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS + 1000);
  const { results } = await search('waco');
  expect(results.items).toEqual([]);
  expect(results.error).not.toBeNull();
  expect(phone.storage()).toEqual({});
});
