import { inBatches } from '../files/batches.js';
import { formatCount } from '../files/RowTally.js';
import PermitKeys from './PermitKeys.js';
import { toRow } from './records.js';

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
