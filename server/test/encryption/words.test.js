import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { choicesOf, stemsOf, termsOf } from '../../reports/cases/terms.js';
import { onEachDatabase } from '../support/databases.js';
import { useReviewing } from '../support/reviewing.js';

// Each of a row is found by each of the others.
const SPELLINGS = [
  ['fake ID', 'fake IDs', 'fake I.D.', 'fake I.D.s'],
  ['party', 'parties'],
  ['underage', 'under-age'],
  ['HEB', 'H-E-B', 'H.E.B.'],
  ['5125550142', '(512) 555-0142', '512.555.0142', '512 555 0142'],
  ['KXT4821', 'KXT-4821'],
  ['7RLM023', '7RLM-023'],
  ['duong', 'đường'],
  ['stabbed', 'stabbing', 'stabs'],
  ['Chuy’s', "chuy's", 'CHUYS'],
  ['Ft Worth', 'Fort Worth'],
  ['menores', 'menor'],
];

it('finds any text by itself', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const terms = termsOf(text);
      return choicesOf(text).every((runs) =>
        runs.flatMap(stemsOf).some((stem) => terms.includes(stem)),
      );
    }),
    { numRuns: 500, seed: 1 },
  ));

onEachDatabase('word search', ({ newApp }) => {
  const { complain, idsOf } = useReviewing(newApp);
  const file = (words) =>
    complain({ description: `We saw this happen: ${words} again` });
  const found = async (words) =>
    (await idsOf(`/reports?q=${encodeURIComponent(words)}`)).sort();

  it('finds a word however it is joined, spelled or inflected', async () => {
    const filed = [];
    for (const row of SPELLINGS) {
      filed.push((await Promise.all(row.map(file))).map(({ id }) => id).sort());
    }
    for (const [place, row] of SPELLINGS.entries()) {
      for (const words of row)
        assert.deepEqual(await found(words), filed[place], words);
    }
  });

  it('finds a word inside a sentence that has no spaces', async () => {
    const { id } = await file('他们向未成年人卖酒');
    assert.deepEqual(await found('未成年'), [id]);
    assert.deepEqual(await found('未婚'), []);
  });

  it('finds part of a plate or a telephone number', async () => {
    const { id } = await file('plate BWZ9917, call +1 (737) 555-0188');
    for (const words of ['9917', 'BWZ 9917', '7375550188', '555-0188']) {
      assert.deepEqual(await found(words), [id], words);
    }
  });

  it('finds a reference code among other words', async () => {
    const { id, refCode } = await file('nothing much');
    assert.deepEqual(await found(`Case file ${refCode}`), [id]);
  });

  it('takes any search as words, and none as the index’s own syntax', async () => {
    const long = 'a-'.repeat(126);
    for (const words of ['NOT', 'OR AND', 'NEAR(x', '"', '!&|', 'ª ①', long]) {
      assert.deepEqual(await found(words), [], words);
    }
  });
});
