import { inBatches } from '../files/batches.js';
import { remembering } from '../files/cells.js';
import { groupBy } from '../files/groupBy.js';
import {
  approximatePosition,
  isNamesake,
  NOWHERE,
  postalCity,
} from './centers.js';
import { cityKey } from './cityNames.js';
import { matchAddress } from './matchAddress.js';
import { normalizeAddress } from './normalizeAddress.js';
import { findStreets, streetEditions } from './queries.js';

const ADDRESSES_PER_QUERY = 100;

const keyOf = remembering(cityKey, 5000);
const distinct = (values) => [...new Set(values)];

function toAddress(spot) {
  const { direction, name, number, suffix } = normalizeAddress(spot.address);
  const city = keyOf(spot.city);
  return { city, direction, name, number, spot, suffix, zip: spot.zip };
}

/** The addresses are all in one city. */
async function placeOnStreets(db, editions, addresses) {
  const [{ city }] = addresses;
  const places = [...addresses, ...(postalCity(city)?.areas ?? [])];
  const streets = await findStreets(db, editions, {
    city,
    names: distinct(addresses.map(({ name }) => name)),
    zips: distinct(places.map(({ zip }) => zip)),
  });
  const byName = groupBy(streets, ({ name }) => name);
  for (const address of addresses) {
    const point = matchAddress(address, byName.get(address.name) ?? []);
    if (!point) continue;
    const { lat, lon } = point;
    // A neighbor's door beats the ZIP's center, but is still only approximate.
    const locationPrecision =
      point.number === address.number ? 'address' : 'zip';
    Object.assign(address.spot, { lat, lon, locationPrecision });
  }
}

/**
 * Sets `lat`, `lon` and `locationPrecision` on each `{address, city, county,
 * state, zip}`: from address points, else the ZIP's center, else the city's.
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
  const editions = await streetEditions(db, draft);
  if (editions.length === 0) return;
  const addresses = spots
    .filter(canPlace)
    .map(toAddress)
    .filter(({ number }) => number !== null);
  // Neighbors go together, so that each query brings few streets.
  for (const town of groupBy(addresses, ({ city }) => city).values()) {
    town.sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
    for (const batch of inBatches(town, ADDRESSES_PER_QUERY)) {
      await placeOnStreets(db, editions, batch);
    }
  }
}
