import { findPermit } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { findLink, LINKED_HOLDER } from './queries.js';

export async function requirePermit(db, typedNumber) {
  const permit = await findPermit(db, typedNumber);
  if (!permit) throw new Problem('permit_not_found');
  return permit;
}

/** The account's link as a linked holder of the permit, or the 403. */
export async function requireHolder(db, { userId }, typedNumber) {
  const permit = await findPermit(db, typedNumber);
  const link =
    permit &&
    (await findLink(db, {
      ...LINKED_HOLDER,
      permitNumber: permit.number,
      userId,
    }));
  if (!link) throw new Problem('holder_required');
  return link;
}
