import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { indexOf } from '../support/searchIndex.js';

// Long names in a crowd that is far too large for a reply, a fifth of it on one spot.
const index = await indexOf(
  Array.from({ length: 3000 }, (_, i) => ({
    lat: i % 5 === 0 ? 30.5 : 30 + ((i * 37) % 1000) / 1000,
    lon: i % 5 === 0 ? -97.5 : -98 + ((i * 91) % 997) / 997,
    tradeName: `Peña ${'Long Name '.repeat(i % 20)}${i}`,
  })),
);

const edges = (from) =>
  fc
    .tuple(fc.nat(100), fc.nat(100))
    .map((pair) => pair.sort((a, b) => a - b).map((n) => from + n / 100));

it('accounts for every result in view, within 100 KB', () =>
  fc.assert(
    fc.property(edges(-98), edges(30), ([west, east], [south, north]) => {
      const bbox = [west, south, east, north];
      const inView = index.businesses.filter(
        ({ lat, lon }) =>
          lat >= south && lat <= north && lon >= west && lon <= east,
      );
      const body = index.searcher.pins({ bbox });
      const { items, total, ...reply } = JSON.parse(body);
      const counted = items.reduce((sum, { count }) => sum + count, 0);
      assert.ok(body.length <= 100_000);
      assert.deepEqual(
        [counted, reply.inView, total],
        [inView.length, inView.length, 3000],
      );
      if (inView.length < 200) assert.equal(items.length, inView.length);
    }),
    { numRuns: 30, seed: 20270106 },
  ));

it('lists what a pin stands for by its bounds', () => {
  const ids = index.pins({ q: 'pena' }).items.flatMap((pin) => {
    if (!pin.bounds) return pin.id;
    const { items } = index.search({ bbox: pin.bounds, q: 'pena' });
    assert.equal(items.length, pin.count);
    assert.ok(items.some(({ id, lat }) => id === pin.id && lat === pin.lat));
    return items.map(({ id }) => id);
  });
  assert.equal(new Set(ids).size, 3000);
});
