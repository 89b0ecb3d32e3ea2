import { findPermits } from '../../directory/licenses/queries.js';
import { isDistrusted } from './distrust.js';
import {
  codesHeldBy,
  employeesOfHolder,
  findLink,
  findLinks,
} from './queries.js';

// The schemas of the replies pick from these what each reader may see.

async function withPermits(db, links) {
  const numbers = links.map(({ permitNumber }) => permitNumber);
  const permits = await findPermits(db, numbers);
  return links.flatMap((link) => {
    const permit = permits.get(link.permitNumber);
    // The sample was retired, and its links deleted, since they were read.
    if (!permit) return [];
    const { business, mailingAddress, status } = permit;
    return { ...link, business, mailingAddress, permitStatus: status };
  });
}

/** An account's links as it sees them: all of them, or those with `columns`. */
export async function ownViews(db, userId, columns) {
  const wanted = { ...columns, userId };
  const links = await withPermits(db, await findLinks(db, wanted));
  const codes = await codesHeldBy(db, wanted);
  const employees = await employeesOfHolder(db, wanted);
  return links.map((link) => {
    if (!codes.has(link.id)) return link;
    const { id, permitNumber } = link;
    return {
      ...link,
      authCode: codes.get(id),
      employees: employees.filter((one) => one.permitNumber === permitNumber),
    };
  });
}

export const ownView = async (db, { id, userId }) =>
  (await ownViews(db, userId, { id }))[0];

export const reviewersViews = async (db, links) =>
  Promise.all(
    (await withPermits(db, links)).map(async (link) => ({
      ...link,
      permitHolderId: link.holderId,
      revokedBefore: await isDistrusted(db, link),
    })),
  );

export const reviewersView = async (db, { id }) =>
  (await reviewersViews(db, [await findLink(db, { id })]))[0];
