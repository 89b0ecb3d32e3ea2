import { findSpans, TYPOS } from './findSpans.js';
import { FIELD_BITS } from './PhraseList.js';
import { LOWEST_EXACT, PERFECT, scoreTableOf } from './ranking.js';

// Local, because V8 folds only a module's own constants into a loop.
const ROW_SHIFT = FIELD_BITS;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

/**
 * Raises the scores of a span's rows from `before` into `after`. Adds the rows that
 * had none to the `count` in `found`, and returns the new count. Most of a search
 * is spent here, so arithmetic replaces the branches that a CPU cannot predict.
 */
function scoreSpan(postings, span, before, after, found, count) {
  const table = scoreTableOf(span);
  const { end } = span;
  for (let i = span.start; i < end; i += 1) {
    const posting = postings[i];
    const row = posting >> ROW_SHIFT;
    const earlier = before[row];
    if (earlier === 0) continue;
    const old = after[row];
    const gain = table[(earlier << ROW_SHIFT) | (posting & FIELD_MASK)] - old;
    after[row] = old + (gain & ~(gain >> 31));
    found[count] = row;
    count += (old - 1) >>> 31;
  }
  return count;
}

/** Finds and scores the rows that match every word of a query. */
export default class TextMatcher {
  #trie;
  #found;
  #passed;

  // At [n], each row's best score for the first n words, or 0. Kept for reuse.
  #scores;

  constructor(trie, rowCount) {
    this.#trie = trie;
    this.#found = new Int32Array(rowCount + 1);
    this.#passed = new Int32Array(rowCount + 1);
    this.#scores = [new Uint8Array(rowCount).fill(PERFECT)];
  }

  /**
   * The matching `rows` in no order, and `scores` by row; both hold until the next
   * call. Likely typos stand behind exact matches; others only stand in for them.
   */
  match(query) {
    if (findSpans(this.#trie, query, TYPOS.none).length > 0) {
      const matches = this.#score(query, TYPOS.likely);
      const { rows, scores } = matches;
      if (rows.some((row) => scores[row] >= LOWEST_EXACT)) return matches;
    }
    return this.#score(query, TYPOS.any);
  }

  #score(query, typos) {
    const { postings } = this.#trie;
    const scores = this.#scores;
    const wordCount = query.words.length;
    const spans = findSpans(this.#trie, query, typos);
    for (let words = 1; words <= wordCount && spans.length > 0; words += 1) {
      scores[words] ??= new Uint8Array(scores[0].length);
      scores[words].fill(0);
    }
    let count = 0;
    for (const span of spans) {
      const before = scores[span.firstWord];
      const after = scores[span.nextWord];
      if (span.nextWord === wordCount) {
        count = scoreSpan(postings, span, before, after, this.#found, count);
      } else scoreSpan(postings, span, before, after, this.#passed, 0);
    }
    return { rows: this.#found.subarray(0, count), scores: scores[wordCount] };
  }
}
