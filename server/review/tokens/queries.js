/** Resolves to nothing if the name is taken. */
export const insertToken = (trx, token) =>
  trx
    .insertInto('serviceTokens')
    .values(token)
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirst();

export const deleteToken = (trx, name) =>
  trx
    .deleteFrom('serviceTokens')
    .where('name', '=', name)
    .returning('name')
    .executeTakeFirst();

const tokens = (db) =>
  db.selectFrom('serviceTokens').select(['name', 'mayWrite', 'createdAt']);

export const listTokens = (db) => tokens(db).orderBy('name').execute();

export const findToken = (db, tokenHash) =>
  tokens(db).where('tokenHash', '=', tokenHash).executeTakeFirst();
