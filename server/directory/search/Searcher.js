import { PAGE_SIZE } from '../../../rules/businesses.js';
import Cities, { centerOf, cityLabel } from './Cities.js';
import { inBox } from './index/filters.js';
import { pageJson } from './index/rowJson.js';
import TextMatcher from './matching/TextMatcher.js';
import { boundsOf, pinsJson } from './pins.js';
import Scope from './Scope.js';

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
    this.violationCounts = new Uint32Array(index.types.length);
  }

  /** Takes a map from business id to count. Cases change without a new index. */
  setViolationCounts(counts) {
    this.index.ids.forEach((id, row) => {
      this.violationCounts[row] = counts.get(id) ?? 0;
    });
  }

  page(filters, count = PAGE_SIZE) {
    const { bbox, page = 1 } = filters;
    const scope = new Scope(this, filters);
    const window = { count, skip: (page - 1) * count };
    const { close, rows, total } = this.#pageRows(scope, bbox, window);
    const extras = rows.map(
      (row) =>
        String(this.violationCounts[row]) +
        (scope.circle ? `,"distanceKm":${scope.circle.kmTo(row)}` : '') +
        (close.includes(row) ? ',"closeMatch":true' : ''),
    );
    const rest = { page, total, ...readingOf(scope) };
    return pageJson(this.index.json, { extras, rows }, rest);
  }

  pins(filters) {
    const { bbox } = filters;
    const scope = new Scope(this, filters);
    const { close, rows } = this.#results(scope);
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
        center: centerOf(scope.place),
        ...readingOf(scope),
      },
    );
  }

  #results(scope) {
    const { circle, keep, query } = scope;
    return query
      ? this.matcher.match(query, { byDistance: Boolean(circle), keep })
      : { close: [], isInOrder: true, rows: scope.listed() };
  }

  /** The `rows` in a window of the results, their `total`, and which are `close`. */
  #pageRows(scope, bbox, window) {
    const page = !bbox && this.#withoutListing(scope, window);
    return page ? { close: [], ...page } : this.#ofResults(scope, bbox, window);
  }

  /** The broadest searches have a page without a list of all their results. */
  #withoutListing({ circle, city, query, tests, type }, window) {
    if (city !== undefined || tests.length > 0) return undefined;
    if (circle) return !query && circle.nearestOfType(type, window);
    const isFirstPage = window.skip === 0 && window.count === PAGE_SIZE;
    const isOneWord = query?.words.length === 1 && type === undefined;
    return (
      isFirstPage && isOneWord && this.index.commonPages.get(query.words[0])
    );
  }

  #ofResults(scope, bbox, { count, skip }) {
    const { circle } = scope;
    const results = this.#results(scope);
    let { close, rows } = results;
    if (bbox) {
      const isInView = inBox(this.index, bbox);
      [close, rows] = [close.filter(isInView), rows.filter(isInView)];
    }
    let shown;
    if (circle) {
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
