import Circle from './index/Circle.js';
import { keepIf, listedRows, TYPES } from './index/rowLists.js';
import { parseQuery } from './text/parseQuery.js';

/** What a request's filters ask of the index. */
export default class SearchFilter {
  #index;

  /** The tests that a row must pass besides its city, type and distance. */
  tests = [];

  constructor({ cases, cities, index }, filters) {
    const {
      city: cityText,
      hasViolations,
      lat,
      q,
      sort,
      status,
      type,
    } = filters;
    this.#index = index;
    this.byNewestCase = sort === 'newestCase';
    this.circle = lat === undefined ? undefined : new Circle(index, filters);
    const query = q === undefined ? undefined : parseQuery(q, cities);
    this.list = this.#isListed(query?.list, filters) ? query.list : undefined;
    this.query = this.list ? undefined : query;
    this.place = cityText ? cities.read(cityText) : (this.list ?? {});

    const { city, zip } = this.place;
    const typeName = type ?? this.list?.type;
    this.city = city?.number;
    this.type = typeName && TYPES.indexOf(typeName);
    if (zip) this.tests.push((row) => index.zips[row] === Number(zip));
    else if (cityText && !city) this.tests.push(() => false);
    if (hasViolations) this.tests.push((row) => cases.counts[row] > 0);
    if (status) this.tests.push((row) => row < index.activeCount);
    if (this.query?.state) {
      const { cities: all, cityOf } = index;
      this.tests.push((row) => all[cityOf[row]].state === query.state);
    }
  }

  /** A list is read as a name if another filter denies it, or none of its city is in range. */
  #isListed(list, { city, match, type }) {
    if (!list || match === 'name' || (city && list.city)) return false;
    if (type && list.type && type !== list.type) return false;
    if (!this.circle || !list.city) return true;
    const { listings } = this.#index;
    const rows = listedRows(listings, { city: list.city.number }).slice();
    return this.circle.keep(rows).length > 0;
  }

  /** Leaves the rows that pass the filter, but for its text. */
  keep = (rows) => {
    const { cityOf, types } = this.#index;
    const { city, type } = this;
    if (city !== undefined) rows = keepIf(rows, (row) => cityOf[row] === city);
    if (type !== undefined) rows = keepIf(rows, (row) => types[row] === type);
    return this.#narrow(rows);
  };

  /** The rows of a filter without text, in order. They are not the caller's to change. */
  listed() {
    const rows = listedRows(this.#index.listings, this);
    return this.circle || this.tests.length > 0
      ? this.#narrow(rows.slice())
      : rows;
  }

  #narrow(rows) {
    if (this.circle) rows = this.circle.keep(rows);
    return this.tests.reduce((kept, passes) => keepIf(kept, passes), rows);
  }
}
