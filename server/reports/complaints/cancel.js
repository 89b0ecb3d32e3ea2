import { DAY_MS } from '../../../rules/time.js';
import { takeLock } from '../../platform/db/dialect.js';
import {
  isUsedUp,
  tryToSpend,
  untilTexasMidnight,
} from '../../platform/limits/counters.js';
import { Problem } from '../../platform/problems.js';
import { findCase } from '../cases/queries.js';

// An upload that its sender stopped may still be on its way, so "not filed" is
// only true if that id is refused afterwards.
const CANCELLED = {
  max: 1,
  name: 'cancelled complaints',
  plain: true,
  window: (now) => untilTexasMidnight(now + DAY_MS / 4),
};

const lock = (trx, id) => takeLock(trx, `cancel ${id}`);

/** Resolves to the report's case if it was filed. If not, it no longer can be. */
export const cancelComplaint = (db, id) =>
  db.transaction().execute(async (trx) => {
    await lock(trx, id);
    const filed = await findCase(trx, 'complaint', { id });
    if (!filed) await tryToSpend(trx, CANCELLED, id);
    return filed;
  });

/** For the transaction that stores a complaint. */
export async function refuseIfCancelled(trx, id) {
  await lock(trx, id);
  if (await isUsedUp(trx, CANCELLED, id)) {
    throw new Problem('report_state_conflict', { title: 'requests.cancelled' });
  }
}
