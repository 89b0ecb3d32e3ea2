import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS } from '../../../rules/time.js';
import { hasEnded } from '../clock.js';
import { isPostgres, LOCK_NOT_AVAILABLE } from '../db/dialect.js';

const LONGEST_WINDOW_MS = 2 * DAY_MS;
const ROWS_PER_DELETE = 1000;

export const findCounter = (db, { key, table }) =>
  db.selectFrom(table).selectAll().where('key', '=', key).executeTakeFirst();

/** Adds one unless a running count is at `max`, and resolves to whether it did. */
export async function countUp(db, { key, table }, use) {
  const { expiresAt, longestMs, max, now } = use;
  const isOver = hasEnded(`${table}.expiresAt`, longestMs, now);
  const [count, end] = [`${table}.count`, `${table}.expiresAt`].map((name) =>
    sql.ref(name),
  );
  const counted = await db
    .insertInto(table)
    .values({ count: 1, expiresAt, key })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          count: sql`case when ${isOver} then 1 else ${count} + 1 end`,
          expiresAt: sql`case when ${isOver} then ${expiresAt} else ${end} end`,
        })
        .where(sql`(${isOver} or ${count} < ${max})`),
    )
    .returning('count')
    .executeTakeFirst();
  return Boolean(counted);
}

/** A count of none leaves no row. */
export async function countDown(db, { key, table }) {
  await db
    .updateTable(table)
    .set({ count: sql`count - 1` })
    .where('key', '=', key)
    .execute();
  await db
    .deleteFrom(table)
    .where('key', '=', key)
    .where('count', '<=', 0)
    .execute();
}

/** Resolves to whether it found any. */
async function deleteSomeEnded(db, table, now) {
  const ended = db
    .selectFrom(table)
    .select('key')
    .where(hasEnded('expiresAt', LONGEST_WINDOW_MS, now))
    .limit(ROWS_PER_DELETE);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where('key', 'in', ended)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

async function rewrite(trx, empty) {
  for (const statement of [
    sql`create temporary table kept as select * from counters order by key`,
    empty,
    sql`insert into counters select * from kept order by key`,
    sql`drop table kept`,
  ]) {
    await statement.execute(trx);
  }
}

async function rewriteOnPostgres(db) {
  try {
    await db.transaction().execute(async (trx) => {
      // Reports queue behind this lock, so it never waits out a long dump.
      await sql`set local lock_timeout = '200ms'`.execute(trx);
      await sql`lock table counters`.execute(trx);
      await rewrite(trx, sql`truncate counters`);
    });
  } catch (error) {
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
  }
}

async function rewriteOnSqlite(db) {
  await db
    .transaction()
    .execute((trx) => rewrite(trx, sql`delete from counters`));
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/**
 * Drops the counts that have ended, and writes `counters` anew in key order.
 *
 * A device's count is written in the same transaction as its complaint, and the
 * storage remembers that: PostgreSQL in each row's transaction id and old
 * versions, SQLite in its write-ahead log and the order within a page. This
 * leaves none of those. It gives way to a busy database until the next time.
 */
export async function sweepCounters(db, now = Date.now()) {
  for (const table of ['counters', 'plainCounters']) {
    while (await deleteSomeEnded(db, table, now)) await nextTurn();
  }
  await (isPostgres(db) ? rewriteOnPostgres(db) : rewriteOnSqlite(db));
}
