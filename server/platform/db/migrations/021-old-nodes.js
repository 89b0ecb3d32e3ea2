// A node of 0.2.0 does not notice an upgrade. If it is left running, it can no
// longer store anything in plain text, or take mail that it cannot decrypt.
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

// Whatever else 0.2.0 stores of people is in one transaction with one of these.
const COLUMNS = [
  ['accounts', 'display_name'],
  ['audit_record', 'actor'],
  ['auth_codes', 'code'],
  ['breach_reports', 'description'],
  ['complaints', 'description'],
  ['outbox', 'recipient'],
  ['report_events', 'data'],
];

const REFUSAL = sql.lit(
  'The database was upgraded, and takes only encrypted values. Stop this node, and install the new release.',
);

function triggerOf(db, table, column, event) {
  const name = sql.id(`${table}_encrypted_on_${event}`);
  const when = sql.raw(event === 'update' ? `update of ${column}` : event);
  const head = sql`create trigger ${name} before ${when} on ${sql.table(table)} for each row`;
  const start = sql`substr(new.${sql.id(column)}, 1, 4)`;
  return isPostgres(db)
    ? sql`${head} when (${start} <> chr(1) || 'aes') execute function refuse_plain_value()`
    : sql`${head} when ${start} <> char(1) || 'aes' begin select raise(abort, ${REFUSAL}); end`;
}

export async function up(db) {
  if (isPostgres(db)) {
    await sql`
      create function refuse_plain_value() returns trigger language plpgsql
      as $$ begin raise exception ${REFUSAL}; end $$`.execute(db);
  }
  for (const [table, column] of COLUMNS) {
    for (const event of ['insert', 'update']) {
      await triggerOf(db, table, column, event).execute(db);
    }
  }
  // Its mail job needs the old name.
  await db.schema
    .alterTable('outbox')
    .renameColumn('heldUntil', 'holdEndsAt')
    .execute();
}
