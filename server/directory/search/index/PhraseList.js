import { eachPhrase } from '../text/phrases.js';
import { buildTrie } from './buildTrie.js';
import Column from './Column.js';
import { END, SPACE } from './trie.js';

/** A posting is a row, shifted by this, and the FIELD that its phrase is of. */
export const FIELD_BITS = 3;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

/** Gathers the phrases of each business in turn, then makes their trie. */
export default class PhraseList {
  #businesses = 0;

  constructor(expectedBusinesses) {
    this.text = new Column(Uint8Array, expectedBusinesses * 160);
    this.starts = new Column(Uint32Array, expectedBusinesses * 24);
    this.postings = new Column(Int32Array, expectedBusinesses * 24);
  }

  add(business) {
    eachPhrase(business, this.#addText);
    this.#businesses += 1;
  }

  #addText = (words, field, insideField) => {
    if (words === '') return;
    const at = this.text.extend(words.length + 1);
    const text = this.text.values;
    this.#startPhrase(at, field);
    for (let i = 0; i < words.length; i += 1) {
      text[at + i] = words.charCodeAt(i);
      if (text[at + i] === SPACE && insideField !== undefined) {
        this.#startPhrase(at + i + 1, insideField);
      }
    }
    text[at + words.length] = END;
  };

  #startPhrase(at, field) {
    this.starts.push(at);
    this.postings.push((this.#businesses << FIELD_BITS) | field);
  }

  /** `rowOf` gives the row of each business, by the order it was added in. */
  toTrie(rowOf) {
    const postings = this.postings.toArray();
    for (let i = 0; i < postings.length; i += 1) {
      const row = rowOf[postings[i] >> FIELD_BITS];
      postings[i] = (row << FIELD_BITS) | (postings[i] & FIELD_MASK);
    }
    return buildTrie(this.text.toArray(), this.starts.toArray(), postings);
  }
}
