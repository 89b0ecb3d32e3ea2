import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import { groupRows, rowsOf } from './groups.js';

/** The index knows a type by its place here. */
export const TYPES = BUSINESS_TYPES;

const keyOf = (city = -1, type = -1) =>
  (city + 1) * (TYPES.length + 1) + type + 1;

/** Groups the rows for each search that has no text and no position. */
export function buildListings(cityOf, cityCount, types) {
  const groupBy = (key) => groupRows(cityOf.map(key), keyOf(cityCount));
  return {
    all: groupBy(() => keyOf()),
    byBoth: groupBy((city, row) => keyOf(city, types[row])),
    byCity: groupBy((city) => keyOf(city)),
    byType: groupBy((city, row) => keyOf(undefined, types[row])),
  };
}

/** The rows of a city and a type, in order. Either may be undefined. */
export function listedRows({ all, byBoth, byCity, byType }, { city, type }) {
  const [ofAnyType, ofType] =
    city === undefined ? [all, byType] : [byCity, byBoth];
  return rowsOf(type === undefined ? ofAnyType : ofType, keyOf(city, type));
}
