import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const REVIEW_MS = 12 * 60 * 60 * 1000;

const addText = (db, table, name, build) =>
  db.schema.alterTable(table).addColumn(name, 'text', build).execute();

/** Reviewers who are signed in at the upgrade have their 12 hours from then. */
async function limitReviewing(db) {
  await addText(db, 'sessions', 'reviewUntil');
  await db
    .updateTable('sessions')
    .set({ reviewUntil: new Date(Date.now() + REVIEW_MS).toISOString() })
    .where(
      'userId',
      'in',
      db.selectFrom('accounts').select('id').where('reviewer', '=', 1),
    )
    .execute();
}

/** SQLite numbers rows in the order of their arrival, unless told not to. */
async function dropRowNumbers(db, name) {
  const table = sql.table(name);
  const { rows } = await sql`
    select sql as definition from sqlite_schema
    where tbl_name = ${name} and sql is not null
    order by type = 'table' desc`.execute(db);
  const [create, ...indexes] = rows.map(({ definition }) => definition);
  for (const statement of [
    sql`pragma defer_foreign_keys = on`,
    sql`create temporary table kept as select * from ${table}`,
    sql`pragma secure_delete = on`,
    sql`drop table ${table}`,
    sql`pragma secure_delete = fast`,
    sql.raw(`${create} without rowid`),
    sql`insert into ${table} select * from kept order by 1`,
    sql`drop table kept`,
    ...indexes.map((index) => sql.raw(index)),
  ]) {
    await statement.execute(db);
  }
}

async function forgetSignInTimes(db) {
  await db
    .updateTable('accounts')
    .set({ createdAt: sql`substr(created_at, 1, 10) || 'T00:00:00.000Z'` })
    .execute();
  if (isPostgres(db)) return;
  for (const table of ['accounts', 'sessions', 'sign_in_codes']) {
    await dropRowNumbers(db, table);
  }
}

async function extendLinks(db) {
  for (const name of ['provedFor', 'letterAskedAt', 'revokedFor']) {
    await addText(db, 'permitLinks', name);
  }
  await db
    .updateTable('permitLinks')
    .set({ provedFor: sql`holder_id` })
    .execute();
}

export async function up(db) {
  await addText(db, 'accounts', 'language', (column) =>
    column.notNull().defaultTo('en'),
  );
  await limitReviewing(db);
  await forgetSignInTimes(db);
  await extendLinks(db);
}
