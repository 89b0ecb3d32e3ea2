import { setTimeout as sleep } from 'node:timers/promises';
import { isPostgres } from '../db/dialect.js';

const ROWS_PER_BATCH = 1000;

export function* inBatches(items, size = ROWS_PER_BATCH) {
  let batch = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/**
 * One short transaction of a long job. SQLite has one write lock and no queue
 * for it, so the job then stands back for as long as it held the lock: a server
 * that is waiting to store a report gets its turn.
 */
export async function writeBriefly(db, write) {
  let lockedAt;
  const result = await db.transaction().execute((trx) => {
    lockedAt = performance.now();
    return write(trx);
  });
  if (!isPostgres(db)) await sleep(performance.now() - lockedAt);
  return result;
}

/** Deletes the rows of `table` that equal `filter`, in the order of `column`. */
export async function deleteInBatches(db, table, filter, column) {
  const matches = (eb) => eb.and(filter);
  const firstValues = db
    .selectFrom(table)
    .select(column)
    .where(matches)
    .orderBy(column)
    .limit(2 * ROWS_PER_BATCH);
  let deleted;
  do {
    deleted = await writeBriefly(db, (trx) =>
      trx
        .deleteFrom(table)
        .where(matches)
        .where(column, 'in', firstValues)
        .executeTakeFirst(),
    );
  } while (deleted.numDeletedRows > 0n);
}
