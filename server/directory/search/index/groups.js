/** Sorts the rows by their key, a number below `keyCount`. A negative one is left out. */
export function groupRows(keys, keyCount) {
  const starts = new Uint32Array(keyCount + 1);
  for (const key of keys) if (key >= 0) starts[key + 1] += 1;
  for (let key = 0; key < keyCount; key += 1) starts[key + 1] += starts[key];

  const rows = new Int32Array(starts[keyCount]);
  const next = starts.slice();
  keys.forEach((key, row) => {
    if (key >= 0) rows[next[key]++] = row;
  });
  return { rows, starts };
}

/** The rows that have a key, in order. */
export const rowsOf = ({ rows, starts }, key) =>
  rows.subarray(starts[key], starts[key + 1]);
