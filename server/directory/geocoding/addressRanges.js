// A range is the house numbers along one side of a block. One row holds the
// ranges of one street in one ZIP, as 32-bit integers: for each its first and
// last number, its step, its count of points, and their latitudes and longitudes.
import { UNITS_PER_DEGREE } from './addressPoints.js';
import { kmBetween } from './centers.js';

const HEAD = 4;
// From the middle of the street to about its buildings' fronts.
const SETBACK_KM = 0.012;

/** The houses are on the left of `line`. */
export function packRange({ from, line, step, to }) {
  const values = [
    from,
    to,
    step,
    line.length,
    ...line
      .flatMap(({ lat, lon }) => [lat, lon])
      .map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)),
  ];
  const bytes = Buffer.allocUnsafe(4 * values.length);
  values.forEach((value, at) => bytes.writeInt32LE(value, 4 * at));
  return bytes;
}

/** The ranges of a stored street that come within `reach` of a number, by a `gap`. */
export function rangesNear(street, number, reach) {
  const read = (at) => street.ranges.readInt32LE(4 * at);
  const ranges = [];
  for (let at = 0; 4 * at < street.ranges.length;) {
    const [from, to, length] = [read(at), read(at + 1), read(at + 3)];
    const gap = Math.max(
      Math.min(from, to) - number,
      number - Math.max(from, to),
      0,
    );
    if (gap <= reach) {
      const line = Array.from({ length }, (_, point) => ({
        lat: read(at + HEAD + 2 * point) / UNITS_PER_DEGREE,
        lon: read(at + HEAD + 2 * point + 1) / UNITS_PER_DEGREE,
      }));
      ranges.push({ from, gap, line, step: read(at + 2), street, to });
    }
    at += HEAD + 2 * length;
  }
  return ranges;
}

/** The point that is a `share` of the way from `a` to `b`, and set back to the left. */
function beside(a, b, share) {
  const [north, east] = [b.lat - a.lat, b.lon - a.lon];
  const narrowing = Math.cos((a.lat * Math.PI) / 180);
  const setback = SETBACK_KM / (kmBetween(a, b) || Infinity);
  const round = (degrees) =>
    Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  return {
    lat: round(a.lat + share * north + setback * east * narrowing),
    lon: round(a.lon + share * east - (setback * north) / narrowing),
  };
}

/** Where a number lies along a range. One beyond the range lies at its end. */
export function interpolate({ from, line, to }, number) {
  const span = Math.abs(to - from);
  const along = Math.min(
    Math.max((number - from) * Math.sign(to - from), 0),
    span,
  );
  const lengths = line.slice(1).map((point, at) => kmBetween(line[at], point));
  // Each number has a lot of its own, so the first is not in the crossing.
  let km = (lengths.reduce((a, b) => a + b) * (along + 1)) / (span + 2);
  let at = 0;
  while (at < lengths.length - 1 && km > lengths[at]) km -= lengths[at++];
  return beside(line[at], line[at + 1], km / (lengths[at] || 1));
}
