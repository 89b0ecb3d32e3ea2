import { openAccounts } from './queries.js';

export const insertSession = (db, session) =>
  db.insertInto('sessions').values(session).execute();

/** The session with its account's columns, if it was used since that day. */
export const findSession = (db, tokenHash, sinceDay) =>
  openAccounts(db)
    .innerJoin('sessions', 'sessions.userId', 'accounts.id')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedDay', '>=', sinceDay)
    .executeTakeFirst();

export const updateSessions = (db, which, columns) =>
  db
    .updateTable('sessions')
    .set(columns)
    .where((where) => where.and(which))
    .execute();

export const deleteSession = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionsBefore = (db, day) =>
  db.deleteFrom('sessions').where('lastUsedDay', '<', day).execute();
