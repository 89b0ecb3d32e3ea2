// Who may do what to a link.
//
// A link's `holderId` follows the license file. `provedFor` and `provedOwner` are
// the holder's id and name when it was proved, and whoever it lets in gets the
// same two. All of an account's links as one holder share a `linkedAt`.
import { findPermit } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { findLink, findLinksUnder, LINKED_HOLDER } from './queries.js';

export const permitsOf = (links) => [
  ...new Set(links.map(({ permitNumber }) => permitNumber)),
];

export const isLinkedHolder = ({ role, state }) =>
  role === 'holder' && state === 'linked';

export const bySeniority = (a, b) =>
  a.linkedAt.localeCompare(b.linkedAt) || a.seq - b.seq;

/** A holder manages their own permit, and all of the holder that they proved. */
export const manages = (own, link) =>
  own.permitNumber === link.permitNumber ||
  own.provedFor === link.holderId ||
  own.provedFor === link.provedFor;

/** The links among `which` that belong to the same holder as this one. */
export const linksOfSameHolder = (db, { holderId, provedFor }, which) =>
  findLinksUnder(db, [holderId, provedFor], which);

/** The linked holders of this link's holder, the most senior first. */
export const holdersOf = async (db, link, userId) =>
  (await linksOfSameHolder(db, link, { ...LINKED_HOLDER, userId })).sort(
    bySeniority,
  );

export async function requirePermit(db, typedNumber) {
  const permit = await findPermit(db, typedNumber);
  if (!permit) throw new Problem('permit_not_found');
  return permit;
}

export async function requireLink(db, { id }) {
  const link = await findLink(db, { id });
  if (!link) throw new Problem('not_found');
  return link;
}

export function requireState(link, state) {
  if (link.state !== state) throw new Problem('link_state_conflict');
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

/**
 * For an account that manages someone else's link: `own`, the link by which it
 * does, and `held`, all of its links as that holder. Otherwise the 403.
 */
export async function requireManager(db, { userId }, link) {
  const held = await holdersOf(db, link, userId);
  const own = held.find((one) => manages(one, link));
  if (!own || link.userId === userId) throw new Problem('holder_required');
  return { held, own };
}
