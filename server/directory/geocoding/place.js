import { ADDRESSES, STREETS } from '../editions/editions.js';
import { inBatches } from '../files/batches.js';
import { remembering } from '../files/cells.js';
import { groupBy } from '../files/groupBy.js';
import {
  approximatePosition,
  isNamesake,
  NOWHERE,
  postalCity,
  zipArea,
  zipsAround,
} from './centers.js';
import { cityKey } from './cityNames.js';
import { matchPoint } from './matchPoint.js';
import { isSamePlace, matchRange } from './matchRange.js';
import { normalizeAddress } from './normalizeAddress.js';
import { underOtherNames } from './otherNames.js';
import { editionsInUse, findPoints, findRanges } from './queries.js';

const ADDRESSES_PER_QUERY = 100;

const keyOf = remembering(cityKey, 5000);
const distinct = (values) => [...new Set(values)];

function toAddress(spot) {
  const { direction, name, number, suffix } = normalizeAddress(spot.address);
  const city = keyOf(spot.city);
  // A far ZIP that the city outweighs has a Main St of its own.
  const isOutweighed = spot.locationPrecision === 'city' && zipArea(spot.zip);
  const zip = isOutweighed ? '' : spot.zip;
  return { city, direction, name, number, spot, suffix, zip };
}

const byName = (streets) => groupBy(streets, ({ name }) => name);

const pin = ({ spot }, { lat, lon }, locationPrecision) =>
  Object.assign(spot, { lat, locationPrecision, lon });

/** The addresses are all in one city. Resolves to those that no range has. */
async function placeByName(db, editions, addresses) {
  const [{ city }] = addresses;
  const places = [...addresses, ...(postalCity(city)?.areas ?? [])];
  const wanted = {
    city,
    names: distinct(addresses.map(({ name }) => name)),
    zips: distinct([
      ...places.map(({ zip }) => zip),
      ...addresses.flatMap(({ zip }) => zipsAround(zip)),
    ]),
  };
  const read = async (find, ids) =>
    byName(ids.length > 0 ? await find(db, ids, wanted) : []);
  const points = await read(findPoints, editions.points);
  const ranges = await read(findRanges, editions.ranges);
  const unknown = [];
  for (const address of addresses) {
    const point = matchPoint(address, points.get(address.name) ?? []);
    if (point?.number === address.number) {
      pin(address, point, 'address');
      continue;
    }
    const position = matchRange(address, ranges.get(address.name) ?? []);
    // Failing a range, a neighbor's door is on the same block.
    if (position ?? point) pin(address, position ?? point, 'street');
    else if (position === undefined) unknown.push(address);
  }
  return unknown;
}

/** The addresses are all in one ZIP, and other names are believed only there. */
async function placeByOtherName(db, editions, addresses) {
  const zips = [addresses[0].zip];
  const ranges = byName(await findRanges(db, editions.ranges, { zips }));
  const names = [...ranges.keys()];
  for (const address of addresses) {
    const [position, ...rivals] = underOtherNames(address, names)
      .map((other) => matchRange(other, ranges.get(other.name) ?? []))
      .filter((found) => found !== undefined);
    const agrees = (rival) => rival && isSamePlace(rival, position);
    if (position && rivals.every(agrees)) pin(address, position, 'street');
  }
}

/**
 * Sets `lat`, `lon` and `locationPrecision` on each `{address, city, county,
 * state, zip}`: from address points, else along a street's ranges, else the
 * ZIP's center, else the city's. An import's `draft` counts as published.
 */
export async function place(db, spots, draft) {
  const areaOf = ({ city, county, zip }) => ({
    city: keyOf(city),
    county,
    zip,
  });
  const canPlace = (spot) => spot.state === 'TX' && !isNamesake(areaOf(spot));
  for (const spot of spots) {
    const position = canPlace(spot) && approximatePosition(areaOf(spot));
    Object.assign(spot, position || NOWHERE);
  }
  const editions = {
    points: await editionsInUse(db, ADDRESSES, draft),
    ranges: await editionsInUse(db, STREETS, draft),
  };
  if (editions.points.length + editions.ranges.length === 0) return;
  const addresses = spots
    .filter(canPlace)
    .map(toAddress)
    .filter(({ number }) => number !== null);
  const unknown = [];
  // Neighbors go together, so that each query brings few streets.
  for (const town of groupBy(addresses, ({ city }) => city).values()) {
    town.sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
    for (const batch of inBatches(town, ADDRESSES_PER_QUERY)) {
      unknown.push(...(await placeByName(db, editions, batch)));
    }
  }
  if (editions.ranges.length === 0) return;
  for (const inZip of groupBy(unknown, ({ zip }) => zip).values()) {
    await placeByOtherName(db, editions, inZip);
  }
}
