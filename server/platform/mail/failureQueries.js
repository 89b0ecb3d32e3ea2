export const noteFailure = (db, reason) =>
  db
    .insertInto('lastMailFailure')
    .values({ id: 1, reason })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ reason }))
    .execute();

export const lastFailure = (db) =>
  db.selectFrom('lastMailFailure').select('reason').executeTakeFirst();

export async function noteSuccess(db) {
  if (await lastFailure(db)) await db.deleteFrom('lastMailFailure').execute();
}
