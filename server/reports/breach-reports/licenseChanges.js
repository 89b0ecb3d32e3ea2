import { isSameOwner } from '../../directory/licenses/holders.js';
import {
  isSoldSince,
  rowsInDoubt,
} from '../../people/permit-links/licenseChanges.js';
import * as queries from './queries.js';

/** Once a permit is sold, one day's stale id or name does not undo that. */
function isOfHolder(report, permit) {
  const provedFor = report.holderId;
  const provedOwner = report.provedOwner ?? report.ownerName;
  return report.ofCurrentHolder
    ? !isSoldSince({ provedFor, provedOwner }, permit)
    : provedFor === permit.holderId &&
        isSameOwner(provedOwner ?? '', permit.business.ownerName ?? '');
}

const mayHaveMoved = (report, holderId) =>
  Boolean(report.ofCurrentHolder) !== (report.holderId === holderId);

/**
 * Keeps an earlier holder's reports from a permit's new one, and the sample's
 * from a real permit of the same number. Their filers and the reviewers still
 * see them. It listens after the permit links, whose revoking waits for any
 * report that is just being filed.
 */
export async function followPermitHolders(trx, changes) {
  if (changes.sampleRetired) {
    await queries.forgetHolders(trx);
    return;
  }
  const reports = await queries.filingHolders(trx);
  for (const [report, permit] of await rowsInDoubt(
    trx,
    reports,
    mayHaveMoved,
  )) {
    const isCurrent = isOfHolder(report, permit);
    if (isCurrent !== Boolean(report.ofCurrentHolder)) {
      await queries.setOfCurrentHolder(trx, report, isCurrent);
    }
  }
}
