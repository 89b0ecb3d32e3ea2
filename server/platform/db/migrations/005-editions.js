// `uploads` joins `editions`, and public cases get stored ids.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';

const required = (column) => column.notNull();

const STATES = {
  discarded: 'obsolete',
  published: 'current',
  writing: 'obsolete',
};

async function insertAll(db, table, rows) {
  for (let at = 0; at < rows.length; at += 1000) {
    await db
      .insertInto(table)
      .values(rows.slice(at, at + 1000))
      .execute();
  }
}

/** Each case as the last upload that had it gave it, under the id it showed. */
async function shownCases(db, uploads) {
  if (uploads.length === 0) return [];
  const rows = await db
    .selectFrom('violations')
    .selectAll()
    .where(
      'upload',
      'in',
      uploads.map(({ id }) => id),
    )
    .orderBy('upload')
    .execute();
  const keyOf = ({ category, date, permitNumber }) =>
    [permitNumber, date, category.toLowerCase()].join('\n');
  const latest = new Map(rows.map((row) => [keyOf(row), row.upload]));
  const byId = new Map();
  for (const { upload, ...row } of rows) {
    if (upload !== latest.get(keyOf(row))) continue;
    const hash = createHash('sha256').update(`${keyOf(row)}\n${row.outcome}`);
    const id = hash.digest('hex').slice(0, 16);
    byId.set(id, { ...row, edition: uploads.at(-1).id, id });
  }
  return [...byId.values()];
}

async function remakeViolations(db, uploads) {
  const cases = await shownCases(db, uploads);
  await db.schema.dropTable('violations').execute();
  await db.schema
    .createTable('violations')
    .addColumn('edition', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('permitNumber', 'text', required)
    .addColumn('caseKey', 'text')
    .addColumn('date', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('outcome', 'text', required)
    .addPrimaryKeyConstraint('violationsKey', ['edition', 'id'])
    .execute();
  await db.schema
    .createIndex('violationsByPermit')
    .on('violations')
    .columns(['permitNumber', 'edition'])
    .execute();
  await insertAll(db, 'violations', cases);
  await db.schema
    .createTable('withdrawnViolations')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .execute();
}

async function remakeEditions(db, uploads) {
  const editions = await db.selectFrom('editions').selectAll().execute();
  await db.schema.dropTable('editions').execute();
  await db.schema.dropTable('uploads').execute();
  await db.schema
    .createTable('editions')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('touchedAt', 'text', required)
    .addColumn('asOf', 'text')
    .addColumn('sample', 'integer')
    .addColumn('businesses', 'integer')
    .addColumn('permits', 'integer')
    .addColumn('exactPins', 'integer')
    .addColumn('fileColumns', 'text')
    .addColumn('filledColumns', 'text')
    .addPrimaryKeyConstraint('editionsKey', ['kind', 'id'])
    .execute();
  await db.schema
    .createIndex('editionsByState')
    .on('editions')
    .columns(['kind', 'state'])
    .execute();
  await insertAll(
    db,
    'editions',
    editions.map((one) => ({
      ...one,
      kind: 'businesses',
      touchedAt: one.asOf ?? '',
    })),
  );
  await insertAll(
    db,
    'editions',
    uploads.map((one) => ({ ...one, state: STATES[one.state] ?? one.state })),
  );
}

export async function up(db) {
  const uploads = await db
    .selectFrom('uploads')
    .selectAll()
    .orderBy('id')
    .execute();
  const ofCases = uploads.filter(
    ({ kind, state }) => kind === 'violations' && state === 'published',
  );
  await remakeViolations(db, ofCases);
  await remakeEditions(db, [
    ...uploads.filter(({ kind }) => kind === 'streets'),
    ...ofCases.slice(-1),
  ]);
  await db.schema
    .alterTable('streets')
    .renameColumn('upload', 'edition')
    .execute();
  await db.schema
    .createIndex('permitKeysByHolder')
    .on('permitKeys')
    .columns(['edition', 'holderId'])
    .execute();
  // A city's key no longer begins with its "The".
  await sql`update streets set city = substr(city, 4) where city like 'THE%'`.execute(
    db,
  );
}
