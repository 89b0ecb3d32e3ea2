import { Problem } from '../../platform/problems.js';
import { aliasesOf } from '../aliases/queries.js';
import { currentDataset, findBusiness } from '../licenses/queries.js';
import { violationsOf } from '../violations/queries.js';
import { publicBusiness } from './publicBusiness.js';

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
    violationCount: violations.length,
    violations,
    violationsAsOf: dataset?.violationsAsOf ?? null,
  };
}
