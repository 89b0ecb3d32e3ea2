import { FIELD_BITS } from '../index/trie.js';

/** Every score is below this. */
export const TOP_SCORE = 2 ** 16;

/** The points of a field in which a span does not count. */
export const NEVER = -TOP_SCORE;

// Local, because V8 folds only a module's own constants into a loop.
const ROW_SHIFT = FIELD_BITS;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

// To check one row's phrases takes about as long as to pass this many postings.
const POSTINGS_PER_ROW = 16;

/**
 * Turns spans into rows with `scores`, which are by row. Both hold until the next
 * `gather`. `pointsOf(span)` says what a span is worth in each FIELD.
 */
export default class Scorer {
  #trie;
  #found;

  // By row, its place from 1 on among the rows that `total` is at work on, or 0.
  #slots;

  constructor(trie, rowCount) {
    this.#trie = trie;
    this.#found = new Int32Array(rowCount);
    this.#slots = new Int32Array(rowCount);
    this.scores = new Uint16Array(rowCount);
  }

  /** The rows of the spans, in no order, each with its best points. */
  gather(spans, pointsOf) {
    const { postings } = this.#trie;
    const found = this.#found;
    const scores = this.scores.fill(0);
    let count = 0;
    for (const span of spans) {
      const points = pointsOf(span);
      for (let i = span.start, { end } = span; i < end; i += 1) {
        const row = postings[i] >> ROW_SHIFT;
        const score = points[postings[i] & FIELD_MASK];
        if (score <= scores[row]) continue;
        if (scores[row] === 0) found[count++] = row;
        scores[row] = score;
      }
    }
    return found.subarray(0, count);
  }

  /**
   * Scores rows by their best way through all of a query's words, and keeps those
   * that have one. With `maySkip`, a way can leave words out.
   */
  total(rows, spans, { maySkip = false, pointsOf, wordCount }) {
    rows.forEach((row, i) => (this.#slots[row] = i + 1));
    // At [n][i], the best score of rows[i] for the first n words, or 0.
    const upTo = [new Array(rows.length).fill(1)];
    for (let word = 1; word <= wordCount; word += 1) {
      const after = maySkip
        ? upTo[word - 1].slice()
        : new Array(rows.length).fill(0);
      for (const span of spans) {
        if (span.nextWord !== word) continue;
        this.#extend(rows, span, pointsOf(span), upTo[span.firstWord], after);
      }
      upTo.push(after);
    }

    let count = 0;
    rows.forEach((row, i) => {
      this.#slots[row] = 0;
      this.scores[row] = upTo[wordCount][i];
      if (this.scores[row] > 0) rows[count++] = row;
    });
    return rows.subarray(0, count);
  }

  /** Goes through the span's postings or the rows' phrases, whichever are fewer. */
  #extend(rows, { end, start }, points, before, after) {
    const { places, postings } = this.#trie;
    const slots = this.#slots;
    const raise = (i, place) => {
      const score = before[i] + points[postings[place] & FIELD_MASK];
      if (score > after[i]) after[i] = score;
    };
    if (end - start < rows.length * POSTINGS_PER_ROW) {
      for (let place = start; place < end; place += 1) {
        const slot = slots[postings[place] >> ROW_SHIFT];
        if (slot > 0 && before[slot - 1] > 0) raise(slot - 1, place);
      }
      return;
    }
    for (let i = 0; i < rows.length; i += 1) {
      if (before[i] === 0) continue;
      const last = places.starts[rows[i] + 1];
      for (let at = places.starts[rows[i]]; at < last; at += 1) {
        const place = places.rows[at];
        if (place >= end) break;
        if (place >= start) raise(i, place);
      }
    }
  }
}
