import assert from 'node:assert/strict';
import { it } from 'node:test';
import { indexOf } from '../support/searchIndex.js';

const nameOf = (business) => business.tradeName ?? business;

/** Asserts that a search lists exactly these, in this order. */
async function lists(q, businesses, filters) {
  const { names } = await indexOf(businesses.toReversed());
  assert.deepEqual(names(q, filters), businesses.map(nameOf));
}

it('puts the business whose name it is before those that share a word', () =>
  lists('harbor', [
    'The Harbor #2',
    'Harbor Lights',
    'Harborside',
    'Blue Harbor',
    { ownerName: 'Harbor Holdings', tradeName: 'Anchor' },
    { address: '5 Harbor Dr', tradeName: 'Ace' },
    'Harbour',
  ]));

it('puts a phrase before its scattered words', () =>
  lists('blue moon', ['Blue Moon Saloon', 'A Moon So Blue']));

it('reads a last word as the city, and a first word as the name', async () => {
  await lists('chuys austin', [
    { city: 'Austin', tradeName: "Chuy's #9" },
    { address: '1 Austin Hwy', tradeName: "Chuy's #1" },
  ]);
  await lists('austin beer', [
    'Austin Beerworks',
    { city: 'Austin', tradeName: 'Beer Plant' },
  ]);
});

it('puts active before inactive, then goes by name', () =>
  lists('oak', [
    'Oak Barrel',
    'oak Cellar',
    'Oak Den',
    { status: 'suspended', tradeName: 'Oak Alley' },
    { status: 'expired', tradeName: 'Oak Annex' },
  ]));

it('keeps typos out of a list by distance, unless they are all there is', async () => {
  const at = (lat, tradeName) => ({ lat, lon: -97, tradeName });
  const { names } = await indexOf([
    at(30.1, 'Kroger'),
    at(30, 'Kruger'),
    at(32, 'Kruger North'),
  ]);
  assert.deepEqual(names('kroger', { lat: 30, lon: -97 }), ['Kroger']);
  assert.deepEqual(names('kroger', { lat: 32, lon: -97 }), ['Kruger North']);
});

it('ranks what is known only to its ZIP as if a kilometer away', async () => {
  const at = (meters, locationPrecision, tradeName, status) => ({
    lat: 30 + meters / 111_195,
    locationPrecision,
    lon: -97,
    status,
    tradeName,
  });
  const { names, search } = await indexOf([
    at(1500, 'address', 'Pub Far'),
    at(600, 'zip', 'Pub A'),
    at(0, 'zip', 'Pub Z'),
    at(900, 'street', 'Pub Street'),
    at(50, 'address', 'Pub Closed', 'expired'),
  ]);
  const here = { lat: 30, lon: -97 };
  const active = ['Pub Street', 'Pub Z', 'Pub A', 'Pub Far'];
  for (const q of [undefined, 'pub']) {
    assert.deepEqual(names(q, here), ['Pub Closed', ...active]);
    assert.deepEqual(names(q, { ...here, status: 'active' }), active);
  }
  assert.equal(search({ ...here, q: 'pub z' }).items[0].distanceKm, 0);
});

it('orders by the latest public case: near a position, in a city or statewide', async () => {
  const { businesses, names, pins, search, searcher } = await indexOf([
    { city: 'Waco', lat: 30, lon: -97, tradeName: 'Pub Old' },
    { city: 'Waco', lat: 30.1, lon: -97, tradeName: 'Pub Newer' },
    { tradeName: 'Pub Newest' },
    { tradeName: 'Pub Clean' },
  ]);
  const newest = { hasViolations: true, sort: 'newestCase' };
  assert.deepEqual(search(newest).violationsAsOf, null);

  const cases = ['1969-01-05', '2025-08-16', '2026-01-02'].map((date) => ({
    date,
    category: 'Venta a un “menor” en el año',
  }));
  searcher.setCases(
    new Map(
      cases.map((latestCase, at) => [
        businesses[at].id,
        { latestCase, violationCount: 2 },
      ]),
    ),
    '2026-02-01',
  );
  const { items, violationsAsOf } = search(newest);
  assert.equal(violationsAsOf, '2026-02-01');
  assert.deepEqual(
    items.map(({ latestCase }) => latestCase),
    cases.toReversed(),
  );
  assert.deepEqual(search({ ...newest, page: 2 }, 2).items, items.slice(2));
  const inWaco = ['Pub Newer', 'Pub Old'];
  assert.deepEqual(names('waco', newest), inWaco);
  assert.deepEqual(names(undefined, { ...newest, lat: 30, lon: -97 }), inWaco);
  assert.equal(names('pub', { sort: 'newestCase' }).at(-1), 'Pub Clean');
  assert.deepEqual(pins({ q: 'pub old' }).items[0].latestCase, cases[0]);
});

it('lists a city by any spelling of its name, unless names are asked for', async () => {
  const { names, search } = await indexOf([
    { city: 'Fort Worth', tradeName: 'Inside' },
    { city: 'Dallas', tradeName: 'Fort Worth Avenue Brewing' },
  ]);
  for (const q of ['ft worth', 'Ft. Worth', 'FORTWORTH', 'fort worth, tx']) {
    assert.deepEqual(names(q), ['Inside']);
    assert.equal(search({ q }).matchedCity, 'Fort Worth');
    assert.deepEqual(names(undefined, { city: q }), ['Inside']);
  }
  assert.deepEqual(names('ft worth', { match: 'name' }), [
    'Fort Worth Avenue Brewing',
    'Inside',
  ]);
  assert.deepEqual(names('ft worth', { city: 'Dallas' }), [
    'Fort Worth Avenue Brewing',
  ]);
  assert.deepEqual(names(undefined, { city: 'Atlantis' }), []);
});

it('reads "The" as part of a city only if the city has it', async () => {
  const { names } = await indexOf([
    { city: 'The Woodlands', tradeName: 'Crisp' },
    { city: 'Liberty', tradeName: 'Depot' },
    'The Liberty',
  ]);
  assert.deepEqual(names('woodlands'), ['Crisp']);
  assert.deepEqual(names('the liberty'), ['The Liberty', 'Depot']);
});
