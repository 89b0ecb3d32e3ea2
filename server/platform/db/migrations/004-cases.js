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

async function carryOver(db, report) {
  const moves = await db
    .selectFrom('auditRecord')
    .select(['actor', 'at', 'detail'])
    .where('subjectId', '=', report.id)
    .where('action', '=', 'status_changed')
    .orderBy('seq')
    .execute();
  const hour = Math.floor(Date.parse(report.receivedAt) / HOUR_MS);
  const key = hour * 2 ** 32 + randomInt(2 ** 32);
  const receivedAt = report.anonymous
    ? new Date(hour * HOUR_MS).toISOString()
    : report.receivedAt;
  const closedAt =
    report.status === 'closed' ? (moves.at(-1)?.at ?? receivedAt) : null;
  // With no `receivedDay`, it is ranked and indexed when the server starts.
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('cases')
    .values({
      ...report,
      closedAt,
      hoursToClose:
        closedAt && (Date.parse(closedAt) - Date.parse(receivedAt)) / HOUR_MS,
      key,
      receivedAt,
      urgency: 2,
      version: moves.length,
    })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return carryOver(db, report);

  for (const [index, { actor, at, detail }] of moves.entries()) {
    const [from, to] = detail.split(' to ');
    await db
      .insertInto('reportEvents')
      .values({
        actor,
        at,
        caseKey: key,
        data: JSON.stringify({ status: { from, to } }),
        id: randomUUID(),
        position: index + 1,
        type: 'changed',
      })
      .execute();
  }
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
  for (const report of rows) await carryOver(db, report);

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
