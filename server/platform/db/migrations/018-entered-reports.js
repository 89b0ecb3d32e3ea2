// How a report came that a reviewer entered. One that was filed in the app has none.
export async function up(db) {
  await db.schema.alterTable('cases').addColumn('channel', 'text').execute();
}
