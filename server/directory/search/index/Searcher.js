import { NEAR_RADIUS_KM } from '../../../../rules/businesses.js';
import { parseQuery } from '../text/parseQuery.js';
import BestRows from './BestRows.js';
import { collectNearby } from './cells.js';
import { keepExact, keepInside, keepSame } from './filters.js';
import { listedRows, TYPES } from './listings.js';
import { PERFECT } from './ranking.js';
import {
  chordOfKm,
  chordTo,
  kmOfChord,
  pointAt,
  rankOfChord,
} from './sphere.js';
import TextMatcher from './TextMatcher.js';

const circleOf = ({ lat, lon, radiusKm = NEAR_RADIUS_KM }) => ({
  lat,
  lon,
  point: pointAt(lat, lon),
  radiusKm,
  reach: chordOfKm(radiusKm),
});

/** Answers searches from the result of `buildIndex`. */
export default class Searcher {
  constructor(index) {
    this.index = index;
    this.matcher = new TextMatcher(index.trie, index.types.length);
  }

  /**
   * Up to `count` of the results' `rows` after the first `skip`, and their `total`.
   * With `onMap`, only rows that have a position are given, and counted as `mappable`.
   */
  search(filters, { count, onMap = false, skip = 0 }) {
    const { cities } = this.index;
    const { city: cityText, lat, match, q, type } = filters;
    const query = q === undefined ? undefined : parseQuery(q, cities);
    const givenCity = cityText && parseQuery(cityText, cities).city;
    const matchedCity = cityText || match === 'name' ? undefined : query?.city;
    const city = givenCity ?? matchedCity;
    const scope = {
      circle: lat === undefined ? undefined : circleOf(filters),
      city: city?.number,
      onMap,
      query: matchedCity ? undefined : query,
      type: type && TYPES.indexOf(type),
    };

    const found =
      cityText && !givenCity
        ? { mappable: 0, rows: [], total: 0 }
        : this.#find(scope, skip, count);
    found.city = city?.name;
    found.matchedCity = matchedCity?.name ?? null;
    return found;
  }

  #find(scope, skip, count) {
    if (scope.circle) return this.#near(scope, skip, count);
    if (scope.query) return this.#byScore(scope, skip, count);
    return this.#listed(scope, skip, count);
  }

  #isOnMap = (row) => !Number.isNaN(this.index.points[3 * row]);

  #listed(scope, skip, count) {
    const all = listedRows(this.index.listings, scope);
    const shown = scope.onMap ? all.filter(this.#isOnMap) : all;
    return {
      mappable: shown.length,
      rows: shown.subarray(skip, skip + count),
      total: all.length,
    };
  }

  #matches({ city, query, type }) {
    const { cityOf, types } = this.index;
    const matches = this.matcher.match(query);
    if (type !== undefined) matches.rows = keepSame(matches.rows, types, type);
    if (city !== undefined) matches.rows = keepSame(matches.rows, cityOf, city);
    return matches;
  }

  #byScore(scope, skip, count) {
    const { rows, scores } = this.#matches(scope);
    const shown = scope.onMap ? rows.filter(this.#isOnMap) : rows;
    const best = new BestRows(skip + count);
    for (let i = 0; i < shown.length; i += 1) {
      best.offer(PERFECT - scores[shown[i]], shown[i]);
    }
    return {
      mappable: shown.length,
      rows: best.take(skip),
      total: rows.length,
    };
  }

  #inside(scope, circle) {
    const { listings, points } = this.index;
    if (!scope.query) {
      return keepInside(listedRows(listings, scope).slice(), points, circle);
    }
    const { rows, scores } = this.#matches(scope);
    const inside = keepInside(rows, points, circle);
    // A list by distance cannot put typos behind, so they only stand in.
    const exact = keepExact(inside, scores);
    return exact.length > 0 ? exact : inside;
  }

  #near(scope, skip, count) {
    const { circle } = scope;
    const { points } = this.index;
    const best = new BestRows(skip + count);
    let total;
    if (scope.query || scope.city !== undefined) {
      const inside = this.#inside(scope, circle);
      for (let i = 0; i < inside.length; i += 1) {
        const chord = chordTo(points, inside[i], circle.point);
        best.offer(rankOfChord(chord), inside[i]);
      }
      total = inside.length;
    } else total = collectNearby(this.index, circle, scope.type, best);

    const rows = best.take(skip);
    const distancesKm = rows.map(
      (row) =>
        Math.round(kmOfChord(chordTo(points, row, circle.point)) * 1000) / 1000,
    );
    return { distancesKm, mappable: total, rows, total };
  }
}
