import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { indexOf } from '../support/searchIndex.js';

// Enough holders to make some words common, as they are in the state's file.
const CROWD = ['Golden', 'Hilton', 'Grill', 'Brewing Co'].flatMap((word) =>
  Array.from({ length: 12 }, (_, i) => `${word} ${'qvx'.repeat(2)}${i}`),
);

describe('a sign that does not read as its license does', async () => {
  const { closeNames, names, search } = await indexOf([
    ...CROWD,
    'Cedar Kettle',
    'Marlowe’s',
    { city: 'Waco', tradeName: 'Marlowe’s Cantina' },
    'Thistledown Brewing LLC',
    'Bramble',
    'Rock Quarry Heights Lounge',
    { city: 'Austin', tradeName: 'The Restaurant' },
    { address: '77 S Lantern Rd', tradeName: 'Odd Fellow' },
    { address: '79 S Lantern Rd', tradeName: 'Next Door' },
    { legacyNumber: 'MB 123456', tradeName: 'Numbered' },
  ]);
  const first = (q) => search({ q }).items[0]?.tradeName;

  it('is found by its rare words, and marked as close', () => {
    for (const q of ['cedar kettle bar & grill', 'Cedar Kettle Sudworks']) {
      assert.deepEqual([names(q), closeNames(q)], [[], ['Cedar Kettle']], q);
    }
    assert.equal(first('Bramble Brewing Co'), 'Bramble');
    assert.equal(first('Thistle Brewing Co'), 'Thistledown Brewing LLC');
    assert.equal(first('Marlowes Tex-Mex'), 'Marlowe’s');
    assert.equal(first('Marlowwes Tex-Mex'), 'Marlowe’s');
  });

  it('goes by the name before a label, and then by the city', () => {
    assert.equal(first('Bramble - Quarry Heights'), 'Bramble');
    assert.equal(first('Marlowes Taproom Waco'), 'Marlowe’s Cantina');
  });

  it('follows fewer than five full matches, up to one page', async () => {
    const kettles = (count, name) =>
      Array.from({ length: count }, () => `Kettle ${name}`);
    const totalWith = async (count) => {
      const index = await indexOf([
        ...kettles(count, 'Pub'),
        ...kettles(40, 'Inn'),
      ]);
      return index.search({ q: 'kettle pub' }).total;
    };
    assert.deepEqual([await totalWith(4), await totalWith(5)], [25, 5]);
  });

  it('takes a chain’s common name only among words that make sense', () => {
    assert.equal(closeNames('hilton lounge').length, 12);
    assert.deepEqual(closeNames('hilton zzyzzq'), []);
  });

  it('finds nothing for nonsense, even beside common words', () => {
    for (const q of [
      'zzyzzq',
      'zzyzzq grill',
      'golden zzyzzq brewing co',
      'zzyzzq restaurant austin',
      'the restaurant zzyzzq',
      'zzyzzq lantern rd',
      'MB 123457',
    ]) {
      assert.equal(search({ q }).total, 0, q);
    }
  });

  it('finds a pasted address that has more than the license', () => {
    const q = '77 South Lantern Road Suite 210, Llano, TX 78643-1200, USA';
    assert.deepEqual(closeNames(q), ['Odd Fellow']);
  });
});

it('offers a holder’s sign for its premises that have only its name', async () => {
  const holder = (permitHolderId, ownerName, tradeNames) =>
    tradeNames.map((tradeName) => ({ ownerName, permitHolderId, tradeName }));
  const { closeNames, names } = await indexOf([
    ...holder('chain', 'Quill Licensing Corp.', [
      'MEGA-MART FUEL 12',
      'Quill Licensing Corp (Store #14)',
      'QUILL LICENSING',
    ]),
    ...holder('caterer', 'Banquet Partners LLC', [
      'Banquet Partners',
      'Opera House',
      'Rodeo Arena',
      'Science Museum',
      'Zoo Pavilion',
    ]),
  ]);
  assert.deepEqual(names('megamart'), ['MEGA-MART FUEL 12']);
  assert.deepEqual(closeNames('megamart'), [
    'QUILL LICENSING',
    'Quill Licensing Corp (Store #14)',
  ]);
  assert.deepEqual(closeNames('opera house'), []);
});
