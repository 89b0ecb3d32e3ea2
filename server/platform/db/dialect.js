import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

export const bytesType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** Without the views, which a PostgreSQL extension may have put in a new database. */
export const tablesOf = async (db) =>
  (await db.introspection.getTables()).filter(({ isView }) => !isView);

/** The code of PostgreSQL's error for a lock that was not waited for. */
export const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Makes transactions that name the same thing take turns, on every node. On
 * SQLite all transactions do so already.
 */
export async function takeLock(trx, name) {
  if (!isPostgres(trx)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    trx,
  );
}

/** For an insert's values. SQLite would number the rows as they arrive. */
export const inNoOrder = (db) =>
  isPostgres(db) ? {} : { rowid: sql`random()` };
