import { kmBetween, zipArea } from './centers.js';
import { pointsNear } from './streets.js';

// A block has 100 numbers and is 100 to 200 m long.
const NEIGHBOR_REACH = 40;
// Points of one address that lie further apart than this are different places.
const SAME_PLACE_KM = 0.3;
// How far from the center of its ZIP or city an address can be believed.
const MAX_KM = { city: 45, none: Infinity, zip: 45 };
const MAX_KM_OUTSIDE_ZIP = 12;

const sameStreet = (a, b) =>
  a.direction === b.direction && a.suffix === b.suffix;

// "Main" may be "N Main St", but "S Main St" and "Main Ave" are other streets.
const couldBeSame = (a, b) =>
  (a.direction.includes(b.direction) || b.direction.includes(a.direction)) &&
  (a.suffix === b.suffix || !a.suffix || !b.suffix);

/** The streets to look in, the surest first, each with how far off it may be. */
function areasToTry({ city, zip }, center, streets) {
  const precision = center.locationPrecision;
  const inZip = (street) => zip !== '' && street.zip === zip;
  const inCity = (street) =>
    city !== '' && (street.city || zipArea(street.zip)?.city) === city;
  const unlabeled = (street) => !street.zip && !street.city;
  const nearby = precision === 'zip' ? MAX_KM_OUTSIDE_ZIP : MAX_KM[precision];
  return [
    [streets.filter(inZip), MAX_KM[precision]],
    [streets.filter((street) => !inZip(street) && inCity(street)), nearby],
    [precision === 'none' ? [] : streets.filter(unlabeled), MAX_KM_OUTSIDE_ZIP],
  ];
}

/** The point that all of the newest upload's agree on, or null if in doubt. */
function agreed(points) {
  const newest = points.reduce((a, b) =>
    b.street.upload > a.street.upload ? b : a,
  );
  const differs = (point) =>
    point.street.upload === newest.street.upload &&
    kmBetween(point, newest) > SAME_PLACE_KM;
  return points.some(differs) ? null : newest;
}

/** The nearest numbers, favoring the same side of the street. */
function closest(points, wanted) {
  const gap = ({ number }) =>
    Math.abs(number - wanted) + (number % 2 === wanted % 2 ? 0 : 10);
  const { number } = points.reduce((a, b) => (gap(b) < gap(a) ? b : a));
  return points.filter((point) => point.number === number);
}

/**
 * The point for a normalized address with its `city` key and `zip`, among the
 * stored streets of its name. `center` is its approximate position. A doubtful
 * match gives nothing.
 */
export function matchAddress(address, center, streets) {
  const candidates = streets.filter((street) => couldBeSame(street, address));
  const areas = areasToTry(address, center, candidates).map(([found, maxKm]) =>
    found
      .flatMap((street) => pointsNear(street, address.number, NEIGHBOR_REACH))
      .filter(
        (point) => maxKm === Infinity || kmBetween(point, center) < maxKm,
      ),
  );
  const preferSpelledAlike = (points) => {
    const alike = points.filter(({ street }) => sameStreet(street, address));
    return alike.length > 0 ? alike : points;
  };
  for (const points of areas) {
    const exact = preferSpelledAlike(points).filter(
      ({ number }) => number === address.number,
    );
    if (exact.length > 0) return agreed(exact);
  }
  const near = preferSpelledAlike(areas.find((found) => found.length) ?? []);
  const oneStreet = near.every(({ street }) =>
    couldBeSame(street, near[0].street),
  );
  return near.length > 0 && oneStreet
    ? agreed(closest(near, address.number))
    : null;
}
