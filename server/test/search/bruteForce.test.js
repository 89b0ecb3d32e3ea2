import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { parseQuery } from '../../directory/search/text/parseQuery.js';
import { haversineKm, scanForText } from '../support/bruteForceSearch.js';
import { indexOf } from '../support/searchIndex.js';

// Few letters, so that words often share prefixes and are one typo apart.
const word = fc.oneof(
  { arbitrary: fc.stringMatching(/^[abc]{1,6}$/), weight: 6 },
  fc.stringMatching(/^0?[17]{1,3}$/),
  fc.constantFrom(
    'The',
    '&',
    'and',
    'St.',
    'Saint',
    'Seven',
    "Ab's",
    'Cabá',
    'ab-ca',
    'LLC',
    'abc'.repeat(14),
  ),
);
const words = (maxLength) =>
  fc.array(word, { maxLength, minLength: 1 }).map((list) => list.join(' '));
const city = fc.constantFrom('Abba', 'Cab City', 'Waco');
const type = fc.constantFrom('bar', 'brewery', 'other');
const position = (steps) =>
  fc.tuple(fc.nat(steps), fc.nat(steps)).map(([north, east]) => ({
    lat: 30 + (0.6 * north) / steps,
    lon: -98 + (0.6 * east) / steps,
  }));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });

const business = (place) =>
  fc
    .tuple(
      fc.record({
        address: words(3),
        city,
        legacyNumber: fc.option(fc.stringMatching(/^[AB] ?0?[17]{5}$/)),
        ownerName: words(2),
        status: fc.constantFrom('active', 'expired'),
        tradeName: words(4),
        type,
      }),
      fc.option(place),
    )
    .map(([fields, where]) => ({ ...fields, ...where }));

const filters = (q) =>
  fc
    .tuple(
      fc.record({
        city: maybe(city),
        q,
        radiusKm: maybe(fc.integer({ max: 40, min: 0 })),
        type: maybe(type),
      }),
      maybe(position(977)),
    )
    .map(([fields, where]) => ({ ...fields, ...where, match: 'name' }));

function scan(businesses, { city, lat, lon, q, radiusKm = 40, type }, cities) {
  const passes = (one) =>
    (!city || one.city === city) &&
    (!type || one.type === type) &&
    (!lat || (one.lat && haversineKm(one, { lat, lon }) <= radiusKm));
  const text = q
    ? scanForText(businesses, parseQuery(q, cities))
    : { all: businesses, exact: businesses };
  const exact = text.exact.filter(passes);
  return {
    all: lat && exact.length > 0 ? exact : text.all.filter(passes),
    exact,
  };
}

const idsOf = (list) => list.map(({ id }) => id);

function checkSearch({ businesses, search }, filters) {
  const { all, exact } = scan(businesses, filters, new Map());
  const { items, total } = search(filters);
  assert.deepEqual(idsOf(items).sort(), idsOf(all));
  assert.equal(total, all.length);

  if (filters.lat) {
    const distances = items.map((item) => haversineKm(item, filters));
    items.forEach(({ distanceKm }, i) => {
      assert.ok(Math.abs(distanceKm - distances[i]) < 0.001);
      assert.ok(i === 0 || distances[i] > distances[i - 1] - 0.00002);
    });
  } else
    assert.deepEqual(idsOf(items.slice(0, exact.length)).sort(), idsOf(exact));

  for (let skip = 0; skip <= Math.min(total, 30); skip += 3) {
    const page = search(filters, { count: 3, skip });
    assert.deepEqual(page.items, items.slice(skip, skip + 3));
    assert.equal(page.total, total);
  }
  const placed = items.filter((item) => item.lat !== null);
  const pins = search(filters, { count: 5, onMap: true });
  assert.deepEqual(pins.items, placed.slice(0, 5));
  assert.deepEqual([pins.mappable, pins.total], [placed.length, total]);
}

const holds = (list, searches, numRuns) =>
  fc.assert(
    fc.asyncProperty(
      list,
      fc.array(searches, { maxLength: 12, minLength: 12 }),
      async (businesses, tries) => {
        const index = await indexOf(businesses);
        for (const one of tries) checkSearch(index, one);
      },
    ),
    { numRuns, seed: 20270106 },
  );

it('finds what a scan of every business finds, in order and in pages', () =>
  holds(
    fc.array(business(position(6)), { maxLength: 60, size: 'max' }),
    filters(
      fc.oneof(
        { arbitrary: words(3), weight: 6 },
        fc.stringMatching(/^([ab] )?[17]{5}$/),
      ),
    ),
    60,
  ));

it('counts and orders the businesses near a position as a scan does', () =>
  holds(
    fc.array(business(position(1000)), { maxLength: 900, minLength: 600 }),
    filters(fc.constant(undefined)),
    8,
  ));

it('finds a business by its own name, owner or address, with no typo', () =>
  fc.assert(
    fc.asyncProperty(business(position(1)), async (fields) => {
      const { businesses } = await indexOf([fields]);
      const { address, ownerName, tradeName } = fields;
      for (const q of [address, ownerName, tradeName]) {
        assert.equal(
          scanForText(businesses, parseQuery(q, new Map())).exact.length,
          1,
          q,
        );
      }
    }),
    { numRuns: 300, seed: 20270106 },
  ));
