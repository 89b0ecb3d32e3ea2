import { findPermit } from '../licenses/queries.js';
import { findAuthCode } from './authCodes.js';
import { isDistrusted } from './distrust.js';
import { findLinks, LINKED_EMPLOYEE } from './queries.js';

// The schemas of the replies pick from these what each reader may see.

async function withPermit(db, link) {
  const permit = await findPermit(db, link.permitNumber);
  return {
    ...link,
    business: permit.business,
    mailingAddress: permit.mailingAddress,
    permitStatus: permit.status,
  };
}

/** A link as its own account sees it. */
export async function ownView(db, link) {
  const view = await withPermit(db, link);
  if (link.role !== 'holder' || link.state !== 'linked') return view;
  const { permitNumber } = link;
  return {
    ...view,
    authCode: (await findAuthCode(db, permitNumber))?.code,
    employees: await findLinks(db, { ...LINKED_EMPLOYEE, permitNumber }),
  };
}

export const reviewersView = async (db, link) => ({
  ...(await withPermit(db, link)),
  permitHolderId: link.holderId,
  revokedBefore: await isDistrusted(db, link),
});
