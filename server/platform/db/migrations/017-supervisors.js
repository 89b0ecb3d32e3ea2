import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

// A list's index holds what decides who sees a report, as well as the common
// filters, so that a list is counted without reading the table.
const HELD = 'key kind urgency status category outcome county assignee erased';
const forLists = (first, { also = [], where = 'erased = 0' } = {}) =>
  `cases (${[...new Set([...first, ...HELD.split(' '), ...also])]}) where ${where}`;
const forFlag = (name) => forLists([name], { where: `${name} = 1` });

const INDEXES = {
  cases_by_age: forLists([]),
  cases_by_status: forLists(['status'], {
    also: ['unread', 'late', 'business_id'],
  }),
  cases_by_status_and_urgency: forLists(['status', 'urgency'], {
    also: ['business_id'],
  }),
  cases_by_urgency: forLists(['urgency']),
  cases_by_category: forLists(['category']),
  cases_by_outcome: forLists(['outcome']),
  cases_by_county: forLists(['county']),
  cases_by_county_and_status: forLists(['county', 'status', 'urgency'], {
    also: ['unread', 'late', 'business_id'],
  }),
  cases_by_assignee: forLists(['lower(assignee)']),
  cases_late: forFlag('late'),
  cases_hold: forFlag('hold'),
  cases_unread: forFlag('unread'),
  cases_trial: forFlag('trial'),
  cases_by_business: `cases (business_id, occurred_at, night, trial, ${HELD.split(' ')})`,
  // The narrowest, from which all of a kind are counted.
  cases_by_sender: 'cases (anonymous, kind, erased) where erased = 0',
  cases_of_fights: forLists(['category'], {
    also: ['business_id', 'night', 'occurred_at'],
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
  return sql`date(occurred_at, (${isSummer} - coalesce(${isMountain}, 0) - 12) || ' hours')`;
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
  await sql`
    update cases set
      night = ${night(db)},
      assignee = case when assignee like '%@%' then lower(assignee) else assignee end
    where erased = 0`.execute(db);
  for (const [name, definition] of Object.entries(indexes)) {
    await sql.raw(`create index ${name} on ${definition}`).execute(db);
  }
}
