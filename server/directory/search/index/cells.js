import KDBush from 'kdbush';
import { allocate } from './memory.js';
import { groupRows, rowsOf } from './rowLists.js';
import {
  chordTo,
  KM_PER_DEGREE,
  pointAt,
  shrinkOfLongitude,
} from './sphere.js';

// The rows are grouped by squares of about 4 km, so that a square that is wholly
// in range can be counted without a look at its rows.
const CELL_DEGREES = 0.04;

const squareOf = (degrees) => Math.floor(degrees / CELL_DEGREES);

/** A row with no position has NaN in `lats`, `lons` and `points`, and is past the last cell. */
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
  // A cell's points stand together, where the CPU reads them soonest.
  const pointsInOrder = allocate(Float64Array, 3 * groups.rows.length);
  groups.rows.forEach((row, i) => {
    pointsInOrder.set(points.subarray(3 * row, 3 * row + 3), 3 * i);
  });
  const CellNumbers = count < 2 ** 16 ? Uint16Array : Uint32Array;
  return {
    cellOf: CellNumbers.from(cellOf, (cell) => (cell < 0 ? count : cell)),
    centers,
    groups,
    pointsInOrder,
    radii,
    tree: tree.finish().data,
    typeCount,
    typeCounts,
  };
}

/** The cells that may reach into a circle. */
export function cellsAround({ tree }, { lat, lon, radiusKm }) {
  const tall = radiusKm / KM_PER_DEGREE + CELL_DEGREES;
  const wide = tall / shrinkOfLongitude(Math.min(Math.abs(lat) + tall, 90));
  return KDBush.from(tree).range(
    lon - wide,
    lat - tall,
    lon + wide,
    lat + tall,
  );
}
