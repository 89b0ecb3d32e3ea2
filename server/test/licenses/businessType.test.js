import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { businessType } from '../../directory/licenses/types/businessType.js';

const held = (
  code,
  tradeName,
  { certificates = '', status = 'active' } = {},
) => ({
  certificates,
  ownerName: 'Owl Beverage LLC',
  permit: { class: code, status },
  tradeName,
});

const EXAMPLES = {
  bar: [
    'MB Owl Saloon',
    'MB Stadium Sports Bar & Grill',
    'MB The Owl',
    'BG Owl Ice House',
  ],
  brewery: ['BW Owl', 'BN Owl', 'BG Owl Brewing Co.'],
  convenience_store: [
    'BQ Speedway #12',
    'BG 7-Eleven',
    'Q Owl Food Mart',
    'BF Owl',
  ],
  distillery: ['D Owl'],
  distributor: ['W Owl Liquor', 'BB Owl', 'S Owl Imports'],
  grocery: [
    'BQ H.E.B. #5',
    'Q Wal-Mart',
    'BQ Owl Supermarket',
    'BF Carnicería El Búho',
  ],
  liquor_store: ['P Owl', 'BF Owl Liquors', 'Q Owl Fine Wines'],
  other: [
    'MB Owl Stadium 14',
    'MB Owl Cinema Grill',
    'MB Hotel Owl',
    'Q Owl Pharmacy',
    'P Owl Hotel Shop',
    'NT Owl Golf Classic',
    'NE Owl Lodge',
    'ZZ Owl Bar',
  ],
  restaurant: [
    'MB Owl Bar & Grill',
    'MB Café Búho',
    'MB Chili’s',
    'BG The Owl',
    'MB Owl Rice Bowl Sushi',
  ],
  sports_venue: [
    'MB Owl Stadium',
    'BG Owl Motor Speedway',
    'MB Owl Golf Club',
    'BG Owl Lanes',
  ],
  winery: ['G Owl', 'DS Owl', 'S Owl Cellars'],
};

describe('the type of a business', () => {
  for (const [type, examples] of Object.entries(EXAMPLES)) {
    it(`can be ${type}`, () => {
      for (const example of examples) {
        const [, code, name] = /(\S+) (.*)/.exec(example);
        assert.equal(businessType([held(code, name)]), type, example);
      }
    });
  }

  it('follows its certificates', () => {
    const typeOf = (name, certificates) =>
      businessType([held('MB', name, { certificates })]);
    assert.equal(typeOf('The Owl', 'FB'), 'restaurant');
    assert.equal(typeOf('Hotel Owl', 'FB'), 'other');
    assert.equal(typeOf('Owl Pizza', 'BP FB'), 'brewery');
  });

  it('follows its best permits', () => {
    const lapsed = held('P', 'The Owl', { status: 'expired' });
    assert.equal(businessType([held('MB', 'The Owl'), lapsed]), 'bar');
  });
});
