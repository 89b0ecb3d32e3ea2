import { PAGE_SIZE } from '../../../../rules/businesses.js';
import { anchorsOf, houseSpans } from './anchors.js';
import { bestOfWord } from './bestOfWord.js';
import { closePoints, weigh } from './closePoints.js';
import { findSpans, ofRarestWord, wholeWays } from './findSpans.js';
import { fullPoints, openingPoints } from './fullPoints.js';
import Scorer from './Scorer.js';
import { typosToTry } from './typos.js';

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

  /**
   * The full matches as `rows`, and the `close` ones, best first. The rows are in
   * that order too, unless `best(rows, window)` is given to pick from them.
   * `keep(rows)` leaves those that pass the search's other filters.
   */
  match(query, { byDistance, keep }) {
    const exact = findSpans(this.#trie, query);
    // A list by distance cannot put typos behind, so they only stand in.
    let full = byDistance ? this.#full(query, exact, keep) : { rows: [] };
    if (full.rows.length >= ENOUGH_FULL_MATCHES) return { ...full, close: [] };

    const typos = query.permit ? [] : typosToTry(query.words, exact);
    const spans = typos.some(Boolean)
      ? findSpans(this.#trie, query, typos)
      : exact;
    if (full.rows.length === 0) full = this.#full(query, spans, keep);
    const { length: count } = full.rows;
    if (count >= ENOUGH_FULL_MATCHES || query.permit)
      return { ...full, close: [] };

    const rows = count > 0 ? full.best(full.rows, { count }) : [];
    const share = CLOSE_SHARE[byDistance ? 'byDistance' : 'byScore'];
    return {
      close: this.#close(query, spans, { full: rows, keep, share }),
      rows,
    };
  }

  #full({ words: { length: wordCount } }, allSpans, keep) {
    const scorer = this.#scorer;
    const spans = wholeWays(allSpans, wordCount);
    const rows = keep(
      scorer.gather(ofRarestWord(spans, wordCount), openingPoints),
    );
    if (wordCount > 1 && rows.length > 0) {
      return {
        best: (some, window) => scorer.best(some, window),
        rows: scorer.total(rows, spans, { pointsOf: fullPoints, wordCount }),
      };
    }
    return {
      best: (some, window) =>
        bestOfWord(this.#trie, spans, scorer.take(some), window),
      rows,
    };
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
    const rows = this.#candidates(anchorsOf(spans, query, this.#facts), keep);
    if (rows.length === 0) return [];

    this.#scorer.total(rows, spans, {
      maySkip: true,
      pointsOf: closePoints,
      wordCount: words.length,
    });
    const { scores } = this.#scorer;
    const best = this.#scorer.best(rows, { count: PAGE_SIZE });
    return best
      .filter((row) => scores[row] >= share * scores[best[0]])
      .filter((row) => !full.includes(row))
      .slice(0, PAGE_SIZE - full.length);
  }
}
