// Positions are points on a unit sphere. The straight chord between two of them
// gives the haversine distance exactly, and takes no trigonometry to compare.

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export const shrinkOfLongitude = (lat) => Math.cos(lat * RADIANS);

export const pointAt = (lat, lon) => [
  Math.cos(lat * RADIANS) * Math.cos(lon * RADIANS),
  Math.cos(lat * RADIANS) * Math.sin(lon * RADIANS),
  Math.sin(lat * RADIANS),
];

/** From `point` to the one at `place` in a flat list. NaN if that has no position. */
export function chordTo(points, place, point) {
  const x = points[3 * place] - point[0];
  const y = points[3 * place + 1] - point[1];
  const z = points[3 * place + 2] - point[2];
  return Math.sqrt(x * x + y * y + z * z);
}

export const chordOfKm = (km) => 2 * Math.sin(km / (2 * EARTH_RADIUS_KM));

export const kmOfChord = (chord) => 2 * EARTH_RADIUS_KM * Math.asin(chord / 2);

/** Orders rows to about a centimeter. */
export const rankOfChord = (chord) => Math.floor(chord * EARTH_RADIUS_KM * 1e5);
