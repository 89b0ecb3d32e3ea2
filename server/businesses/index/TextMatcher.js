import { findSpans, TYPOS } from './findSpans.js';
import { FIELD_BITS, FIELD_MASK } from './PhraseList.js';
import { costsOf, LOWEST_EXACT, PERFECT, scoreAfter } from './ranking.js';

/** Finds and scores the rows that match every word of a query. */
export default class TextMatcher {
  #trie;
  #found;
  #foundCount = 0;
  #bestScore = 0;

  // At [n], each row's best score for the first n words, or 0. Kept for reuse.
  #scores;

  constructor(trie, rowCount) {
    this.#trie = trie;
    this.#found = new Uint32Array(rowCount + 1);
    this.#scores = [new Uint8Array(rowCount).fill(PERFECT)];
  }

  /**
   * The matching `rows` in no order, and `scores` by row; both hold until the next
   * call. Likely typos stand behind exact matches; others only stand in for them.
   */
  match(query) {
    this.#score(query, TYPOS.likely);
    if (this.#bestScore < LOWEST_EXACT) this.#score(query, TYPOS.any);
    return {
      rows: this.#found.subarray(0, this.#foundCount),
      scores: this.#scores[query.words.length],
    };
  }

  #score(query, typos) {
    const wordCount = query.words.length;
    const spans = findSpans(this.#trie, query, typos);
    this.#foundCount = 0;
    this.#bestScore = 0;
    if (spans.length === 0) return;
    for (let words = 1; words <= wordCount; words += 1) {
      this.#scores[words] ??= new Uint8Array(this.#scores[0].length);
      this.#scores[words].fill(0);
    }
    for (const span of spans)
      this.#scoreSpan(span, span.nextWord === wordCount);
  }

  #scoreSpan(span, endsQuery) {
    const { end, hasTypo, start } = span;
    const { postings } = this.#trie;
    const before = this.#scores[span.firstWord];
    const after = this.#scores[span.nextWord];
    const costs = costsOf(span);
    const found = this.#found;
    let count = this.#foundCount;
    let bestScore = 0;
    for (let i = start; i < end; i += 1) {
      const row = postings[i] >> FIELD_BITS;
      if (before[row] === 0) continue;
      const score = scoreAfter(
        before[row],
        costs[postings[i] & FIELD_MASK],
        hasTypo,
      );
      if (score <= after[row]) continue;
      if (endsQuery && after[row] === 0) found[count++] = row;
      if (score > bestScore) bestScore = score;
      after[row] = score;
    }
    this.#foundCount = count;
    if (endsQuery) this.#bestScore = Math.max(this.#bestScore, bestScore);
  }
}
