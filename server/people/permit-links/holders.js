// How an account becomes a holder.
import { DAY_MS } from '../../../rules/time.js';
import { permitsOfHolders } from '../../directory/licenses/queries.js';
import { domainOf } from '../../platform/emailAddresses.js';
import { lasting, spend } from '../../platform/limits/counters.js';
import { Problem } from '../../platform/problems.js';
import { holdersOf, manages, permitsOf, requireState } from './access.js';
import { ensureAuthCodes } from './employees.js';
import * as notices from './notices.js';
import * as queries from './queries.js';

const { DISTRUSTED, EMPLOYED, LINKED_HOLDER } = queries;

/** Claims and letters asked for. Each is work for a reviewer. */
export const REQUESTS = {
  max: 20,
  name: 'pending claims',
  problem: 'too_many_tries',
  window: lasting(DAY_MS),
};

const permitOf = (link) => ({
  holderId: link.holderId,
  number: link.permitNumber,
});

const proofOf = ({ proof, provedFor, provedOwner }) => ({
  proof,
  provedFor,
  provedOwner,
});

const firstLinkAs = (db, userId, provedFor) =>
  queries.findLink(db, { ...LINKED_HOLDER, provedFor, userId });

/** The proof with which an account may link any of a holder's permits at once. */
export async function proofByOtherPermit(db, { email, userId }, holderId) {
  const first = await firstLinkAs(db, userId, holderId);
  const isProved =
    first && !(await queries.hasMailbox(db, DISTRUSTED, { email, holderId }));
  return isProved ? proofOf(first) : undefined;
}

/** Staff share a domain, so it links one person, once, and never one of them. */
async function useDomain(trx, { email }, holder) {
  const holderId = holder.provedFor;
  const recorded = await queries.findDomain(trx, holderId);
  const isProved =
    recorded?.domain === domainOf(email) &&
    !recorded.used &&
    !(await queries.hasMailbox(trx, DISTRUSTED, { email, holderId })) &&
    !(await queries.hasMailbox(trx, EMPLOYED, { email, holderId })) &&
    (await holdersOf(trx, { ...holder, holderId })).length === 0;
  if (!isProved) return undefined;
  await queries.updateDomain(trx, holderId, { used: 1 });
  return { ...holder, proof: 'domain' };
}

/** Whoever else manages this link, each to be told of its permit. */
const managersOf = async (db, link) =>
  (await holdersOf(db, link))
    .filter((one) => one.userId !== link.userId && manages(one, link))
    .map((one) => ({ ...one, permitNumber: link.permitNumber }));

/** Links an account to some of one holder's permits. Resolves to the links. */
async function linkHolder(trx, settings, actor, { account, permits, proof }) {
  if (permits.length === 0) return [];
  const { userId } = account;
  const first = await firstLinkAs(trx, userId, proof.provedFor);
  const made = await queries.saveLinks(trx, account, permits, {
    ...LINKED_HOLDER,
    ...proof,
    linkedAt:
      first?.linkedAt ?? (await queries.nextLinkedAt(trx, proof.provedFor)),
  });
  const numbers = permitsOf(made);
  await queries.updateLinks(
    trx,
    { permitNumber: numbers, role: 'employee', userId },
    { dismissed: 1, revokedFor: 'became_holder', state: 'revoked' },
  );
  await ensureAuthCodes(trx, numbers);
  await queries.auditLinks(trx, actor, 'holder_linked', made, 'proof');
  // A newcomer could go on to any permit, so every holder hears of the first.
  const told = await (first
    ? queries.linkedHolders(trx, numbers)
    : managersOf(trx, made[0]));
  const others = told.filter((holder) => holder.userId !== userId);
  await notices.notify(trx, settings, others, notices.holderLinked(account));
  return made;
}

async function startClaim(trx, settings, account, permit, holder) {
  const { userId } = account;
  const pending = { role: 'holder', state: 'pending' };
  await spend(trx, REQUESTS, userId);
  const { holderId } = permit;
  const asked = await queries.findLink(trx, { ...pending, holderId, userId });
  const columns = { ...pending, ...holder };
  const [claim] = await queries.saveLinks(trx, account, [permit], columns);
  const told = asked ? [] : await managersOf(trx, claim);
  await notices.notify(trx, settings, told, notices.holderAsked(claim));
  return claim;
}

/** Asking again changes nothing of a claim, or of the letter sent for it. */
export async function claimAsHolder(trx, settings, account, permit) {
  const { business, holderId, number } = permit;
  const earlier = await queries.findLink(trx, {
    ...queries.LIVE,
    permitNumber: number,
    role: 'holder',
    userId: account.userId,
  });
  if (earlier?.state === 'linked') return earlier;

  const holder = {
    provedFor: holderId,
    provedOwner: business.ownerName ?? null,
  };
  const proof =
    (await proofByOtherPermit(trx, account, holderId)) ??
    (await useDomain(trx, account, holder));
  if (!proof) {
    return earlier ?? startClaim(trx, settings, account, permit, holder);
  }
  const wanted = { account, permits: [permit], proof };
  return (await linkHolder(trx, settings, account.email, wanted))[0];
}

/** Links a linked holder to the rest of that holder's permits. */
export async function claimAll(trx, settings, link) {
  const proof = await proofByOtherPermit(trx, link, link.holderId);
  if (!proof) throw new Problem('holder_required', { title: 'links.oneByOne' });
  const linked = new Set(permitsOf(await holdersOf(trx, link, link.userId)));
  const permits = (await permitsOfHolders(trx, [link.holderId])).filter(
    ({ number }) => !linked.has(number),
  );
  const wanted = { account: link, permits, proof };
  await linkHolder(trx, settings, link.email, wanted);
}

/**
 * Links a pending claim, and with it the account's others on that holder.
 * `proof` is letter, reviewer or holder; for a holder, `by` is their own link.
 */
export async function approveClaim(trx, settings, actor, claim, { by, proof }) {
  requireState(claim, 'pending');
  const { holderId, userId } = claim;
  const made = await linkHolder(trx, settings, actor, {
    account: claim,
    permits: [permitOf(claim)],
    proof: proofOf({ ...(by ?? claim), proof }),
  });
  const further = await proofByOtherPermit(trx, claim, holderId);
  if (further) {
    const waiting = { holderId, state: 'pending', userId };
    const permits = (await queries.findLinks(trx, waiting)).map(permitOf);
    const wanted = { account: claim, permits, proof: further };
    made.push(...(await linkHolder(trx, settings, claim.email, wanted)));
  }
  if (actor !== claim.email) {
    await notices.notify(trx, settings, made, notices.claimApproved);
  }
}
