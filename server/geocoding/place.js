import { inBatches } from '../imports/batches.js';
import { remembering } from '../imports/cells.js';
import { groupBy } from '../imports/groupBy.js';
import { approximatePosition, NOWHERE } from './centers.js';
import { cityKey } from './cityNames.js';
import { matchAddress } from './matchAddress.js';
import { normalizeAddress } from './normalizeAddress.js';
import { hasStreets, streetsNamed } from './streets.js';

const NAMES_PER_QUERY = 200;

const byName = ({ name }) => name;

async function placeOnStreets(db, spots, keyOf, ownUpload) {
  const addresses = spots
    .map((spot) =>
      Object.assign(normalizeAddress(spot.address), {
        city: keyOf(spot.city),
        spot,
        zip: spot.zip,
      }),
    )
    .filter(({ number }) => number !== null);
  const wanted = groupBy(addresses, byName);
  for (const names of inBatches(wanted.keys(), NAMES_PER_QUERY)) {
    const stored = groupBy(await streetsNamed(db, names, ownUpload), byName);
    for (const [name, streets] of stored) {
      for (const address of wanted.get(name)) {
        const point = matchAddress(address, streets);
        if (!point) continue;
        const { lat, lon } = point;
        Object.assign(address.spot, { lat, lon, locationPrecision: 'address' });
      }
    }
  }
}

/**
 * Sets `lat`, `lon` and `locationPrecision` on each `{address, city, state,
 * zip}`: from address points, else the ZIP's center, else the city's.
 */
export async function place(db, spots, ownUpload) {
  const keyOf = remembering(cityKey);
  const inTexas = (spot) => spot.state === 'TX';
  for (const spot of spots) {
    const area = { city: keyOf(spot.city), zip: spot.zip };
    Object.assign(spot, inTexas(spot) ? approximatePosition(area) : NOWHERE);
  }
  if (ownUpload || (await hasStreets(db))) {
    await placeOnStreets(db, spots.filter(inTexas), keyOf, ownUpload);
  }
}
