// Lists of row numbers, in typed arrays.
import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import { allocate } from './memory.js';

/** Moves the rows that pass to the front of their list, and returns that part. */
export function keepIf(rows, passes) {
  let kept = 0;
  for (let i = 0; i < rows.length; i += 1) {
    if (passes(rows[i])) rows[kept++] = rows[i];
  }
  return rows.subarray(0, kept);
}

/** A test of whether a row is in a `bbox`, whose west is east of its east across 180°. */
export const inBox =
  ({ lats, lons }, [west, south, east, north]) =>
  (row) =>
    lats[row] >= south &&
    lats[row] <= north &&
    (west <= east
      ? lons[row] >= west && lons[row] <= east
      : lons[row] >= west || lons[row] <= east);

/**
 * Sorts the rows, or the `entryOf` each, by their key: a number below `keyCount`.
 * A negative one is left out.
 */
export function groupRows(keys, keyCount, entryOf = (row) => row) {
  const starts = new Uint32Array(keyCount + 1);
  for (let row = 0; row < keys.length; row += 1) {
    if (keys[row] >= 0) starts[keys[row] + 1] += 1;
  }
  for (let key = 0; key < keyCount; key += 1) starts[key + 1] += starts[key];

  const rows = allocate(Int32Array, starts[keyCount]);
  const next = starts.slice();
  for (let row = 0; row < keys.length; row += 1) {
    if (keys[row] >= 0) rows[next[keys[row]]++] = entryOf(row);
  }
  return { rows, starts };
}

/** The rows that have a key, in order. */
export const rowsOf = ({ rows, starts }, key) =>
  rows.subarray(starts[key], starts[key + 1]);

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
