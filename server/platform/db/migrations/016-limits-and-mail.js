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
}
