import { interpolate, rangesNear } from './addressRanges.js';
import { kmBetween, zipArea, zipsAround } from './centers.js';
import { couldBeSame, spelledAlike } from './streetForms.js';

// The Bureau's ranges leave numbers out. A block has a hundred.
const NEXT_BLOCK = 100;
// A freeway's two frontage roads put one number about this far apart.
const SAME_PLACE_KM = 0.5;
// Every town has its own 100 Main St. Higher numbers run on from town to town.
const LEAST_TELLING_NUMBER = 1000;

// Where to look. `maxKm` is how far from the center of the address's ZIP a
// position can be believed.
const OWN_ZIP = {
  has: (street, { zip }) => street.zip === zip,
  maxKm: Infinity,
};
const OWN_CITY = {
  has: (street, { city }) => zipArea(street.zip)?.city === city,
  maxKm: 20,
};
const NEXT_TOWN = {
  has: (street, { number, zip }) =>
    number >= LEAST_TELLING_NUMBER && zipsAround(zip).includes(street.zip),
  maxKm: 12,
};
const NEXT_ZIP = { ...NEXT_TOWN, maxKm: 3 };

// People write "Loop 410" for I-410, and "Highway" for any of them.
const HIGHWAYS = ['IH', 'US', 'SH', 'LOOP', 'SPUR'];

/** "Elm Dr" for "Elm St", unless a low number may just be missing from an Elm St. */
function onlySuffixDiffers(street, address, streets) {
  if (!couldBeSame({ ...street, suffix: '' }, address)) return false;
  if (address.name.startsWith('#')) {
    return [street, address].every(({ suffix }) => HIGHWAYS.includes(suffix));
  }
  return (
    address.number >= LEAST_TELLING_NUMBER ||
    !streets.some((other) => couldBeSame(other, address))
  );
}

// An area, how the street may be spelled, and how far the number may be from a
// range. The surest come first.
const ATTEMPTS = [
  [OWN_ZIP, spelledAlike, 0],
  [OWN_ZIP, spelledAlike, NEXT_BLOCK],
  [OWN_ZIP, couldBeSame, 0],
  [OWN_CITY, spelledAlike, 0],
  [OWN_ZIP, couldBeSame, NEXT_BLOCK],
  [OWN_CITY, couldBeSame, 0],
  [OWN_ZIP, onlySuffixDiffers, 0],
  [NEXT_TOWN, couldBeSame, 0],
  [OWN_CITY, couldBeSame, NEXT_BLOCK],
  [NEXT_ZIP, onlySuffixDiffers, 0],
];

export const isSamePlace = (a, b) => kmBetween(a, b) <= SAME_PLACE_KM;

/**
 * The position that the ranges agree on, or null if they lie far apart. Of those
 * that are nearest to the number, one on its side of the street is taken.
 */
function agreedPosition(found, number) {
  const isAcross = ({ from, step }) => (number - from) % step !== 0;
  const miss = (range) => range.gap + (isAcross(range) ? 2 : 0);
  const span = ({ from, to }) => Math.abs(to - from);
  const [best, ...others] = found.toSorted(
    (a, b) => miss(a) - miss(b) || span(a) - span(b),
  );
  // "N Main St" and "S Main St" are rivals, whichever has the nearer number.
  const isRival = (range) =>
    miss(range) === miss(best) || range.street !== best.street;
  const isFar = ({ position }) => !isSamePlace(position, best.position);
  return others.filter(isRival).some(isFar) ? null : best.position;
}

/**
 * The position of an address, as `matchPoint` takes it, along the ranges of the
 * stored streets of its name: null if in doubt, and undefined if they have none.
 */
export function matchRange(address, streets) {
  const { number, spot } = address;
  const kmOff = ({ position }) =>
    spot.locationPrecision === 'zip' ? kmBetween(position, spot) : 0;
  for (const [area, isSpelled, reach] of ATTEMPTS) {
    const found = streets
      .filter((street) => area.has(street, address))
      .filter((street, _, there) => isSpelled(street, address, there))
      .flatMap((street) => rangesNear(street, number, reach))
      .map((range) => ({ ...range, position: interpolate(range, number) }))
      .filter((range) => kmOff(range) < area.maxKm);
    if (found.length > 0) return agreedPosition(found, number);
  }
  return undefined;
}
