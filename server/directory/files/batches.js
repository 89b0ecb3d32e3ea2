import { setTimeout as sleep } from 'node:timers/promises';
import { isPostgres } from '../../platform/db/dialect.js';

const ROWS_PER_BATCH = 1000;
const LOCK_FREE_MS = 8;

export function* inBatches(items, size = ROWS_PER_BATCH) {
  let batch = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

let releasedAt = 0;

/**
 * One short transaction of a long job. SQLite has one write lock and no queue
 * for it, so the job leaves it free between two of them, for longer than a
 * waiting server takes to try again.
 */
export async function writeBriefly(db, write) {
  const pause = releasedAt + LOCK_FREE_MS - performance.now();
  if (pause > 0 && !isPostgres(db)) await sleep(pause);
  const result = await db.transaction().execute(write);
  releasedAt = performance.now();
  return result;
}
