// text/ has the rules of spelling, and reads a query. index/ has a trie of every
// business's phrases, the lists by city, type and map cell, and each row's JSON.
// matching/ walks from a query's words to spans of the trie: it takes the rows of the
// rarest word, drops those that lack each further word, and scores the rest.
import { PAGE_SIZE } from '../../../rules/businesses.js';
import Cities, { centerOf, cityLabel } from './Cities.js';
import { inBox } from './index/rowLists.js';
import PublicCases from './index/PublicCases.js';
import { pageJson } from './index/rowJson.js';
import TextMatcher from './matching/TextMatcher.js';
import { boundsOf, pinsJson } from './pins.js';
import SearchFilter from './SearchFilter.js';

const readingOf = ({ list }) => ({
  matchedCity: list?.city ? cityLabel(list.city) : null,
  matchedType: list?.type ?? null,
});

/** Answers searches from the result of `buildIndex`, as the bytes of their JSON. */
export default class Searcher {
  constructor(index) {
    this.index = index;
    this.cities = new Cities(index);
    this.matcher = new TextMatcher(index, this.cities);
    this.cases = new PublicCases(index.ids);
  }

  setCases(summaries, asOf) {
    this.cases = new PublicCases(this.index.ids, summaries, asOf);
  }

  page(filters, count = PAGE_SIZE) {
    const { bbox, page = 1 } = filters;
    const filter = new SearchFilter(this, filters);
    const window = { count, skip: (page - 1) * count };
    const { close, rows, total } = this.#pageRows(filter, bbox, window);
    const extras = rows.map(
      (row) =>
        this.cases.jsonOf(row) +
        (filter.circle ? `,"distanceKm":${filter.circle.kmTo(row)}` : '') +
        (close.includes(row) ? ',"closeMatch":true' : ''),
    );
    const rest = { page, total, ...readingOf(filter) };
    if (filters.hasViolations) rest.violationsAsOf = this.cases.asOf;
    return pageJson(this.index.json, { extras, rows }, rest);
  }

  pins(filters) {
    const { bbox } = filters;
    const filter = new SearchFilter(this, filters);
    const { close, rows } = this.#results(filter);
    const all = [...rows, ...close];
    const mappable = all.filter((row) => !Number.isNaN(this.index.lats[row]));
    const inView = bbox ? mappable.filter(inBox(this.index, bbox)) : mappable;
    return pinsJson(
      { ...this, close, rows: inView },
      {
        total: all.length,
        mappable: mappable.length,
        inView: inView.length,
        bounds: boundsOf(this.index, mappable),
        center: centerOf(filter.place),
        ...readingOf(filter),
      },
    );
  }

  #results(filter) {
    const { byNewestCase, circle, keep, query } = filter;
    const byScore = !circle && !byNewestCase;
    return query
      ? this.matcher.match(query, { byScore, keep })
      : { close: [], isInOrder: true, rows: filter.listed() };
  }

  /** The `rows` in a window of the results, their `total`, and which are `close`. */
  #pageRows(filter, bbox, window) {
    const page =
      !bbox && !filter.byNewestCase && this.#shortcutPage(filter, window);
    return page
      ? { close: [], ...page }
      : this.#pageOfResults(filter, bbox, window);
  }

  /** The broadest searches have a page without a list of all their results. */
  #shortcutPage({ circle, city, query, tests, type }, window) {
    if (city !== undefined || tests.length > 0) return undefined;
    if (circle) return !query && circle.nearestOfType(type, window);
    const isFirstPage = window.skip === 0 && window.count === PAGE_SIZE;
    const isOneWord = query?.words.length === 1 && type === undefined;
    return (
      isFirstPage && isOneWord && this.index.commonPages.get(query.words[0])
    );
  }

  #pageOfResults(filter, bbox, { count, skip }) {
    const { circle } = filter;
    const results = this.#results(filter);
    let { close, rows } = results;
    if (bbox) {
      const isInView = inBox(this.index, bbox);
      [close, rows] = [close.filter(isInView), rows.filter(isInView)];
    }
    let shown;
    if (filter.byNewestCase) {
      shown = this.cases.newest(rows, { count, skip });
      close.sort((a, b) => this.cases.rankOf(a) - this.cases.rankOf(b));
    } else if (circle) {
      shown = circle.nearest(rows, { count, skip });
      close.sort((a, b) => circle.rankOf(a) - circle.rankOf(b));
    } else if (results.isInOrder) {
      shown = [];
      const end = Math.min(skip + count, rows.length);
      for (let i = skip; i < end; i += 1) shown.push(rows[i]);
    } else shown = this.matcher.best(rows, { count, skip });

    const closeFrom = Math.max(skip - rows.length, 0);
    shown.push(...close.slice(closeFrom, closeFrom + count - shown.length));
    return { close, rows: shown, total: rows.length + close.length };
  }
}
