import { PAGE_SIZE } from '../../../rules/businesses.js';
import Cities, { centerOf, cityLabel } from './Cities.js';
import BestRows from './index/BestRows.js';
import { collectNearby } from './index/cells.js';
import { inBox } from './index/filters.js';
import { pageJson } from './index/rowJson.js';
import { chordTo, kmOfChord, rankOfChord } from './index/sphere.js';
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
        `,"violationCount":${this.violationCounts[row]}` +
        (scope.circle ? `,"distanceKm":${this.#km(row, scope.circle)}` : '') +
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

  #km(row, { point }) {
    const km = kmOfChord(chordTo(this.index.points, row, point));
    return Math.round(km * 1000) / 1000;
  }

  #results(scope) {
    const { circle, keep, query } = scope;
    return query
      ? this.matcher.match(query, { byDistance: Boolean(circle), keep })
      : { close: [], isInOrder: true, rows: scope.listed() };
  }

  /** The `rows` in a window of the results, their `total`, and which are `close`. */
  #pageRows(scope, bbox, { count, skip }) {
    const { circle, city, query, tests, type } = scope;
    if (circle && !query && city === undefined && !bbox && !tests.length) {
      const best = new BestRows(skip + count);
      const total = collectNearby(this.index, circle, type, best);
      return { close: [], rows: best.take(skip), total };
    }

    const results = this.#results(scope);
    let { close, rows } = results;
    if (bbox) {
      const isInView = inBox(this.index, bbox);
      [close, rows] = [close.filter(isInView), rows.filter(isInView)];
    }
    let shown;
    if (circle) {
      const { points } = this.index;
      const rankOf = (row) => rankOfChord(chordTo(points, row, circle.point));
      const best = new BestRows(skip + count);
      for (let i = 0; i < rows.length; i += 1)
        best.offer(rankOf(rows[i]), rows[i]);
      shown = best.take(skip);
      close.sort((a, b) => rankOf(a) - rankOf(b));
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
