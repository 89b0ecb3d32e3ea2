import { sql } from 'kysely';

const required = (column) => column.notNull();
const primary = (column) => column.primaryKey().notNull();

const INDEXES = [
  sql`cases_by_age on cases (received_at, key)`,
  sql`cases_by_business on cases (business_id, occurred_at)`,
  sql`cases_to_describe on cases (key) where received_day is null`,
  sql`cases_to_announce on cases (key) where to_announce = 1`,
  sql`cases_to_feed on cases (key) where to_feed = 1`,
  sql`cases_in_feed on cases (feed_position)`,
];

export async function up(db) {
  for (const index of INDEXES) await sql`create index ${index}`.execute(db);

  await db.schema
    .createTable('serviceTokens')
    .addColumn('name', 'text', primary)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('mayWrite', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('reviewerNotices')
    .addColumn('name', 'text', primary)
    .addColumn('lastDueAt', 'text', required)
    .execute();
  const lastDueAt = new Date().toISOString();
  await db
    .insertInto('reviewerNotices')
    .values(['urgent', 'digest'].map((name) => ({ lastDueAt, name })))
    .execute();
}
