import { permitKey } from '../../../rules/permitNumbers.js';
import {
  hasChangedHands,
  isOwnHolder,
} from '../../directory/licenses/holders.js';
import {
  findPermits,
  permitsOfKeys,
} from '../../directory/licenses/queries.js';
import { LICENSE_IMPORT } from '../../platform/audit.js';
import { takeAccessLock } from '../accounts/guards.js';
import { closeDemoAccounts } from '../accounts/queries.js';
import { permitsOf } from './access.js';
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

/**
 * `[row, permit]` for each of the `rows` that `isInDoubt(row, holderId)`, given the
 * holder id that its permit now has. Reading every permit whole would be slow.
 */
export async function rowsInDoubt(trx, rows, isInDoubt) {
  const keyOf = ({ permitNumber }) => permitKey(permitNumber);
  const current = await permitsOfKeys(trx, new Set(rows.map(keyOf)));
  const doubtful = rows.filter((row) =>
    isInDoubt(row, current.get(keyOf(row))?.holderId),
  );
  const permits = await findPermits(trx, permitsOf(doubtful));
  return doubtful
    .map((row) => [row, permits.get(row.permitNumber)])
    .filter(([, permit]) => permit);
}

// A domain that was recorded for one permit with no holder id neither passes to
// its buyer nor spreads to a named holder's other permits.
async function dropOwnDomains(trx, { changedHands, newHolderIds }) {
  const moves = [...changedHands.values(), ...newHolderIds.values()];
  const left = new Set(moves.map(({ from }) => from).filter(isOwnHolder));
  for (const { holderId } of await queries.listDomains(trx)) {
    if (left.has(holderId)) await queries.deleteDomain(trx, holderId);
  }
}

const hasOtherId = (link, holderId) =>
  link.holderId !== holderId || link.provedFor !== holderId;

async function followHolders(trx, changes, settings) {
  const live = await queries.holdersOfLiveLinks(trx);
  const sold = [];
  for (const [link, permit] of await rowsInDoubt(trx, live, hasOtherId)) {
    const { id } = link;
    const { holderId } = permit;
    if (isSoldSince(link, permit))
      sold.push(await queries.findLink(trx, { id }));
    if (link.holderId !== holderId) {
      await queries.updateLinks(trx, { id }, { holderId });
    }
  }
  const linked = await queries.linkedPermits(trx);
  for (const permitNumber of linked) {
    const move = changes.newHolderIds.get(permitNumber);
    if (move) await queries.copyMailboxes(trx, move);
  }
  await revokeSold(trx, settings, LICENSE_IMPORT, sold);
  await dropOwnDomains(trx, changes);

  const suspended = linked.filter((number) => changes.suspended.has(number));
  const holders = await queries.linkedHolders(trx, suspended);
  await notify(trx, settings, holders, permitSuspended);
  return { closedAccounts: 0, revokedLinks: sold.length };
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
