import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import directoryApi from '../src/api/directoryApi.js';
import storage from '../src/device/storage.js';
import StorageStore from '../src/stores/StorageStore.js';
import DirectoryStore from '../src/stores/search/DirectoryStore.js';
import { sharedWorld } from './complaintsOnAPhone.js';

const ARMADILLO_ID = 'b5551001';

const scene = sharedWorld();

function launch(api = directoryApi(scene.world.network.url)) {
  const directory = new DirectoryStore({
    api,
    storage: new StorageStore(storage),
  });
  directory.restore();
  return directory;
}

const stored = () => JSON.stringify(phone.storage());

test('a finished search outlasts fast typing and a long scroll, in any spelling', async () => {
  const directory = launch();
  const { items } = await directory.search({ page: 1, q: 'Peña’s Moonrise' });
  for (const text of [
    'sleepy jackalope brewing company',
    'little comet cocktail bar austin',
    'paper crane noodle kitchen austin',
  ]) {
    for (let end = 2; end <= text.length; end++) {
      await directory.search({ page: 1, q: text.slice(0, end) });
    }
  }
  for (let page = 1; page <= 30; page++) {
    await directory.search({ page, q: 'austin' });
  }
  expect(Object.keys(phone.storage()).length).toBeLessThanOrEqual(101);

  scene.world.network.set('refuse');
  const later = launch();
  const saved = await later.search({ page: 1, q: 'penas  moonrise' });
  expect(saved).toMatchObject({ items, savedAt: expect.any(Number) });
  await later.search({ page: 1, q: 'sleepy jackalope brewing company' });
});

test('forgetting a business drops what names it, even an answer on its way', async () => {
  const directory = launch();
  await directory.search({ page: 1, q: 'waco' });
  await directory.search({ page: 1, q: 'copper armadillo' });
  await directory.detailOf(ARMADILLO_ID).load();
  expect(stored()).toContain(ARMADILLO_ID);

  const onItsWay = directory.search({ page: 1, q: 'jackalope st' });
  await directory.forget(ARMADILLO_ID);
  expect((await onItsWay).items.map(({ id }) => id)).toContain(ARMADILLO_ID);
  await directory.search({ page: 1, q: 'dallas' });

  expect(stored()).not.toContain(ARMADILLO_ID);
  expect(stored()).toContain('waco');
});

test('forgetting a business drops a page that its former id opened', async () => {
  const api = directoryApi(scene.world.network.url);
  const directory = launch({ business: () => api.business(ARMADILLO_ID) });
  await directory.detailOf('b1').load();
  await eventually(() => stored().includes(ARMADILLO_ID));
  await directory.forget(ARMADILLO_ID);
  expect(stored()).not.toContain(ARMADILLO_ID);
});

test('clearing the cache also drops what another tab has saved', async () => {
  const [first, second] = [launch(), launch()];
  await first.search({ page: 1, q: 'copper armadillo' });
  await eventually(() => stored().includes(ARMADILLO_ID));
  await second.clearCache();
  expect(stored()).not.toContain(ARMADILLO_ID);
});
