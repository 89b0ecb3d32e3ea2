import { allocate } from './allocate.js';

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
