import KDBush from 'kdbush';
import { groupRows, rowsOf } from './groups.js';
import {
  chordTo,
  KM_PER_DEGREE,
  pointAt,
  rankOfChord,
  shrinkOfLongitude,
} from './sphere.js';

// The rows are grouped by squares of about 4 km, so that a square that is wholly
// in range can be counted without a look at its rows.
const CELL_DEGREES = 0.04;

const squareOf = (degrees) => Math.floor(degrees / CELL_DEGREES);

/** A row with no position has NaN in `lats`, `lons` and `points`. */
export function buildCells({ lats, lons, points, typeCount, types }) {
  const cellBySquare = new Map();
  const cellOf = Int32Array.from(lats, (lat, row) => {
    if (Number.isNaN(lat)) return -1;
    const square = squareOf(lat) * 10_000 + squareOf(lons[row]);
    if (!cellBySquare.has(square)) cellBySquare.set(square, cellBySquare.size);
    return cellBySquare.get(square);
  });
  const count = cellBySquare.size;
  const groups = groupRows(cellOf, count);
  const tree = new KDBush(count, 16);
  const centers = new Float64Array(3 * count);
  const radii = new Float64Array(count);
  const typeCounts = new Uint32Array(count * typeCount);

  for (let cell = 0; cell < count; cell += 1) {
    const rows = rowsOf(groups, cell);
    const mean = (list) =>
      rows.reduce((sum, row) => sum + list[row], 0) / rows.length;
    const center = pointAt(mean(lats), mean(lons));
    tree.add(mean(lons), mean(lats));
    centers.set(center, 3 * cell);
    for (const row of rows) {
      // The margin outweighs rounding.
      radii[cell] = Math.max(radii[cell], chordTo(points, row, center) + 1e-12);
      typeCounts[cell * typeCount + types[row]] += 1;
    }
  }
  return {
    centers,
    groups,
    radii,
    tree: tree.finish().data,
    typeCount,
    typeCounts,
  };
}

/** The cells that may reach into the circle, with the likeliest nearest first. */
function cellsAround({ centers, tree }, { lat, lon, point, radiusKm }) {
  const tall = radiusKm / KM_PER_DEGREE + CELL_DEGREES;
  const wide = tall / shrinkOfLongitude(Math.min(Math.abs(lat) + tall, 90));
  const cells = KDBush.from(tree).range(
    lon - wide,
    lat - tall,
    lon + wide,
    lat + tall,
  );
  let shortest = Infinity;
  for (let i = 0; i < cells.length; i += 1) {
    const chord = chordTo(centers, cells[i], point);
    if (chord >= shortest) continue;
    shortest = chord;
    [cells[0], cells[i]] = [cells[i], cells[0]];
  }
  return cells;
}

/** Offers `best` the nearest rows of a type (or any) in a circle, and counts all in it. */
export function collectNearby({ cells, points, types }, circle, type, best) {
  const { centers, groups, radii, typeCount, typeCounts } = cells;
  const { rows, starts } = groups;
  const { point, reach } = circle;
  let total = 0;
  for (const cell of cellsAround(cells, circle)) {
    const toCenter = chordTo(centers, cell, point);
    const nearest = toCenter - radii[cell];
    if (nearest > reach) continue;
    if (
      toCenter + radii[cell] <= reach &&
      !best.couldKeep(rankOfChord(nearest))
    ) {
      total +=
        type === undefined
          ? starts[cell + 1] - starts[cell]
          : typeCounts[cell * typeCount + type];
      continue;
    }
    for (let i = starts[cell]; i < starts[cell + 1]; i += 1) {
      const row = rows[i];
      if (type !== undefined && types[row] !== type) continue;
      const chord = chordTo(points, row, point);
      if (chord > reach) continue;
      total += 1;
      best.offer(rankOfChord(chord), row);
    }
  }
  return total;
}
