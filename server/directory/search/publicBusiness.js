import { bestPermitStatus } from '../../../rules/businesses.js';

/** A business as the API gives it, less its count of public cases. */
export const publicBusiness = (business) => ({
  id: business.id,
  tradeName: business.tradeName,
  aliases: business.aliases ?? [],
  type: business.type,
  address: business.address,
  city: business.city,
  lat: business.lat,
  lon: business.lon,
  locationPrecision: business.locationPrecision,
  status: bestPermitStatus(business.permits) ?? 'cancelled',
  permitHolderId: business.permitHolderId,
  ownerName: business.ownerName,
  state: business.state,
  zip: business.zip,
  county: business.county,
  updatedAt: business.updatedAt,
  permits: business.permits,
});
