import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

// A list's index holds the common filters and what decides who sees a report, so
// that a list is counted without reading the table.
const HELD = 'key kind urgency status category outcome county assignee erased';
function forLists(first, { also = [], where = 'erased = 0' } = {}) {
  const columns = new Set([
    ...first,
    ...HELD.split(' '),
    'business_id',
    ...also,
  ]);
  return `cases (${[...columns]}) where ${where}`;
}

const INDEXES = {
  cases_by_age: forLists([]),
  cases_by_status_and_urgency: forLists(['status', 'urgency']),
  cases_by_county_and_status: forLists(['county', 'status', 'urgency'], {
    also: ['late', 'hold', 'unread', 'trial'],
  }),
  // The narrowest, from which all of a kind are counted.
  cases_by_sender: 'cases (anonymous, kind, erased) where erased = 0',
  cases_of_fights: forLists(['category'], {
    also: ['night', 'occurred_at'],
    where: `category = 'fight'`,
  }),
  cases_of_breaches: `cases (business_id, night, kind) where kind = 'breach'`,
  report_events_of_changes: `report_events (id) where type = 'changed'`,
  audit_record_by_time: 'audit_record (at)',
  audit_record_by_actor: 'audit_record (actor, seq)',
  audit_record_by_action: 'audit_record (action, seq)',
};

// PostgreSQL stores repeated entries once, which makes this the quickest to count.
const POSTGRES_INDEXES = {
  cases_counted_by_county:
    'cases (county, assignee, kind, status, urgency) where erased = 0',
};

/** The day of six hours before the incident, by the clock of its county. */
function night(db) {
  const isMountain = sql`lower(county) in ('el paso', 'hudspeth')`;
  if (isPostgres(db)) {
    const zone = sql`case when ${isMountain} then 'America/Denver' else 'America/Chicago' end`;
    return sql`to_char((occurred_at::timestamptz at time zone (${zone})) - interval '6 hours', 'YYYY-MM-DD')`;
  }
  const sunday = (from) =>
    sql`date(substr(occurred_at, 1, 5) || ${from}, 'weekday 0')`;
  const isSummer = sql`(occurred_at between ${sunday('03-08')} and ${sunday('11-01')})`;
  const hours = sql`case when substr(occurred_at, 12, 2) in ('11', '12')
    then ${isSummer} - coalesce(${isMountain}, 0) - 12 else -12 end`;
  return sql`date(occurred_at, (${hours}) || ' hours')`;
}

export async function up(db) {
  const accounts = db.schema.alterTable('accounts');
  await accounts
    .addColumn('supervisor', 'integer', (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
  await accounts.addColumn('counties', 'text').execute();
  await sql`update accounts set supervisor = 1 where reviewer = 1`.execute(db);

  const indexes = { ...INDEXES, ...(isPostgres(db) && POSTGRES_INDEXES) };
  for (const name of Object.keys(indexes)) {
    await db.schema.dropIndex(name).ifExists().execute();
  }
  await db.schema.alterTable('cases').addColumn('night', 'text').execute();
  await sql`update cases set night = ${night(db)} where erased = 0`.execute(db);
  await sql`
    update cases set assignee = lower(assignee)
    where assignee like '%@%' and assignee <> lower(assignee)`.execute(db);
  for (const [name, definition] of Object.entries(indexes)) {
    await sql.raw(`create index ${name} on ${definition}`).execute(db);
  }
}
