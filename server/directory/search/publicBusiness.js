import { bestPermitStatus } from '../../../rules/businesses.js';
import { Problem } from '../../platform/problems.js';
import { aliasesOf } from '../aliases/queries.js';
import { currentDataset, findBusiness } from '../licenses/queries.js';
import { summaryOf, violationsOf } from '../violations/queries.js';

/** A business as the API gives it, less its public cases. */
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

/** From the database, so that what has left the file, and the index, still opens. */
export async function readBusinessDetail(db, id) {
  const business = await findBusiness(db, id);
  if (!business)
    throw new Problem('not_found', { title: 'requests.noBusiness' });
  const [aliases, violations, dataset] = await Promise.all([
    aliasesOf(db, business),
    violationsOf(db, id),
    currentDataset(db),
  ]);
  return {
    ...publicBusiness({ ...business, aliases }),
    listed: business.listed !== false,
    ...summaryOf(violations),
    violations,
    violationsAsOf: dataset?.violationsAsOf ?? null,
  };
}
