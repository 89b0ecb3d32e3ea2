import { zoneOfCounty } from '../../rules/time.js';
import { locatePlace } from '../geocoding/locate.js';
import { findBusiness } from '../licenses/queries.js';
import { invalidInput } from '../problems.js';

// A typed address names no county. All of Texas west of here keeps the time of
// El Paso.
const MOUNTAIN_TIME_WEST_OF = -104.92;

async function licensedPlace(db, businessId) {
  const business = await findBusiness(db, businessId);
  if (!business) {
    throw invalidInput({
      businessId:
        'That business is not on record. Choose it again, or type its name and address.',
    });
  }
  const { address, city, lat, locationPrecision, lon, state, zip } = business;
  const region = [state, zip].filter(Boolean).join(' ');
  return {
    businessId: business.id,
    lat,
    locationPrecision,
    lon,
    placeAddress: [address, city, region].filter(Boolean).join(', '),
    placeName: business.tradeName,
    timeZone: zoneOfCounty(business.county),
  };
}

async function typedPlace(db, { placeAddress, placeName, ...sent }) {
  const { lat, locationPrecision, lon } = await locatePlace(db, placeAddress);
  const isFarWest = (lon ?? sent.lon) < MOUNTAIN_TIME_WEST_OF;
  return {
    lat,
    locationPrecision,
    lon,
    placeAddress,
    placeName,
    timeZone: zoneOfCounty(isFarWest ? 'El Paso' : undefined),
  };
}

/** Where a complaint happened, as it stands today. A position sent along wins. */
export async function placeOf(db, complaint) {
  const { businessId, lat, lon } = complaint;
  const place = businessId
    ? await licensedPlace(db, businessId)
    : await typedPlace(db, complaint);
  return lat === undefined
    ? place
    : { ...place, lat, locationPrecision: 'device', lon };
}
