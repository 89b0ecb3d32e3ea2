import { permitKey } from '../../../rules/permitNumbers.js';
import { inBatches } from '../files/batches.js';
import { formatCount } from '../files/RowTally.js';
import { everyPermit, toRow } from './records.js';
import { byStatus } from './statuses.js';

/**
 * Gathers the rows that lead from each current and legacy number to its permit.
 * A legacy number that several permits share goes to the one with the best
 * status, and never hides a current number.
 */
class PermitKeys {
  #byKey = new Map();

  add(business) {
    const holderId = business.permitHolderId;
    for (const { businessId, legacyNumber, number, status } of everyPermit(
      business,
    )) {
      const permit = { businessId, holderId, number, status };
      this.#byKey.set(permitKey(number), permit);
      const key = legacyNumber && permitKey(legacyNumber);
      if (!key) continue;
      const rival = this.#byKey.get(key);
      if (
        !rival ||
        (permitKey(rival.number) !== key && byStatus(permit, rival) < 0)
      ) {
        this.#byKey.set(key, permit);
      }
    }
  }

  *rows() {
    for (const key of [...this.#byKey.keys()].sort()) {
      const { businessId, holderId, number } = this.#byKey.get(key);
      yield { businessId, holderId, key, number };
    }
  }
}

/** Rows that go in by the order of their key touch the fewest pages. */
export const inIdOrder = (businesses) =>
  inBatches(businesses.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

const isActiveInTexas = ({ permits, state }) =>
  state === 'TX' && permits.some(({ status }) => status === 'active');

/** Fills a draft. Resolves to the counts of what is listed, as columns of `editions`. */
export async function saveBusinesses(draft, batches, onProgress) {
  const counts = {
    activeInTexas: 0,
    activeOnStreet: 0,
    businesses: 0,
    exactPins: 0,
    permits: 0,
  };
  const keys = new PermitKeys();
  for await (const batch of batches) {
    for (const business of batch) {
      keys.add(business);
      if (!business.listed) continue;
      counts.businesses += 1;
      if (business.locationPrecision === 'address') counts.exactPins += 1;
      counts.permits += business.permits.length;
      if (!isActiveInTexas(business)) continue;
      counts.activeInTexas += 1;
      if (['address', 'street'].includes(business.locationPrecision))
        counts.activeOnStreet += 1;
    }
    await draft.add('businesses', batch.map(toRow));
    onProgress?.(`Saved ${formatCount(counts.businesses)} businesses`);
  }
  onProgress?.('Saving permit numbers');
  await draft.add('permitKeys', keys.rows());
  return counts;
}
