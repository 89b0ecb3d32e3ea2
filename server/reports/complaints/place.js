import { fullAddress } from '../../../rules/businesses.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { invalidInput } from '../../platform/problems.js';
import { zoneOfPlace } from '../filing/premises.js';

async function licensedPlace(db, businessId) {
  const business = await findBusiness(db, businessId);
  if (!business) {
    throw invalidInput({
      businessId:
        'That business is not on record. Choose it again, or type its name and address.',
    });
  }
  return {
    businessId: business.id,
    lat: business.lat,
    locationPrecision: business.locationPrecision,
    lon: business.lon,
    placeAddress: fullAddress(business),
    placeName: business.tradeName,
    timeZone: zoneOfPlace(business),
  };
}

async function typedPlace(db, { placeAddress, placeName, ...sent }) {
  const { lat, locationPrecision, lon } = await locatePlace(db, placeAddress);
  const timeZone = zoneOfPlace({ lon: sent.lon ?? lon });
  return { lat, locationPrecision, lon, placeAddress, placeName, timeZone };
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
