import {
  hasChangedHands,
  isOwnHolder,
} from '../../directory/licenses/holders.js';
import { findPermits } from '../../directory/licenses/queries.js';
import { LICENSE_IMPORT } from '../../platform/audit.js';
import { takeAccessLock } from '../accounts/guards.js';
import { closeDemoAccounts } from '../accounts/queries.js';
import { notify, permitSuspended } from './notices.js';
import * as queries from './queries.js';
import { revokeSold } from './removal.js';

const { LIVE } = queries;

/** Whether a permit's owner is another than when a link to it was proved. */
export const isSoldSince = ({ provedFor, provedOwner }, permit) =>
  hasChangedHands(
    { ownerName: provedOwner, permitHolderId: provedFor },
    permit.holderId,
    permit.business.ownerName,
  );

/** Whether an import gave a permit another holder id or owner's name. */
export const isChanged = (changes) => (number) =>
  changes.changedHands.has(number) ||
  changes.newHolderIds.has(number) ||
  changes.newOwnerNames.has(number);

// A domain that was recorded for one permit with no holder id neither passes to
// its buyer nor spreads to a named holder's other permits.
async function dropOwnDomains(trx, { changedHands, newHolderIds }) {
  const moves = [...changedHands.values(), ...newHolderIds.values()];
  const left = new Set(moves.map(({ from }) => from).filter(isOwnHolder));
  for (const { holderId } of await queries.listDomains(trx)) {
    if (left.has(holderId)) await queries.deleteDomain(trx, holderId);
  }
}

async function followHolders(trx, changes, settings) {
  const linked = await queries.linkedPermits(trx);
  const permits = await findPermits(trx, linked.filter(isChanged(changes)));
  const sold = [];
  for (const [permitNumber, permit] of permits) {
    const links = await queries.findLinks(trx, { permitNumber });
    sold.push(...links.filter((link) => isSoldSince(link, permit)));
    const { holderId } = permit;
    await queries.updateLinks(trx, { ...LIVE, permitNumber }, { holderId });
    const move = changes.newHolderIds.get(permitNumber);
    if (move) await queries.copyMailboxes(trx, move);
  }
  await revokeSold(trx, settings, LICENSE_IMPORT, sold);
  await dropOwnDomains(trx, changes);

  const suspended = linked.filter((number) => changes.suspended.has(number));
  const holders = await queries.linkedHolders(trx, suspended);
  await notify(trx, settings, holders, permitSuspended);
  const ended = sold.filter(({ state }) => state !== 'revoked');
  return { closedAccounts: 0, revokedLinks: ended.length };
}

// Every link and domain so far was made on the sample, whose reviewer anyone
// could be. None may carry over to a real permit or holder of the same number.
async function retireSample(trx) {
  const live = await queries.findLinks(trx, LIVE);
  const ended = live.map((link) => ({ ...link, reason: 'sample_retired' }));
  await queries.auditLinks(
    trx,
    LICENSE_IMPORT,
    'link_revoked',
    ended,
    'reason',
  );
  const domains = await queries.listDomains(trx);
  await queries.forgetEverything(trx);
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
