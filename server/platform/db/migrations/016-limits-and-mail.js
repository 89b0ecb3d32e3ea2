import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

export async function up(db) {
  await db.schema
    .alterTable('outbox')
    .addColumn('refusedSince', 'text')
    .execute();
  await db.schema
    .createTable('plainCounters')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .modifyEnd(isPostgres(db) ? sql`` : sql`without rowid`)
    .execute();
  await db.schema
    .createIndex('plainCountersByEnd')
    .on('plainCounters')
    .column('expiresAt')
    .execute();
  // A key does not say which limit it counts for. The needless copies end in a day or two.
  await sql`insert into plain_counters select key, count, expires_at from counters order by key`.execute(
    db,
  );
}
