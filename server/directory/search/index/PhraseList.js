import { addName, eachPhrase, FIELD } from '../text/phrases.js';
import { buildTrie } from './buildTrie.js';
import GrowableArray from './GrowableArray.js';
import { allocate } from './memory.js';
import { groupRows } from './rowLists.js';
import { END, FIELD_BITS, SPACE } from './trie.js';

const FIELD_MASK = 2 ** FIELD_BITS - 1;

/** Groups the postings by row. In each, its place among them stands for the row. */
function phrasesByRow(postings, rowCount) {
  const rows = allocate(Int32Array, postings.length);
  for (let i = 0; i < rows.length; i += 1) rows[i] = postings[i] >> FIELD_BITS;
  return groupRows(
    rows,
    rowCount,
    (place) => (place << FIELD_BITS) | (postings[place] & FIELD_MASK),
  );
}

/**
 * Gathers the phrases of businesses, then makes their trie. A business's `place`
 * is how many were read before it.
 */
export default class PhraseList {
  #place;

  constructor(expectedBusinesses) {
    this.text = new GrowableArray(Uint8Array, expectedBusinesses * 220);
    this.starts = new GrowableArray(Uint32Array, expectedBusinesses * 28);
    this.postings = new GrowableArray(Int32Array, expectedBusinesses * 28);
  }

  add(place, business) {
    this.#place = place;
    eachPhrase(business, this.#addText);
  }

  addHolderSign(place, sign) {
    this.#place = place;
    addName(sign, FIELD.holderSign, FIELD.holderSign, this.#addText);
  }

  #addText = (words, field, insideField) => {
    if (words === '') return;
    const at = this.text.extend(words.length + 1);
    const text = this.text.values;
    this.#startPhrase(at, field);
    for (let i = 0; i < words.length; i += 1) {
      text[at + i] = words.charCodeAt(i);
      if (text[at + i] !== SPACE || insideField === undefined) continue;
      // A query leaves "and" out, so only a false typo would begin there.
      if (words.startsWith('and ', i + 1)) continue;
      this.#startPhrase(at + i + 1, insideField);
    }
    text[at + words.length] = END;
  };

  #startPhrase(at, field) {
    this.starts.push(at);
    this.postings.push((this.#place << FIELD_BITS) | field);
  }

  /** `rowOf` gives the row of each place. */
  toTrie(rowOf) {
    const postings = this.postings.toArray();
    for (let i = 0; i < postings.length; i += 1) {
      const row = rowOf[postings[i] >> FIELD_BITS];
      postings[i] = (row << FIELD_BITS) | (postings[i] & FIELD_MASK);
    }
    const trie = buildTrie(
      this.text.toArray(),
      this.starts.toArray(),
      postings,
    );
    return {
      ...trie,
      phrasesByRow: phrasesByRow(postings, rowOf.length),
    };
  }
}
