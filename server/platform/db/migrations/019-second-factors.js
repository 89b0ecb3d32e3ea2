/** Reviewers who are signed in at the upgrade are asked to set one up. */
export async function up(db) {
  await db.schema
    .createTable('secondFactors')
    .addColumn('userId', 'text', (column) =>
      column.primaryKey().references('accounts.id'),
    )
    .addColumn('secret', 'text', (column) => column.notNull())
    .addColumn('lastStep', 'integer')
    .execute();
  await db.schema
    .alterTable('sessions')
    .addColumn('secondFactor', 'integer', (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
}
