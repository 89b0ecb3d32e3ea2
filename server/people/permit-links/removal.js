// Every way in which a link ends. The reasons are the keys of `links.revokedFor`.
import { Problem } from '../../platform/problems.js';
import {
  bySeniority,
  isLinkedHolder,
  linksOfSameHolder,
  manages,
  permitsOf,
  requireManager,
  requireState,
} from './access.js';
import { replaceAuthCodes } from './employees.js';
import { linkEnded, notify } from './notices.js';
import * as queries from './queries.js';

const NO_LETTER = {
  letterAskedAt: null,
  letterCodeHash: null,
  letterIssuedAt: null,
  letterTriesLeft: 0,
};

const because = (reason, links) => links.map((link) => ({ ...link, reason }));

/** Revokes links, each for its `reason`, and tells each account but the actor's. */
async function revokeLinks(trx, settings, actor, links) {
  const live = links.filter(({ state }) => state !== 'revoked');
  const unlinkedAt = new Date().toISOString();
  const ids = live.map(({ id }) => id);
  await queries.updateLinks(trx, { id: ids, state: 'linked' }, { unlinkedAt });
  for (const revokedFor of new Set(live.map(({ reason }) => reason))) {
    const id = ids.filter((_, at) => live[at].reason === revokedFor);
    const columns = { ...NO_LETTER, revokedFor, state: 'revoked' };
    await queries.updateLinks(trx, { id }, columns);
  }
  await queries.auditLinks(trx, actor, 'link_revoked', live, 'reason');
  const told = live.filter(({ email }) => email !== actor);
  await notify(trx, settings, told, linkEnded);
}

/** Revokes links, and replaces the codes with which their accounts could return. */
async function lockOut(trx, settings, actor, links) {
  await revokeLinks(trx, settings, actor, links);
  const linked = links.filter(({ state }) => state === 'linked');
  await replaceAuthCodes(trx, settings, actor, permitsOf(linked));
}

export const revokeSold = (trx, settings, actor, links) =>
  lockOut(trx, settings, actor, because('changed_hands', links));

/** All that this link's account has with its holder, in any role and state. */
const accountsLinks = (trx, link) =>
  linksOfSameHolder(trx, link, { userId: link.userId });

const managedBy = (held) => (link) => held.some((own) => manages(own, link));

/** Withdraws the account's own claim or link, or dismisses a revoked one. */
export async function withdrawOwnLink(trx, settings, link) {
  await lockOut(trx, settings, link.email, because('withdrawn', [link]));
  // Links that were revoked together are dismissed together.
  const { holderId, id, role, state, userId } = link;
  const which =
    state === 'revoked' ? { holderId, role, state, userId } : { id };
  await queries.updateLinks(trx, which, { dismissed: 1 });
}

/**
 * Ends and forgets the links of an account that is being deleted, within `actAs`.
 * Its holders still know the address of someone whom they removed or employed.
 * They could no longer remove it, so the codes that it knew are replaced now.
 */
export async function endAccountLinks(trx, settings, { email, userId }) {
  const links = await queries.findLinks(trx, { userId });
  await lockOut(trx, settings, email, because('withdrawn', links));
  await queries.deleteLinks(trx, { userId });
}

/**
 * Refuses a claim, and with it the account's others on that holder. A holder, with
 * their links as `held`, refuses only those that they manage.
 */
export async function refuseClaim(trx, settings, actor, claim, held) {
  requireState(claim, 'pending');
  const claims = (await accountsLinks(trx, claim)).filter(
    (link) => link.state === 'pending' && (!held || managedBy(held)(link)),
  );
  await queries.addMailbox(trx, queries.DISTRUSTED, claim);
  await revokeLinks(trx, settings, actor, because('refused', claims));
}

/**
 * A holder removes a person from all of the holder's permits, in every role.
 * Resolves to the holder's own link.
 */
export async function removePerson(trx, settings, account, link) {
  const { held, own } = await requireManager(trx, account, link);
  requireState(link, 'linked');
  const theirs = (await accountsLinks(trx, link)).filter(managedBy(held));
  if (theirs.some((one) => isLinkedHolder(one) && bySeniority(one, own) < 0)) {
    throw new Problem('holder_required', { title: 'links.linkedBeforeYou' });
  }
  await queries.addMailbox(trx, queries.DISTRUSTED, link);
  await lockOut(trx, settings, account.email, because('removed', theirs));
  return held.find((one) => one.permitNumber === link.permitNumber) ?? own;
}

/** Everyone whom a false holder, with these links, could have let in. */
async function linkedAfter(trx, held) {
  if (held.length === 0) return [];
  const [first] = held.toSorted(bySeniority);
  const others = (
    await linksOfSameHolder(trx, first, { state: 'linked' })
  ).filter((link) => link.userId !== first.userId && managedBy(held)(link));
  const proved = new Set(
    others
      .filter(({ proof }) => proof === 'letter' || proof === 'reviewer')
      .map(({ userId }) => userId),
  );
  return others.filter(
    (link) => !proved.has(link.userId) && bySeniority(first, link) < 0,
  );
}

/** For a reviewer: ends a person's links to a holder, and what they may have caused. */
export async function endAccess(trx, settings, actor, link) {
  const theirs = await accountsLinks(trx, link);
  const later = await linkedAfter(trx, theirs.filter(isLinkedHolder));
  await lockOut(trx, settings, actor, [
    ...because('reviewer', theirs),
    ...because('proof_revoked', later),
  ]);
}

export async function revokePerson(trx, settings, reviewer, link) {
  requireState(link, 'linked');
  await queries.addMailbox(trx, queries.DISTRUSTED, link);
  await endAccess(trx, settings, reviewer.email, link);
}

export async function regenerateAuthCode(trx, settings, holder) {
  const { email, permitNumber } = holder;
  const staff = { ...queries.LINKED_EMPLOYEE, permitNumber };
  const employees = await queries.findLinks(trx, staff);
  await revokeLinks(trx, settings, email, because('new_code', employees));
  await replaceAuthCodes(trx, settings, email, [permitNumber]);
}
