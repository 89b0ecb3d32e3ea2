// /health lists the reviewers, and every phone asks it.
export async function up(db) {
  await db.schema
    .createIndex('accountsByReviewer')
    .on('accounts')
    .column('reviewer')
    .execute();
}
