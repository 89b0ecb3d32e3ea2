import { findSpans, ofRarestWord, wholeWays } from './findSpans.js';
import { fullPoints, openingPoints } from './fullPoints.js';
import { typosToTry } from './typos.js';

/** Finds the rows that have all of a query's words, and scores them in `scorer`. */
export default class FullMatcher {
  #scorer;
  #trie;

  constructor(trie, scorer) {
    this.#scorer = scorer;
    this.#trie = trie;
  }

  spans(query) {
    const exact = findSpans(this.#trie, query);
    const typos = query.permit ? [] : typosToTry(query.words, exact);
    return typos.some(Boolean) ? findSpans(this.#trie, query, typos) : exact;
  }

  /** `keep(rows)` leaves those that pass the search's other filters. */
  rows({ words: { length: wordCount } }, allSpans, keep = (rows) => rows) {
    const spans = wholeWays(allSpans, wordCount);
    const rarest = ofRarestWord(spans, wordCount);
    const rows = keep(this.#scorer.gather(rarest, openingPoints));
    return wordCount === 1 || rows.length === 0
      ? rows
      : this.#scorer.total(rows, spans, { pointsOf: fullPoints, wordCount });
  }
}
