// Each moves the rows that pass to the front of their list, and returns that part.

/** If none passes, the list is as it was. */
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
