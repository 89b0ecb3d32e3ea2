import fc from 'fast-check';
import { TILE_EXTENT } from '../../rules/streetTiles.js';
import { scaleAt, viewBounds } from '../src/components/map/camera.js';
import { placeStreetLabels } from '../src/components/map/outline/streetLabels.js';
import StreetTilesStore from '../src/stores/StreetTilesStore.js';

const TILE = { x: 3743, y: 6745, z: 14 };
const SIZE = { height: 700, width: 390 };
const street = (name, line, kind = 'street') => ({ kind, lines: [line], name });

function labelsOf(streets, { right = 0, taken = [], zoom = 16 } = {}) {
  const camera = {
    x: (TILE.x + 0.5) / 2 ** 14 + right / scaleAt(zoom),
    y: (TILE.y + 0.5) / 2 ** 14,
    zoom,
  };
  const bounds = viewBounds(camera, SIZE);
  return placeStreetLabels([{ ...TILE, streets }], { bounds, camera, taken });
}

describe("streets' names", () => {
  const GRID = [800, 1000, 1200].flatMap((at) => [
    street(`${at}th St`, [TILE_EXTENT, at, 0, at]),
    street(`Avenue ${at}`, [at, 0, at, TILE_EXTENT]),
  ]);

  test('are given to every street in view, and stay put in a pan', () => {
    const labels = labelsOf(GRID);
    expect(new Set(labels.map(({ lettering }) => lettering.text)).size).toBe(6);

    const panned = labelsOf(GRID, { right: 128 });
    const kept = panned.filter(({ key }) =>
      labels.some((one) => one.key === key),
    );
    expect(kept.length).toBeGreaterThan(6);
    expect(labels).toEqual(expect.arrayContaining(kept));
  });

  test('keep clear of what is there, and are route shields when far out', () => {
    expect(
      labelsOf(GRID, { taken: [{ height: 1500, width: 1500, x: 0, y: 0 }] }),
    ).toEqual([]);

    const far = labelsOf(
      [...GRID, street('US Hwy 290', [0, 9, 2000, 9], 'freeway')],
      { zoom: 11 },
    );
    expect(far.map(({ lettering }) => lettering.text)).toEqual(['US 290']);
  });

  test('are never upside down', () => {
    const position = fc.integer({ max: TILE_EXTENT, min: 0 });
    const line = fc.array(fc.tuple(position, position), { minLength: 2 });
    const property = fc.property(line, (points) =>
      labelsOf([street('Elm St', points.flat())]).every(
        ({ degrees }) => Math.abs(degrees) <= 90,
      ),
    );
    fc.assert(property, { numRuns: 100, seed: 1 });
  });
});

describe("a map's tiles", () => {
  const tile = (x) => ({ x, y: 0, z: 14 });
  const answer = { streets: [street('Elm St', [0, 0, 1, 1])] };
  const shown = (store) => store.tiles.map(({ x }) => x);
  const { signal } = new AbortController();

  test('are asked for once, and again only after a failure', async () => {
    const streets = jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(answer);
    const store = new StreetTilesStore({ streets });

    await store.show([tile(1), tile(2)], signal);
    expect(shown(store)).toEqual([2]);
    await store.show([tile(1), tile(2)], signal);
    expect(shown(store)).toEqual([1, 2]);
    expect(streets.mock.calls.map(([id]) => id)).toEqual([
      '14/1/0',
      '14/2/0',
      '14/1/0',
    ]);
  });

  test('are not replaced by a late answer for an earlier view', async () => {
    let answerLate;
    const late = new Promise((resolve) => (answerLate = resolve));
    const store = new StreetTilesStore({
      streets: async (id) => (id === '14/1/0' ? late : answer),
    });
    const earlier = new AbortController();

    const first = store.show([tile(1)], earlier.signal);
    earlier.abort();
    await store.show([tile(2)], signal);
    answerLate(answer);
    await first;
    expect(shown(store)).toEqual([2]);
  });
});
