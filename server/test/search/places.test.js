import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { indexOf } from '../support/searchIndex.js';

const AUSTIN = { lat: 30.27, lon: -97.74 };

describe('what people add to a search', async () => {
  const inAustin = (tradeName, type, zip, address) => ({
    ...AUSTIN,
    address,
    city: 'Austin',
    tradeName,
    type,
    zip,
  });
  const { names, search, searcher } = await indexOf([
    inAustin('Ace', 'bar', '78701', '9 W FM 1431'),
    inAustin('Bale', 'brewery', '78704', '40 N Interstate 35'),
    inAustin('Cork', 'liquor_store', '78704', '7 US Highway 183 S'),
    inAustin('La Feria', 'restaurant', '78701', '2 E Martin Luther King Blvd'),
    { city: 'Waco', tradeName: 'Austin Bars', type: 'bar' },
    { city: 'La Feria', lat: 26.16, lon: -97.82, tradeName: 'Far Off' },
    { city: 'Portland', tradeName: 'Gulf Taps' },
    { city: 'Portland', state: 'OR', tradeName: 'Rain Taps', zip: '97205' },
    { city: 'Fort Worth', tradeName: 'Stockyard' },
    { city: 'San Marcos', tradeName: 'Float' },
  ]);
  const finds = (wanted, ...queries) => {
    for (const q of queries) assert.deepEqual(names(q), wanted, q);
  };

  it('a ZIP', () => {
    finds(['Ace', 'La Feria'], '78701', '78701-1234', 'Austin, TX 78701');
    finds(['Bale'], 'bale 78704', 'breweries 78704');
  });

  it('a kind of business, in either language', () => {
    finds(['Ace'], 'austin bars', 'bars in Austin, TX', 'bares en austin');
    finds(['Bale'], 'cervecerías', 'bale brewery', 'breweries near me');
    finds(['Cork'], 'austin liquor store', 'licorería austin');
    const { matchedCity, matchedType } = search({ q: 'Austin bars' });
    assert.deepEqual([matchedCity, matchedType], ['Austin', 'bar']);
    assert.equal(names('austin bars', { match: 'name' })[0], 'Austin Bars');
  });

  it('a word that joins a name to its city', () => {
    finds(['Float'], 'float in san marcos', 'Float en San Marcos, TX');
    finds(['Stockyard'], 'stockyard near ft worth', 'near fort worth');
    finds(['Cork'], 'cork cerca de austin', 'cork in 78704');
    finds(['Rain Taps'], 'taps in portland oregon');
    finds([], 'float in deep water');
  });

  it('“near me”, which the position answers', () => {
    assert.equal(names('Near me', AUSTIN).length, 4);
    assert.deepEqual(names('bares cerca de mí', AUSTIN), ['Ace']);
  });

  it('a road’s other names', () => {
    finds(['Ace'], 'RM 1431', 'Ranch Road 1431', 'farm to market rd 1431');
    finds(['Bale'], 'I-35', 'IH35', '40 N Interstate 35 Frontage Rd');
    finds(['Cork'], 'US-183', 'hwy 183');
    finds(['La Feria'], 'MLK');
  });

  it('a whole address from a maps app', () =>
    finds(
      ['Cork'],
      'Cork, 7 US-183, Austin, TX 78704, United States',
      '7 U.S. Hwy 183, Austin, Texas 78704, EE. UU.',
    ));

  it('a state, which is Texas unless another is typed', () => {
    finds(['Gulf Taps'], 'Portland', 'Portland, TX', 'taps portland texas');
    finds(['Rain Taps'], 'Portland, OR', 'taps portland oregon');
    assert.equal(search({ q: 'portland or' }).matchedCity, 'Portland, OR');
  });

  it('a position, which makes a far city a name', () => {
    assert.deepEqual(names('La Feria'), ['Far Off']);
    assert.deepEqual(names('La Feria', AUSTIN), ['La Feria']);
    assert.equal(search({ q: 'austin', ...AUSTIN }).matchedCity, 'Austin');
  });

  it('a city filter with a typo, a state or a ZIP', () => {
    const inCity = (city) => names(undefined, { city });
    assert.deepEqual(inCity('San Marcus'), ['Float']);
    assert.deepEqual(inCity('Portland, Oregon'), ['Rain Taps']);
    assert.deepEqual(inCity('78704'), ['Bale', 'Cork']);
    // A real town with no business is not a typo.
    assert.deepEqual(inCity('Wake'), []);
    assert.deepEqual(inCity('Justin'), []);
  });

  it('the start of a city or a ZIP', () => {
    const values = (q) => searcher.cities.suggest(q).map(({ value }) => value);
    assert.deepEqual(values('port'), ['Portland', 'Portland, OR']);
    assert.deepEqual(values('portland or'), ['Portland, OR']);
    assert.deepEqual(values('san ma'), ['San Marcos']);
    assert.deepEqual(values('Ft. W'), ['Fort Worth']);
    assert.deepEqual(values('Asutin'), ['Austin']);
    assert.deepEqual(values('Austn'), ['Austin']);
    assert.deepEqual(values('787'), ['78701', '78704']);
    assert.deepEqual(values('?!'), []);
  });
});
