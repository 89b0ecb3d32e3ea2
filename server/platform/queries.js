export const hasRealData = async (db) =>
  Boolean(
    await db
      .selectFrom('editions')
      .select('id')
      .where('state', '=', 'current')
      .where('sample', '=', 0)
      .executeTakeFirst(),
  );

export const findSecret = async (db, name) =>
  (
    await db
      .selectFrom('secrets')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst()
  )?.value;

/** Keeps one that is there already. */
export const insertSecret = (db, name, value) =>
  db
    .insertInto('secrets')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
