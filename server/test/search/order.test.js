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
