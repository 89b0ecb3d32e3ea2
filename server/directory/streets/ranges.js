import simplify from 'simplify-js';
import { remembering } from '../files/cells.js';
import { packRange } from '../geocoding/addressRanges.js';
import { normalizeStreet } from '../geocoding/normalizeAddress.js';

// In degrees: about 5 m.
const TOLERANCE = 0.00005;

/** "120-A" is 120, as it is in an address. */
const houseNumber = (cell) => Number(/^\d{1,6}(?!\d)/.exec(cell)?.[0]);

const simplified = (line) =>
  simplify(
    line.map(({ lat, lon }) => ({ lat, lon, x: lon, y: lat })),
    TOLERANCE,
  );

/** A row's usable sides. The right one is the left of the line walked backward. */
function sidesOf(cells, line) {
  const side = (letter, first, last, points) => ({
    from: houseNumber(cells[`${letter}${first}HN`]),
    line: points,
    step: cells[`PARITY${letter}`] === 'B' ? 1 : 2,
    to: houseNumber(cells[`${letter}${last}HN`]),
    zip: cells[`ZIP${letter}`],
  });
  return [
    side('L', 'FROM', 'TO', line),
    side('R', 'TO', 'FROM', line.toReversed()),
  ].filter(({ from, to, zip }) => from >= 0 && to >= 0 && /^\d{5}$/.test(zip));
}

/** Turns the rows of an ADDRFEAT file into those of `addressRanges`, and counts the `used`. */
export async function readRanges(rows) {
  const streetOf = remembering(normalizeStreet);
  const streets = new Map();
  const counts = { rows: 0, used: 0 };
  for await (const { cells, lines } of rows) {
    counts.rows += 1;
    const { direction, name, suffix } = streetOf(cells.FULLNAME);
    if (!name || lines.length === 0) continue;
    const sides = sidesOf(cells, simplified(lines.flat()));
    if (sides.length > 0) counts.used += 1;
    for (const side of sides) {
      const key = [side.zip, name, direction, suffix].join('\t');
      if (!streets.has(key)) streets.set(key, []);
      streets.get(key).push(packRange(side));
    }
  }
  const stored = [...streets.keys()].sort().map((key) => {
    const [zip, name, direction, suffix] = key.split('\t');
    return {
      direction,
      name,
      ranges: Buffer.concat(streets.get(key)),
      suffix,
      zip,
    };
  });
  return { ...counts, stored };
}
