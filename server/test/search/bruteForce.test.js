import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import {
  findSpans,
  typosToTry,
} from '../../directory/search/matching/findSpans.js';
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

const NO_CITIES = { named: () => undefined };

function scanText({ trie }, businesses, q) {
  const query = parseQuery(q, NO_CITIES);
  const typos = query.permit
    ? []
    : typosToTry(query.words, findSpans(trie, query));
  return scanForText(businesses, query, typos);
}

function scan({ businesses, searcher }, filters) {
  const { city, lat, lon, q, radiusKm = 40, type } = filters;
  const passing = businesses.filter(
    (one) =>
      (!city || one.city === city) &&
      (!type || one.type === type) &&
      (!lat || (one.lat && haversineKm(one, { lat, lon }) <= radiusKm)),
  );
  const { all, exact } = q
    ? scanText(searcher.index, passing, q)
    : { all: passing, exact: passing };
  return { all: lat && exact.length > 0 ? exact : all, exact, passing };
}

const idsOf = (list) => list.map(({ id }) => id);

function checkSearch(index, filters) {
  const { pins, search } = index;
  const { all, exact, passing } = scan(index, filters);
  const { items: shown, total } = search(filters);
  const [items, close] = [shown.slice(0, all.length), shown.slice(all.length)];
  assert.deepEqual(idsOf(items).sort(), idsOf(all));
  assert.equal(total, new Set(idsOf(shown)).size);
  assert.ok(!items.some(({ closeMatch }) => closeMatch));
  assert.ok(close.length === 0 || (all.length < 5 && total <= 25));
  for (const { closeMatch, id } of close) {
    assert.ok(closeMatch && idsOf(passing).includes(id));
  }

  if (filters.lat) {
    const distances = items.map((item) => haversineKm(item, filters));
    items.forEach(({ distanceKm }, i) => {
      assert.ok(Math.abs(distanceKm - distances[i]) < 0.001);
      assert.ok(i === 0 || distances[i] > distances[i - 1] - 0.00002);
    });
  } else
    assert.deepEqual(idsOf(items.slice(0, exact.length)).sort(), idsOf(exact));

  for (let page = 1; page <= Math.min(total / 3 + 2, 10); page += 1) {
    const found = search({ ...filters, page }, 3);
    assert.deepEqual(found.items, shown.slice(3 * page - 3, 3 * page));
    assert.equal(found.total, total);
  }
  const { length: placed } = shown.filter((item) => item.lat !== null);
  const map = pins(filters);
  const pinned = map.items.reduce((sum, { count }) => sum + count, 0);
  assert.deepEqual([pinned, map.mappable, map.total], [placed, placed, total]);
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

it('finds a common word among many businesses as a scan does', () =>
  holds(
    fc.array(business(position(1000)), { maxLength: 400, minLength: 300 }),
    filters(fc.stringMatching(/^[abc]{2}$/)),
    3,
  ));

it('has the same first page for a common word as it would work out', async () => {
  const { search, searcher } = await indexOf(
    fc.sample(business(position(6)), { numRuns: 400, seed: 20270106 }),
  );
  const common = [...searcher.index.commonPages.keys()];
  assert.ok(common.length > 5);
  for (const q of common) {
    for (const more of [{}, { page: 2 }, { type: 'bar' }, { city: 'Waco' }]) {
      const { page = 1, ...rest } = more;
      const { items, total } = search({ q, ...rest });
      const found = search({ q, ...more }, 25);
      assert.deepEqual(found.items, items.slice(25 * page - 25, 25 * page));
      assert.equal(found.total, total);
    }
  }
});

it('finds a business by its own name, owner or address, with no typo', () =>
  fc.assert(
    fc.asyncProperty(business(position(1)), async (fields) => {
      const { businesses } = await indexOf([fields]);
      const { address, ownerName, tradeName } = fields;
      for (const q of [address, ownerName, tradeName]) {
        assert.equal(
          scanForText(businesses, parseQuery(q, NO_CITIES)).exact.length,
          1,
          q,
        );
      }
    }),
    { numRuns: 100, seed: 20270106 },
  ));
