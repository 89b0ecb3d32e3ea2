import { sql } from 'kysely';

/** The unexpired sign-in codes of one address, oldest first. */
export const liveCodes = (db, emailHash) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', new Date().toISOString())
    .orderBy('expiresAt')
    .execute();

export const insertCode = (db, code) =>
  db.insertInto('signInCodes').values(code).execute();

export const useOneTry = (db, emailHash) =>
  db
    .updateTable('signInCodes')
    .set({ triesLeft: sql`tries_left - 1` })
    .where('emailHash', '=', emailHash)
    .where('triesLeft', '>', 0)
    .execute();

export const deleteCode = (db, id) =>
  db.deleteFrom('signInCodes').where('id', '=', id).execute();

export const deleteCodesOf = (db, emailHash) =>
  db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();

export const deleteExpiredCodes = (db) =>
  db
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', new Date().toISOString())
    .execute();
