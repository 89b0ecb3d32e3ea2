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

export async function up(db) {
  await addText(db, 'accounts', 'language', (column) =>
    column.notNull().defaultTo('en'),
  );
  await limitReviewing(db);
}
