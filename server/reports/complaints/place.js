import { fullAddress } from '../../../rules/businesses.js';
import { countyAt } from '../../directory/geocoding/counties.js';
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
  const typed = await locatePlace(db, placeAddress);
  const area =
    sent.lat === undefined ? typed : { county: countyAt(sent), lon: sent.lon };
  return {
    ...typed,
    county: area.county ?? typed.county,
    placeAddress,
    placeName,
    timeZone: zoneOfPlace(area),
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
