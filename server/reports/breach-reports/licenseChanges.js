import { findPermits } from '../../directory/licenses/queries.js';
import {
  forgetHolders,
  handOver,
  permitsWithReports,
} from './holderQueries.js';

/**
 * Keeps an earlier holder's reports from a permit's new one, and the sample's
 * from a real permit of the same number. Their filers and the reviewers still
 * see them. It listens after the permit links, whose revoking waits for any
 * report that is just being filed.
 */
export async function followPermitHolders(trx, changes) {
  if (changes.sampleRetired) {
    await forgetHolders(trx);
    return;
  }
  const sold = (await permitsWithReports(trx)).filter((number) =>
    changes.changedHands.has(number),
  );
  for (const permit of (await findPermits(trx, sold)).values()) {
    await handOver(trx, permit);
  }
}
