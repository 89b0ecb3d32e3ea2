export async function up(db) {
  const required = (column) => column.notNull();
  await db.schema
    .createTable('aliases')
    .addColumn('edition', 'integer', required)
    .addColumn('target', 'text', required)
    .addColumn('name', 'text', required)
    .execute();
  await db.schema
    .createIndex('aliasesByTarget')
    .on('aliases')
    .columns(['edition', 'target'])
    .execute();
}
