import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';

const LOCK_NOT_AVAILABLE = '55P03';
const KEYS = { accounts: 'id', sessions: 'token_hash' };

async function rewrite(trx, name) {
  const [table, key] = [sql.table(name), sql.ref(KEYS[name])];
  const { rows } =
    await sql`select distinct xmin::text from ${table} limit 2`.execute(trx);
  if (rows.length < 2) return;
  for (const statement of [
    // Sign-ins queue behind this lock, so it never waits out a long dump.
    sql`set local lock_timeout = '200ms'`,
    sql`lock table ${table}`,
    sql`update ${table} set ${key} = ${key}`,
    sql`cluster ${table} using ${sql.id(`${name}_pkey`)}`,
  ]) {
    await statement.execute(trx);
  }
}

/**
 * PostgreSQL keeps rows in the order of their writing, each with its transaction's
 * number, which would show who signed in just before a report. After any
 * sign-in, this writes them all anew in the order of their random keys. On SQLite
 * these tables have no other order.
 */
export async function forgetSignInOrder(db) {
  if (!isPostgres(db)) return;
  for (const name of Object.keys(KEYS)) {
    try {
      await db.transaction().execute((trx) => rewrite(trx, name));
    } catch (error) {
      if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    }
  }
}
