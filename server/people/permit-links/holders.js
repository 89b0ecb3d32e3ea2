import { DAY_MS } from '../../../rules/time.js';
import { domainOf } from '../../platform/emailAddresses.js';
import { spend } from '../../platform/limits/counters.js';
import { lasting } from '../../platform/limits/windows.js';
import { audit } from '../../platform/audit.js';
import { ensureAuthCode } from './authCodes.js';
import { isDistrusted } from './distrust.js';
import { recordedDomain } from './domainQueries.js';
import { holderLinked, notify } from './notices.js';
import * as links from './queries.js';

const { LINKED_HOLDER } = links;

// Each of these is work for a reviewer.
const PENDING_CLAIMS = {
  max: 20,
  name: 'pending claims',
  problem: 'too_many_tries',
  title: 'You have asked for too many permits today. Try again tomorrow.',
  window: lasting(DAY_MS),
};

/** How the claimant is already known to act for the holder, if at all. */
async function standingProof(trx, { email, holderId, userId }) {
  if (await isDistrusted(trx, { email, holderId })) return undefined;
  if ((await recordedDomain(trx, holderId)) === domainOf(email)) {
    return { proof: 'domain' };
  }
  const proved = await links.findLink(trx, {
    ...LINKED_HOLDER,
    holderId,
    userId,
  });
  return (
    proved && {
      proof: 'other_permit',
      provedByLinkId: proved.provedByLinkId ?? proved.id,
    }
  );
}

// A newcomer could go on to any of the holder's permits, so all its holders
// hear of the first link. After that, only those of the permit in question.
async function tellOtherHolders(trx, settings, link) {
  const { holderId, permitNumber, userId } = link;
  const holders = await links.findLinks(trx, { ...LINKED_HOLDER, holderId });
  const isNewcomer = !holders.some((holder) => holder.userId === userId);
  const others = holders.filter(
    (holder) =>
      holder.userId !== userId &&
      (isNewcomer || holder.permitNumber === permitNumber),
  );
  await notify(
    trx,
    settings,
    { links: others, permitNumber },
    holderLinked(link),
  );
}

async function linkHolder(trx, settings, link, { actor, ...proof }) {
  const { permitNumber, userId } = link;
  await tellOtherHolders(trx, settings, link);
  await links.updateLink(trx, link.id, {
    ...proof,
    linkedAt: new Date().toISOString(),
    state: 'linked',
  });
  await links.deleteLinks(trx, { permitNumber, role: 'employee', userId });
  await ensureAuthCode(trx, permitNumber);
  const detail = `${link.email}, permit ${permitNumber}, proof: ${proof.proof}`;
  await audit(trx, actor, 'holder_linked', link.id, detail);
}

async function linkIfKnown(trx, settings, link) {
  const proof = await standingProof(trx, link);
  if (proof) {
    await linkHolder(trx, settings, link, { ...proof, actor: link.email });
  }
  return Boolean(proof);
}

/** Links a pending claim, and with it the account's others on that holder. */
export async function proveHolder(trx, settings, link, { actor, proof }) {
  await linkHolder(trx, settings, link, { actor, proof });
  const { holderId, userId } = link;
  const waiting = { holderId, state: 'pending', userId };
  for (const other of await links.findLinks(trx, waiting)) {
    await linkIfKnown(trx, settings, other);
  }
}

/** Asking again changes nothing of a claim, or of the letter sent for it. */
export async function claimAsHolder(trx, { settings }, account, permit) {
  const earlier = await links.findLink(trx, {
    permitNumber: permit.number,
    role: 'holder',
    userId: account.userId,
  });
  if (earlier?.state === 'linked') return earlier;

  const isNew = earlier?.state !== 'pending';
  const claim = { role: 'holder', state: 'pending' };
  const link = isNew
    ? await links.startLink(trx, account, permit, claim)
    : earlier;
  const isLinked = await linkIfKnown(trx, settings, link);
  if (isNew && !isLinked) await spend(trx, PENDING_CLAIMS, account.userId);
  return link;
}
