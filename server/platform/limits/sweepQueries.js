import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

const LOCK_NOT_AVAILABLE = '55P03';

async function rewrite(trx, now, empty) {
  const time = sql.lit(new Date(now).toISOString());
  for (const statement of [
    sql`create temporary table kept as select * from counters where expires_at > ${time} order by key`,
    empty,
    sql`insert into counters select * from kept order by key`,
    sql`drop table kept`,
  ]) {
    await statement.execute(trx);
  }
}

async function sweepPostgres(db, now) {
  try {
    await db.transaction().execute(async (trx) => {
      // Reports queue behind this lock, so it never waits out a long dump.
      await sql`set local lock_timeout = '200ms'`.execute(trx);
      await sql`lock table counters`.execute(trx);
      await rewrite(trx, now, sql`truncate counters`);
    });
  } catch (error) {
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
  }
}

async function sweepSqlite(db, now) {
  await db.transaction().execute(async (trx) => {
    await rewrite(trx, now, sql`delete from counters`);
  });
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/**
 * Drops the counts that have ended, and writes the rest anew in key order.
 *
 * A device's count is written in the same transaction as its complaint, and the
 * storage remembers that: PostgreSQL in each row's transaction id and old
 * versions, SQLite in its write-ahead log and the order within a page. This
 * leaves none of those. It gives way to a busy database until the next time.
 */
export const sweepCounters = (db, now = Date.now()) =>
  isPostgres(db) ? sweepPostgres(db, now) : sweepSqlite(db, now);
