import { isOwnHolder } from '../../directory/licenses/holders.js';
import { audit, LICENSE_IMPORT } from '../../platform/audit.js';
import { takeAccessLock } from '../accounts/guards.js';
import { closeDemoAccounts } from '../accounts/queries.js';
import { deleteAuthCodes } from './authCodeQueries.js';
import { permitsOf } from './authCodes.js';
import { carryDistrust, forgetDistrust } from './distrustQueries.js';
import { deleteDomain, listDomains } from './domainQueries.js';
import * as links from './queries.js';
import { because, endLinks, handOnProof } from './revocation.js';

const LIVE = { state: ['pending', 'linked'] };

// A domain that was recorded for one permit with no holder id neither passes to
// its buyer nor spreads to a named holder's other permits.
async function dropOwnDomains(trx, { changedHands, newHolderIds }) {
  const moves = [...changedHands.values(), ...newHolderIds.values()];
  const left = new Set(moves.map(({ from }) => from).filter(isOwnHolder));
  for (const { holderId } of await listDomains(trx)) {
    if (left.has(holderId)) await deleteDomain(trx, holderId);
  }
}

async function followHolders(trx, changes, settings) {
  const { changedHands, newHolderIds } = changes;
  const numbers = permitsOf(await links.linkedPermits(trx));
  for (const permitNumber of numbers.filter((one) => newHolderIds.has(one))) {
    const { from, to } = newHolderIds.get(permitNumber);
    await links.updateLinks(trx, { ...LIVE, permitNumber }, { holderId: to });
    await carryDistrust(trx, from, to);
  }
  await dropOwnDomains(trx, changes);

  const permitNumber = numbers.filter((one) => changedHands.has(one));
  const sold = await links.findLinks(trx, { ...LIVE, permitNumber });
  await endLinks(trx, settings, LICENSE_IMPORT, because('changed_hands', sold));
  for (const link of sold) await handOnProof(trx, link);
  return { closedAccounts: 0, revokedLinks: sold.length };
}

// Every link and domain so far was made on the sample, whose reviewer anyone
// could be. None may carry over to a real permit or holder of the same number.
async function retireSample(trx) {
  const live = await links.findLinks(trx, LIVE);
  for (const { email, id, permitNumber } of live) {
    const detail = { email, permitNumber, reason: 'sample_retired' };
    await audit(trx, LICENSE_IMPORT, 'link_revoked', id, detail);
  }
  await deleteAuthCodes(trx, permitsOf(live));
  await links.deleteLinks(trx, {});
  await forgetDistrust(trx);
  const domains = await listDomains(trx);
  for (const { holderId } of domains) await deleteDomain(trx, holderId);
  const closedAccounts = await closeDemoAccounts(
    trx,
    domains.filter(({ demo }) => demo).map(({ domain }) => domain),
  );
  return { closedAccounts, revokedLinks: live.length };
}

/**
 * Brings links in line with the license data that `trx` has just made current.
 * Resolves to `{ revokedLinks, closedAccounts }`.
 */
export async function applyLicenseChanges(trx, changes, settings) {
  await takeAccessLock(trx);
  return changes.sampleRetired
    ? retireSample(trx)
    : followHolders(trx, changes, settings);
}
