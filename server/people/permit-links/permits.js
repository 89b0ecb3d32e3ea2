import { findPermit } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { findLink } from './queries.js';

export async function requirePermit(db, typedNumber) {
  const permit = await findPermit(db, typedNumber);
  if (!permit) throw new Problem('permit_not_found');
  return permit;
}

export async function requireLink(db, which) {
  const link = await findLink(db, which);
  if (!link) throw new Problem('not_found');
  return link;
}

export async function findHolderLink(db, { userId }, typedNumber, state) {
  const permit = await findPermit(db, typedNumber);
  const which = { permitNumber: permit?.number, role: 'holder', state, userId };
  return permit && findLink(db, which);
}

/** The account's link as a linked holder of the permit, or the 403. */
export async function requireHolder(db, account, typedNumber) {
  const link = await findHolderLink(db, account, typedNumber, 'linked');
  if (!link) throw new Problem('holder_required');
  return link;
}
