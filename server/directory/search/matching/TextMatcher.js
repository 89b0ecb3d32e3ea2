import { PAGE_SIZE } from '../../../../rules/businesses.js';
import { bestRows } from '../index/BestRows.js';
import { anchorsOf, houseSpans } from './anchors.js';
import { closePoints, weigh } from './closePoints.js';
import { findSpans, ofRarestWord, TYPOS, wholeWays } from './findSpans.js';
import { fullPoints, openingPoints } from './fullPoints.js';
import Scorer, { TOP_SCORE } from './Scorer.js';

const ENOUGH_FULL_MATCHES = 5;

// Lighter anchors are passed over once this many postings are in hand.
const ENOUGH_CANDIDATES = 200;

// A close match has this share of the best score. A list by distance cannot put
// the doubtful ones behind, so it asks for more.
const CLOSE_SHARE = { byDistance: 0.75, byScore: 0.5 };

/** Finds the rows that match a query, fully or closely. */
export default class TextMatcher {
  #facts;
  #scorer;
  #trie;

  constructor({ holders, trie, types }, cities) {
    this.#facts = { cities, holders, rowCount: types.length };
    this.#scorer = new Scorer(trie, types.length);
    this.#trie = trie;
  }

  /** The lower, the better a row matched. Holds until the next `match`. */
  rankOf = (row) => TOP_SCORE - this.#scorer.scores[row];

  /**
   * The full matches as `rows`, in no order, and the `close` ones, best first.
   * `keep(rows)` leaves those that pass the search's other filters.
   */
  match(query, { byDistance, keep }) {
    const exact = findSpans(this.#trie, query, TYPOS.none);
    let rows = this.#full(query, exact, keep);
    if (rows.length >= PAGE_SIZE || query.permit) return { close: [], rows };

    const hasExact = rows.length > 0;
    const typos = hasExact ? TYPOS.likely : TYPOS.any;
    const spans = findSpans(this.#trie, query, typos);
    // A list by distance cannot put typos behind, so they only stand in.
    if (spans.length > exact.length && !(byDistance && hasExact)) {
      rows = this.#full(query, spans, keep);
    }
    if (rows.length >= ENOUGH_FULL_MATCHES) return { close: [], rows };

    const full = rows.slice();
    const { scores } = this.#scorer;
    const fullScores = full.map((row) => scores[row]);
    const share = CLOSE_SHARE[byDistance ? 'byDistance' : 'byScore'];
    const close = this.#close(query, spans, { full, keep, share });
    full.forEach((row, i) => (scores[row] = fullScores[i]));
    return { close, rows: full };
  }

  #full({ words: { length: wordCount } }, allSpans, keep) {
    const spans = wholeWays(allSpans, wordCount);
    const rarest = ofRarestWord(spans, wordCount);
    const rows = keep(this.#scorer.gather(rarest, openingPoints));
    return wordCount === 1 || rows.length === 0
      ? rows
      : this.#scorer.total(rows, spans, { pointsOf: fullPoints, wordCount });
  }

  #candidates(anchors, keep) {
    let rows = [];
    let postings = 0;
    for (const [i, { end, start }] of anchors.entries()) {
      postings += end - start;
      if (postings < ENOUGH_CANDIDATES && i < anchors.length - 1) continue;
      const taken = anchors.slice(0, i + 1);
      rows = keep(this.#scorer.gather(taken, ({ fields }) => fields));
      if (rows.length >= ENOUGH_CANDIDATES / 2) break;
    }
    return rows;
  }

  #close(query, wordSpans, { full, keep, share }) {
    const { words } = query;
    weigh(wordSpans, query, this.#facts);
    const spans = [...wordSpans, ...houseSpans(this.#trie, words)];
    const rows = this.#candidates(anchorsOf(spans, words, this.#facts), keep);
    if (rows.length === 0) return [];

    this.#scorer.total(rows, spans, {
      maySkip: true,
      pointsOf: closePoints,
      wordCount: words.length,
    });
    const { scores } = this.#scorer;
    const best = bestRows(rows, this.rankOf, { count: PAGE_SIZE });
    return best
      .filter((row) => scores[row] >= share * scores[best[0]])
      .filter((row) => !full.includes(row))
      .slice(0, PAGE_SIZE - full.length);
  }
}
