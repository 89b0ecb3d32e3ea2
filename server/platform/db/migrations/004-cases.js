import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const required = (column) => column.notNull();
const primary = (column) => column.primaryKey();
const zero = (column) => column.notNull().defaultTo(0);
const one = (column) => column.notNull().defaultTo(1);

async function createCases(db) {
  await db.schema
    .createTable('cases')
    .addColumn('key', isPostgres(db) ? 'bigint' : 'integer', primary)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('urgency', 'integer', required)
    .addColumn('category', 'text', required)
    .addColumn('county', 'text')
    .addColumn('outcome', 'text')
    .addColumn('assignee', 'text')
    .addColumn('late', 'integer', zero)
    .addColumn('hold', 'integer', zero)
    .addColumn('unread', 'integer', zero)
    .addColumn('erased', 'integer', zero)
    .addColumn('trial', 'integer', required)
    .addColumn('receivedAt', 'text', required)
    .addColumn('receivedDay', 'text')
    .addColumn('hoursToClose', 'double precision')
    .addColumn('closedAt', 'text')
    .addColumn('occurredAt', 'text')
    .addColumn('id', 'text', required)
    .addColumn('refCode', 'text', required)
    .addColumn('anonymous', 'integer', required)
    .addColumn('businessId', 'text')
    .addColumn('caseNumber', 'text')
    .addColumn('duplicateOf', 'text')
    .addColumn('priorityRule', 'text')
    .addColumn('priorityWords', 'text')
    .addColumn('version', 'integer', zero)
    .addColumn('toAnnounce', 'integer', zero)
    .addColumn('toFeed', 'integer', one)
    .addColumn('feedPosition', 'bigint')
    .addUniqueConstraint('oneCasePerReport', ['id', 'kind'])
    .addUniqueConstraint('oneCasePerCode', ['refCode', 'kind'])
    .execute();

  const words = isPostgres(db)
    ? [
        sql`create table case_words (rowid bigint primary key, words tsvector not null)`,
        sql`create index case_words_by_word on case_words using gin (words) with (fastupdate = off)`,
        // Else a rare word is taken for a common one, and sought row by row.
        sql`alter table case_words alter words set statistics 1000`,
      ]
    : [
        sql`create virtual table case_words using fts5 (words, detail = none, columnsize = 0)`,
      ];
  for (const statement of words) await statement.execute(db);
}

// With no row ids, SQLite keeps no order between the events of two reports.
const createEvents = (db) =>
  db.schema
    .createTable('reportEvents')
    .addColumn('caseKey', 'bigint', (column) =>
      column.notNull().references('cases.key'),
    )
    .addColumn('position', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('actor', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('fingerprint', 'text')
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('reportEventsKey', ['caseKey', 'position'])
    .modifyEnd(isPostgres(db) ? sql`` : sql`without rowid`)
    .execute();

const HOUR_MS = 3_600_000;

function newKey({ anonymous }, moment, taken) {
  const place = anonymous
    ? randomInt(2 ** 31)
    : 2 ** 31 + (moment % HOUR_MS) * 512;
  let key = Math.floor(moment / HOUR_MS) * 2 ** 32 + place;
  while (taken.has(key)) key += 1;
  taken.add(key);
  return key;
}

// With no `receivedDay`, a case is ranked and indexed when the server starts.
function caseOf(report, moves, takenKeys) {
  const exact = Date.parse(report.receivedAt);
  const moment = report.anonymous ? exact - (exact % HOUR_MS) : exact;
  const receivedAt = new Date(moment).toISOString();
  const closedAt =
    report.status === 'closed' ? (moves.at(-1)?.at ?? receivedAt) : null;
  return {
    ...report,
    closedAt,
    hoursToClose: closedAt && (Date.parse(closedAt) - moment) / HOUR_MS,
    key: newKey(report, moment, takenKeys),
    receivedAt,
    urgency: 2,
    version: moves.length,
  };
}

function eventOf({ key }, { actor, at, detail }, index) {
  const [from, to] = detail.split(' to ');
  return {
    actor,
    at,
    caseKey: key,
    data: JSON.stringify({ status: { from, to } }),
    id: randomUUID(),
    position: index + 1,
    type: 'changed',
  };
}

async function carryOver(db, reports, takenKeys) {
  const moves = await db
    .selectFrom('auditRecord')
    .selectAll()
    .where(
      'subjectId',
      'in',
      reports.map(({ id }) => id),
    )
    .where('action', '=', 'status_changed')
    .orderBy('seq')
    .execute();
  const movesOf = ({ id }) => moves.filter(({ subjectId }) => subjectId === id);
  const cases = reports.map((one) => caseOf(one, movesOf(one), takenKeys));
  const events = cases.flatMap((one) =>
    movesOf(one).map((move, index) => eventOf(one, move, index)),
  );
  await db.insertInto('cases').values(cases).execute();
  if (events.length > 0)
    await db.insertInto('reportEvents').values(events).execute();
}

export async function up(db) {
  await createCases(db);
  await createEvents(db);

  const { rows } = await sql`
    select 'complaint' as kind, id, ref_code, status, trial, category, anonymous,
      created_at as received_at from complaints
    union all
    select 'breach', id, ref_code, status, trial, 'breach_of_peace', 0,
      submitted_at from breach_reports
    order by id`.execute(db);
  const takenKeys = new Set();
  for (let first = 0; first < rows.length; first += 200) {
    await carryOver(db, rows.slice(first, first + 200), takenKeys);
  }

  // Details are JSON from here on. Those written as prose stay, as strings.
  await db
    .updateTable('auditRecord')
    .set({
      detail: isPostgres(db)
        ? sql`to_json(detail)::text`
        : sql`json_quote(detail)`,
    })
    .where('detail', 'is not', null)
    .execute();
}
