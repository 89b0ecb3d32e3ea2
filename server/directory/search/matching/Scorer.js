import TopRows from '../index/TopRows.js';
import { FIELD_BITS } from '../index/trie.js';

// Every score is below this.
const TOP_SCORE = 2 ** 16;

/** The points of a field in which a span does not count. */
export const NEVER = -TOP_SCORE;

// Local, because V8 folds only a module's own constants into a loop.
const FIELD_SHIFT = FIELD_BITS;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

// To check one row's phrases takes about as long as to pass this many postings.
const POSTINGS_PER_ROW = 24;

const has = (bits, row) => (bits[row >> 5] & (1 << row)) !== 0;

function flip(bits, row) {
  bits[row >> 5] ^= 1 << row;
}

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

  // The rows that a method is at work on: a bit for each, and its place among them.
  // The bits are few enough to stay in the CPU's nearest cache.
  #taken;
  #slots;

  constructor(trie, rowCount) {
    this.#trie = trie;
    this.#found = new Int32Array(rowCount);
    this.#taken = new Int32Array((rowCount >> 5) + 1);
    this.#slots = new Int32Array(rowCount);
    this.scores = new Uint16Array(rowCount);
  }

  /** The rows of the spans, in no order, each with its best points. */
  gather(spans, pointsOf) {
    const { postings } = this.#trie;
    const found = this.#found;
    const taken = this.#taken.fill(0);
    const { scores } = this;
    let count = 0;
    for (const span of spans) {
      const points = pointsOf(span);
      for (let i = span.start, { end } = span; i < end; i += 1) {
        const row = postings[i] >> FIELD_SHIFT;
        const score = points[postings[i] & FIELD_MASK];
        if (has(taken, row)) {
          if (score > scores[row]) scores[row] = score;
        } else if (score > 0) {
          flip(taken, row);
          found[count++] = row;
          scores[row] = score;
        }
      }
    }
    return found.subarray(0, count);
  }

  /** As `keepIf`, for the rows that are in any of the spans. */
  narrow(rows, spans) {
    const { postings } = this.#trie;
    const unseen = this.#take(rows);
    for (const { end, start } of spans) {
      for (let i = start; i < end; i += 1) {
        const row = postings[i] >> FIELD_SHIFT;
        if (has(unseen, row)) flip(unseen, row);
      }
    }
    let count = 0;
    for (let i = 0; i < rows.length; i += 1) {
      if (!has(unseen, rows[i])) rows[count++] = rows[i];
    }
    return rows.subarray(0, count);
  }

  /**
   * Scores rows by their best way through all of a query's words, and keeps those
   * that have one. With `maySkip`, a way can leave words out.
   */
  total(rows, spans, { maySkip = false, pointsOf, wordCount }) {
    this.#take(rows);
    for (let i = 0; i < rows.length; i += 1) this.#slots[rows[i]] = i;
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
    const best = new TopRows(skip + count);
    for (let i = 0; i < rows.length; i += 1) {
      best.offer(TOP_SCORE - scores[rows[i]], rows[i]);
    }
    return best.take(skip);
  }

  #take(rows) {
    const taken = this.#taken.fill(0);
    for (let i = 0; i < rows.length; i += 1) flip(taken, rows[i]);
    return taken;
  }

  /** Raises scores from `before` into `after`, by a pass over the span's postings. */
  #extendByPostings({ end, start }, points, before, after) {
    const { postings } = this.#trie;
    const taken = this.#taken;
    for (let place = start; place < end; place += 1) {
      const row = postings[place] >> FIELD_SHIFT;
      if (!has(taken, row)) continue;
      const field = postings[place] & FIELD_MASK;
      raise(this.#slots[row], points[field], before, after);
    }
  }

  /** The same, by a look at each row's phrases. */
  #extendByRows(rows, { end, start }, points, before, after) {
    const { rows: phrases, starts } = this.#trie.phrasesByRow;
    // They are in order, so the middle one says whether the first half matters.
    const from = new Array(rows.length);
    for (let i = 0; i < rows.length; i += 1) {
      const first = starts[rows[i]];
      const middle = (first + starts[rows[i] + 1]) >> 1;
      from[i] = phrases[middle] >> FIELD_SHIFT < start ? middle : first;
    }
    for (let i = 0; i < rows.length; i += 1) {
      if (before[i] === 0) continue;
      const last = starts[rows[i] + 1];
      for (let at = from[i]; at < last; at += 1) {
        const place = phrases[at] >> FIELD_SHIFT;
        if (place < start) continue;
        if (place >= end) break;
        raise(i, points[phrases[at] & FIELD_MASK], before, after);
      }
    }
  }
}
