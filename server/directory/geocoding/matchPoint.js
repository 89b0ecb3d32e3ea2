import { kmBetween, zipArea } from './centers.js';
import { pointsNear } from './addressPoints.js';
import { couldBeSame, spelledAlike } from './streetForms.js';

// A block has 100 numbers and is 100 to 200 m long.
const NEIGHBOR_REACH = 40;
const OTHER_SIDE_PENALTY = 10;
// Points of one address that lie further apart than this are different places.
const SAME_PLACE_KM = 0.3;

const inCity = (street, { city }) =>
  city !== '' && (street.city === city || zipArea(street.zip)?.city === city);

// Where to look, the surest first. `maxKm` is how far from the center of the
// address's ZIP or city a point can be believed.
const AREAS = [
  {
    has: (street, { zip }) => zip !== '' && street.zip === zip,
    maxKm: 80,
    reach: NEIGHBOR_REACH,
  },
  {
    has: (street, address) =>
      !(street.zip && address.zip) && inCity(street, address),
    maxKm: 45,
    reach: NEIGHBOR_REACH,
  },
  {
    has: (street, { spot }) => !street.zip && !street.city && spot.lat !== null,
    maxKm: 10,
    reach: NEIGHBOR_REACH,
  },
  // One of the two files has a neighboring ZIP.
  {
    has: (street, address) =>
      address.spot.lat !== null && inCity(street, address),
    maxKm: 6,
    reach: 0,
  },
];

/** The point that all of the newest edition's agree on, or null if in doubt. */
function agreed(points) {
  const newest = points.reduce((a, b) =>
    b.street.edition > a.street.edition ? b : a,
  );
  const differs = (point) =>
    point.street.edition === newest.street.edition &&
    kmBetween(point, newest) > SAME_PLACE_KM;
  return points.some(differs) ? null : newest;
}

/** The points of the nearest number, favoring the same side of the street. */
function closest(points, wanted) {
  const gap = ({ number }) =>
    Math.abs(number - wanted) +
    ((number - wanted) % 2 ? OTHER_SIDE_PENALTY : 0);
  const { number } = points.reduce((a, b) => (gap(b) < gap(a) ? b : a));
  return points.filter((point) => point.number === number);
}

/** A point, null if in doubt, or undefined if these streets have none. */
function matchIn(streets, address, { maxKm, reach }) {
  const { number, spot } = address;
  const points = streets
    .flatMap((street) => pointsNear(street, number, reach))
    .filter((point) => spot.lat === null || kmBetween(point, spot) < maxKm);
  const alike = points.filter(({ street }) => spelledAlike(street, address));
  const exact = [alike, points]
    .map((some) => some.filter((point) => point.number === number))
    .find((some) => some.length > 0);
  if (exact) return agreed(exact);
  if (alike.length > 0) return agreed(closest(alike, number));
  if (points.length === 0) return undefined;
  const oneStreet = streets.every((street) => spelledAlike(street, streets[0]));
  return oneStreet ? agreed(closest(points, number)) : null;
}

/**
 * The point of a normalized address, among the stored streets of its name. The
 * address also has a `city` key, a `zip`, and its approximate position as
 * `spot`. A doubtful match gives null.
 */
export function matchPoint(address, streets) {
  for (const area of AREAS) {
    const there = streets.filter(
      (street) => area.has(street, address) && couldBeSame(street, address),
    );
    const point = matchIn(there, address, area);
    if (point !== undefined) return point;
  }
  return null;
}
