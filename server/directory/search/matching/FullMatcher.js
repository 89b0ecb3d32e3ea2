import {
  byRarity,
  findSpans,
  spansCoveringQuery,
  typosToTry,
} from './findSpans.js';
import { fullPoints, openingPoints } from './fullPoints.js';

// To score one row takes about as long as to pass this many postings.
const POSTINGS_PER_ROW = 64;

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
    const spans = spansCoveringQuery(allSpans, wordCount);
    const scorer = this.#scorer;
    if (wordCount < 2) return keep(scorer.gather(spans, openingPoints));

    const [rarest, ...others] = byRarity(spans, wordCount);
    let rows = keep(scorer.gather(rarest.spans, openingPoints));
    for (const word of others) {
      if (word.postings >= rows.length * POSTINGS_PER_ROW) break;
      rows = scorer.narrow(rows, word.spans);
    }
    if (rows.length === 0) return rows;
    return scorer.total(rows, spans, { pointsOf: fullPoints, wordCount });
  }
}
