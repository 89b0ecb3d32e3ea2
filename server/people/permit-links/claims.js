import { DAY_MS } from '../../../rules/time.js';
import { permitsOfHolders } from '../../directory/licenses/queries.js';
import { domainOf } from '../../platform/emailAddresses.js';
import { spend } from '../../platform/limits/counters.js';
import { lasting } from '../../platform/limits/windows.js';
import { Problem } from '../../platform/problems.js';
import { permitsOf } from './authCodes.js';
import { isDistrusted } from './distrustQueries.js';
import { recordedDomain } from './domainQueries.js';
import * as holders from './holders.js';
import { holderAsked } from './notices.js';
import { notify } from './notify.js';
import { findLink, LINKED_HOLDER, saveLinks } from './queries.js';
import Standing from './Standing.js';

/** Claims and letters asked for. Each is work for a reviewer. */
export const REQUESTS = {
  max: 20,
  name: 'pending claims',
  problem: 'too_many_tries',
  window: lasting(DAY_MS),
};

export function requirePending({ state }) {
  if (state === 'pending') return;
  throw new Problem('link_state_conflict', { title: 'links.notPending' });
}

// Staff share the domain, so it proves the first holder only. One whose permit
// has another id in today's file still counts.
async function domainProof(trx, { email }, holderId) {
  const isProved =
    (await recordedDomain(trx, holderId)) === domainOf(email) &&
    !(await isDistrusted(trx, { email, holderId })) &&
    !(await findLink(trx, { ...LINKED_HOLDER, holderId })) &&
    !(await findLink(trx, { ...LINKED_HOLDER, provedFor: holderId }));
  return isProved ? { actor: email, proof: 'domain' } : undefined;
}

async function startClaim(trx, settings, standing, account, permit) {
  const { userId } = account;
  const pending = { role: 'holder', state: 'pending' };
  await spend(trx, REQUESTS, userId);
  const { holderId } = permit;
  const hasAsked = await findLink(trx, { ...pending, holderId, userId });
  const [claim] = await saveLinks(trx, account, [permit], pending);
  const told = (hasAsked ? [] : standing.othersOver(claim)).map((holder) => ({
    ...holder,
    permitNumber: permit.number,
  }));
  await notify(trx, settings, told, holderAsked(claim));
  return claim;
}

/** Asking again changes nothing of a claim, or of the letter sent for it. */
export async function claimAsHolder(trx, settings, account, permit) {
  const { holderId, number } = permit;
  const earlier = await findLink(trx, {
    permitNumber: number,
    role: 'holder',
    userId: account.userId,
  });
  if (earlier?.state === 'linked') return earlier;

  const standing = await Standing.load(trx, holderId);
  const proof =
    (await holders.standingProof(trx, standing, account, holderId)) ??
    (await domainProof(trx, account, holderId));
  if (proof) {
    const cause = { provedFor: holderId, ...proof };
    return (
      await holders.linkHolder(trx, settings, account, [permit], cause)
    )[0];
  }
  if (earlier?.state === 'pending') return earlier;
  return startClaim(trx, settings, standing, account, permit);
}

/** Links a linked holder to the rest of that holder's permits. */
export async function claimAll(trx, settings, link) {
  const { holderId, userId } = link;
  const standing = await Standing.load(trx, holderId);
  const proof = await holders.standingProof(trx, standing, link, holderId);
  if (!proof) {
    throw new Problem('holder_required', { title: 'links.oneByOne' });
  }
  const own = standing.links.filter((one) => one.userId === userId);
  const linked = new Set(permitsOf(own));
  const rest = (await permitsOfHolders(trx, [holderId])).filter(
    ({ number }) => !linked.has(number),
  );
  await holders.linkHolder(trx, settings, link, rest, proof);
}

export async function approveAsHolder(trx, settings, account, claim) {
  const standing = await Standing.load(trx, claim.holderId);
  const say = standing.sayOf(account.userId, claim);
  if (!say || claim.userId === account.userId) {
    throw new Problem('holder_required');
  }
  if (claim.state === 'linked') return;
  requirePending(claim);
  await holders.proveHolder(trx, settings, claim, {
    ...holders.restingOn(say, 'holder'),
    actor: account.email,
  });
}
