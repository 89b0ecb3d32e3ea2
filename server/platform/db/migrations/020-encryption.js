import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const required = (column) => column.notNull();
const primary = (column) => column.primaryKey().notNull();
const zero = (column) => column.notNull().defaultTo(0);

export async function up(db) {
  await db.schema
    .createTable('encryptionKey')
    .addColumn('id', 'text', primary)
    .addColumn('saved', 'integer', required)
    .execute();
  await db.schema
    .createTable('encryptionBacklog')
    .addColumn('name', 'text', primary)
    .addColumn('batches', 'integer', required)
    .addColumn('batchesDone', 'integer', zero)
    .addColumn('lastKey', 'text')
    .addColumn('finished', 'integer', zero)
    .execute();

  // A restore moves the start of the feed.
  await db.schema
    .alterTable('feedEnd')
    .addColumn('start', 'bigint', zero)
    .execute();

  // An encrypted position is text, which SQLite keeps in a column of any type.
  if (isPostgres(db)) {
    await sql`alter table complaints alter lat type text, alter lon type text`.execute(
      db,
    );
  }
}
