export async function up(db) {
  await db.schema
    .alterTable('complaints')
    .addColumn('sendMail', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();

  await db.schema
    .createTable('erasedComplaints')
    .addColumn('refCode', 'text', (column) => column.primaryKey().notNull())
    .addColumn('followUpKeyHash', 'text', (column) => column.notNull())
    .execute();
}
