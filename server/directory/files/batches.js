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

/**
 * Deletes the rows of `table` that equal `filter`, a range of `column` at a
 * time. A range needs the index however stale the planner's statistics are.
 */
export async function deleteInBatches(db, table, filter, column) {
  const matches = (eb) => eb.and(filter);
  let bound;
  do {
    bound = await db
      .selectFrom(table)
      .select(column)
      .where(matches)
      .orderBy(column)
      .limit(1)
      .offset(2 * ROWS_PER_BATCH)
      .executeTakeFirst();
    await writeBriefly(db, (trx) => {
      const all = trx.deleteFrom(table).where(matches);
      return (bound ? all.where(column, '<=', bound[column]) : all).execute();
    });
  } while (bound);
}
