import { fullAddress } from '../../../rules/businesses.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { invalidInput } from '../../platform/problems.js';
import { zoneOfPlace } from '../filing/premises.js';

async function licensedPlace(db, businessId) {
  const business = await findBusiness(db, businessId);
  if (!business) {
    throw invalidInput({ businessId: 'requests.unknownBusiness' });
  }
  return {
    businessId: business.id,
    county: business.county || null,
    lat: business.lat,
    locationPrecision: business.locationPrecision,
    lon: business.lon,
    placeAddress: fullAddress(business),
    placeName: business.tradeName,
    timeZone: zoneOfPlace(business),
  };
}

async function typedPlace(db, { placeAddress, placeName, ...sent }) {
  const { county, lat, locationPrecision, lon } = await locatePlace(
    db,
    placeAddress,
  );
  return {
    county: county || null,
    lat,
    locationPrecision,
    lon,
    placeAddress,
    placeName,
    timeZone: zoneOfPlace(sent.lon === undefined ? { county, lon } : sent),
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
