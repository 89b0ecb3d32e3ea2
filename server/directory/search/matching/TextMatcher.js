import { PAGE_SIZE } from '../../../../rules/businesses.js';
import { keepIf } from '../index/rowLists.js';
import { anchorsOf, withHouse } from './anchors.js';
import { closePoints, weigh } from './closePoints.js';
import FullMatcher from './FullMatcher.js';
import { isExact } from './fullPoints.js';
import Scorer from './Scorer.js';

const ENOUGH_FULL_MATCHES = 5;

// Lighter anchors are passed over once this many postings are in hand.
const ENOUGH_CANDIDATES = 200;

// A close match has this share of the best score. A list in another order cannot put
// the doubtful ones behind, so it asks for more.
const CLOSE_SHARE = { byScore: 0.5, otherwise: 0.75 };

/** Finds the rows that match a query, fully or closely. */
export default class TextMatcher {
  #facts;
  #full;
  #scorer;
  #trie;

  constructor({ holders, trie, types }, cities) {
    this.#facts = { cities, holders, rowCount: types.length };
    this.#scorer = new Scorer(trie, types.length);
    this.#full = new FullMatcher(trie, this.#scorer);
    this.#trie = trie;
  }

  /** A window of the last `match`'s `rows`, best first. */
  best(rows, window) {
    return this.#scorer.best(rows, window);
  }

  /**
   * The full matches as `rows`, in no order unless `isInOrder`, and the `close`
   * ones, best first.
   * `keep(rows)` leaves those that pass the search's other filters.
   */
  match(query, { byScore, keep }) {
    const spans = this.#full.spans(query);
    const { scores } = this.#scorer;
    let rows = this.#full.rows(query, spans, keep);
    if (!byScore && spans.some(({ hasTypo }) => hasTypo)) {
      // A list by distance or date cannot put typos behind, so they only stand in.
      const exact = keepIf(rows, (row) => isExact(scores[row]));
      if (exact.length > 0) rows = exact;
    }
    if (rows.length >= ENOUGH_FULL_MATCHES || query.permit) {
      return { close: [], rows };
    }
    const full = this.#scorer.best(rows, { count: rows.length });
    const share = CLOSE_SHARE[byScore ? 'byScore' : 'otherwise'];
    const close = this.#close(query, spans, { full, keep, share });
    return { close, isInOrder: true, rows: full };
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
    const spans = withHouse(this.#trie, words, wordSpans);
    const rows = this.#candidates(anchorsOf(spans, query, this.#facts), keep);
    if (rows.length === 0) return [];

    this.#scorer.total(rows, spans, {
      maySkip: true,
      pointsOf: closePoints,
      wordCount: words.length,
    });
    const { scores } = this.#scorer;
    const best = this.best(rows, { count: PAGE_SIZE });
    return best
      .filter((row) => scores[row] >= share * scores[best[0]])
      .filter((row) => !full.includes(row))
      .slice(0, PAGE_SIZE - full.length);
  }
}
