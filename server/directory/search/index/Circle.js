import { NEAR_RADIUS_KM } from '../../../../rules/businesses.js';
import TopRows from './TopRows.js';
import { cellsAround } from './cells.js';
import {
  chordOfKm,
  chordTo,
  kmOfChord,
  pointAt,
  rankOfChord,
} from './sphere.js';

// A cell that lies across the circle's edge, or wholly inside it. The rest are 0.
const [ACROSS, INSIDE] = [1, 2];

// A row that is placed only by its ZIP or city must not crowd out the ones next door.
const ROUGH_RANK = rankOfChord(chordOfKm(1));

/**
 * The range of "Near me". A row's cell mostly settles whether it is in range and
 * whether it may be among the nearest, so few rows' own positions are read.
 */
export default class Circle {
  #index;
  #point;
  #reach;

  // Those in range, with the likeliest nearest first.
  #cells = [];

  // By cell: how it lies, and the best rank that a row of it can have.
  #lies;
  #leastRanks;

  constructor(index, { lat, lon, radiusKm = NEAR_RADIUS_KM }) {
    const { centers, radii } = index.cells;
    this.#index = index;
    this.#point = pointAt(lat, lon);
    this.#reach = chordOfKm(radiusKm);
    this.#lies = new Uint8Array(radii.length + 1);
    this.#leastRanks = new Int32Array(radii.length);
    const [cells, ranks] = [this.#cells, this.#leastRanks];
    for (const cell of cellsAround(index.cells, { lat, lon, radiusKm })) {
      const toCenter = chordTo(centers, cell, this.#point);
      if (toCenter - radii[cell] > this.#reach) continue;
      this.#lies[cell] =
        toCenter + radii[cell] <= this.#reach ? INSIDE : ACROSS;
      ranks[cell] = rankOfChord(toCenter - radii[cell]);
      if (ranks[cell] < ranks[cells[0] ?? cell]) cells.unshift(cell);
      else cells.push(cell);
    }
  }

  kmTo(row) {
    return Math.round(kmOfChord(this.#chordTo(row)) * 1000) / 1000;
  }

  rankOf(row) {
    return this.#rankAt(row, this.#chordTo(row));
  }

  /** As `keepIf`, for the rows in range. */
  keep(rows) {
    const { cellOf } = this.#index.cells;
    let kept = 0;
    for (let i = 0; i < rows.length; i += 1) {
      const row = rows[i];
      const lies = this.#lies[cellOf[row]];
      if (
        lies === INSIDE ||
        (lies === ACROSS && this.#chordTo(row) <= this.#reach)
      ) {
        rows[kept++] = row;
      }
    }
    return rows.subarray(0, kept);
  }

  /** A window of some rows that are in range, the nearest first. */
  nearest(rows, { count, skip }) {
    const { cellOf } = this.#index.cells;
    const best = new TopRows(skip + count);
    for (let i = 0; i < rows.length; i += 1) {
      if (best.couldKeep(this.#leastRanks[cellOf[rows[i]]])) {
        best.offer(this.rankOf(rows[i]), rows[i]);
      }
    }
    return best.take(skip);
  }

  /** The same of all the rows of a type (or any), with their `total`. */
  nearestOfType(type, { count, skip }) {
    const { cells, types } = this.#index;
    const { groups, pointsInOrder, typeCount, typeCounts } = cells;
    const { rows, starts } = groups;
    const best = new TopRows(skip + count);
    let total = 0;
    for (const cell of this.#cells) {
      if (
        this.#lies[cell] === INSIDE &&
        !best.couldKeep(this.#leastRanks[cell])
      ) {
        total +=
          type === undefined
            ? starts[cell + 1] - starts[cell]
            : typeCounts[cell * typeCount + type];
        continue;
      }
      for (let i = starts[cell]; i < starts[cell + 1]; i += 1) {
        if (type !== undefined && types[rows[i]] !== type) continue;
        const chord = chordTo(pointsInOrder, i, this.#point);
        if (chord > this.#reach) continue;
        total += 1;
        best.offer(this.#rankAt(rows[i], chord), rows[i]);
      }
    }
    return { rows: best.take(skip), total };
  }

  #rankAt(row, chord) {
    const rank = rankOfChord(chord);
    // A thousandth of the true rank keeps the rows of each ZIP together.
    return rank < ROUGH_RANK && this.#index.isRough[row]
      ? ROUGH_RANK + (rank >> 10)
      : rank;
  }

  #chordTo(row) {
    return chordTo(this.#index.points, row, this.#point);
  }
}
