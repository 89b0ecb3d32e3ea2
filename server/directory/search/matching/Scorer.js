import BestRows from '../index/BestRows.js';
import { FIELD_BITS } from '../index/trie.js';

// Every score is below this.
const TOP_SCORE = 2 ** 16;

/** The points of a field in which a span does not count. */
export const NEVER = -TOP_SCORE;

// Local, because V8 folds only a module's own constants into a loop.
const ROW_SHIFT = FIELD_BITS;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

// To check one row's phrases takes about as long as to pass this many postings.
const POSTINGS_PER_ROW = 24;

const MOST_ROWS_CLEARED_SINGLY = 1500;

function raise(i, points, before, after) {
  if (before[i] > 0) after[i] = Math.max(after[i], before[i] + points);
}

/**
 * Turns spans into rows with `scores`, which are by row. Both hold until the next
 * `gather`. `pointsOf(span)` says what a span is worth in each FIELD.
 */
export default class Scorer {
  #trie;
  #found;
  #foundCount = 0;

  // A copy of what was found, which callers may change.
  #rows;

  // The rows that `total` is at work on: a bit for each, and its place among them.
  // The bits are few enough to stay in the CPU's nearest cache.
  #isTaken;
  #slots;

  constructor(trie, rowCount) {
    this.#trie = trie;
    this.#found = new Int32Array(rowCount);
    this.#rows = new Int32Array(rowCount);
    this.#isTaken = new Int32Array((rowCount >> 5) + 1);
    this.#slots = new Int32Array(rowCount);
    this.scores = new Uint16Array(rowCount);
  }

  /** The rows of the spans, in no order, each with its best points. */
  gather(spans, pointsOf) {
    const { postings } = this.#trie;
    const found = this.#found;
    const { scores } = this;
    if (this.#foundCount > MOST_ROWS_CLEARED_SINGLY) scores.fill(0);
    else for (let i = 0; i < this.#foundCount; i += 1) scores[found[i]] = 0;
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
    this.#foundCount = count;
    this.#rows.set(found.subarray(0, count));
    return this.#rows.subarray(0, count);
  }

  /**
   * Scores rows by their best way through all of a query's words, and keeps those
   * that have one. With `maySkip`, a way can leave words out.
   */
  total(rows, spans, { maySkip = false, pointsOf, wordCount }) {
    const isTaken = this.#isTaken.fill(0);
    for (let i = 0; i < rows.length; i += 1) {
      isTaken[rows[i] >> 5] |= 1 << rows[i];
      this.#slots[rows[i]] = i;
    }
    // At [n][i], the best score of rows[i] for the first n words, or 0.
    const upTo = [new Array(rows.length).fill(1)];
    for (let word = 1; word <= wordCount; word += 1) {
      const after = maySkip
        ? upTo[word - 1].slice()
        : new Array(rows.length).fill(0);
      for (const span of spans) {
        if (span.nextWord !== word) continue;
        const [points, before] = [pointsOf(span), upTo[span.firstWord]];
        if (span.end - span.start < rows.length * POSTINGS_PER_ROW) {
          this.#extendByPostings(span, points, before, after);
        } else this.#extendByRows(rows, span, points, before, after);
      }
      upTo.push(after);
    }

    const totals = upTo[wordCount];
    let count = 0;
    for (let i = 0; i < rows.length; i += 1) {
      if (totals[i] === 0) continue;
      this.scores[rows[i]] = totals[i];
      rows[count++] = rows[i];
    }
    return rows.subarray(0, count);
  }

  /** Up to `count` of the rows, the best first, after the first `skip`. */
  best(rows, { count, skip = 0 }) {
    const { scores } = this;
    const best = new BestRows(skip + count);
    for (let i = 0; i < rows.length; i += 1) {
      best.offer(TOP_SCORE - scores[rows[i]], rows[i]);
    }
    return best.take(skip);
  }

  /** Raises scores from `before` into `after`, by a pass over the span's postings. */
  #extendByPostings({ end, start }, points, before, after) {
    const { postings } = this.#trie;
    const isTaken = this.#isTaken;
    for (let place = start; place < end; place += 1) {
      const row = postings[place] >> ROW_SHIFT;
      if ((isTaken[row >> 5] & (1 << row)) === 0) continue;
      raise(
        this.#slots[row],
        points[postings[place] & FIELD_MASK],
        before,
        after,
      );
    }
  }

  /** The same, by a look at each row's phrases. */
  #extendByRows(rows, { end, start }, points, before, after) {
    const { postings } = this.#trie;
    const { rows: places, starts } = this.#trie.places;
    for (let i = 0; i < rows.length; i += 1) {
      if (before[i] === 0) continue;
      const last = starts[rows[i] + 1];
      for (let at = starts[rows[i]]; at < last && places[at] < end; at += 1) {
        if (places[at] < start) continue;
        raise(i, points[postings[places[at]] & FIELD_MASK], before, after);
      }
    }
  }
}
