import { randomBytes } from 'node:crypto';

const read = (db) =>
  db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'hmac')
    .executeTakeFirst();

/** The key for HMACs: made on first start, and the same on every node. */
export async function loadSecret(db) {
  if (!(await read(db))) {
    await db
      .insertInto('secrets')
      .values({ name: 'hmac', value: randomBytes(32) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return (await read(db)).value;
}
