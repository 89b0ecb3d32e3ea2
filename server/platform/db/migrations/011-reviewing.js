import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const required = (column) => column.notNull();
const primary = (column) => column.primaryKey().notNull();

// Each of these gives one filter's reports in order, and holds the columns of the
// common other filters, so that a list is counted without reading the table.
const FACETS = ['kind', 'urgency', 'status', 'category', 'outcome'];
function forLists(name, first, { also = [], where = 'erased = 0' } = {}) {
  const columns = new Set([...first, 'key', ...FACETS, ...also, 'erased']);
  return `cases_${name} on cases (${[...columns]}) where ${where}`;
}

const INDEXES = [
  forLists('by_age', []),
  forLists('by_status', ['status'], { also: ['unread', 'late', 'assignee'] }),
  forLists('by_status_and_urgency', ['status', 'urgency'], {
    also: ['assignee'],
  }),
  ...['urgency', 'category', 'outcome'].map((name) =>
    forLists(`by_${name}`, [name]),
  ),
  ...['county', 'assignee'].map((name) =>
    forLists(`by_${name}`, [`lower(${name})`], { also: [name] }),
  ),
  ...['late', 'hold', 'unread', 'trial'].map((name) =>
    forLists(name, [name], { where: `${name} = 1` }),
  ),
  'cases_by_number on cases (lower(case_number))',
  'cases_by_business on cases (business_id, occurred_at)',
  'cases_to_describe on cases (key) where received_day is null',
  'cases_to_announce on cases (key) where to_announce = 1',
  'cases_to_feed on cases (key) where to_feed = 1',
  'cases_in_feed on cases (feed_position)',
];

// PostgreSQL stores repeated entries once, which makes this the quickest to count.
const COUNTING = `cases_counted on cases (${FACETS}, late, hold, unread, trial) where erased = 0`;

export async function up(db) {
  for (const index of isPostgres(db) ? [...INDEXES, COUNTING] : INDEXES)
    await sql`create index ${sql.raw(index)}`.execute(db);

  await db.schema
    .createTable('feedEnd')
    .addColumn('position', 'bigint', required)
    .execute();
  await db.insertInto('feedEnd').values({ position: 0 }).execute();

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
