import { sql } from 'kysely';
import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { hasEnded } from '../../platform/clock.js';
import { openAccounts } from './queries.js';

// Sign-in codes

const hasExpired = (where) =>
  hasEnded('expiresAt', SIGN_IN_CODE_MINUTES * MINUTE_MS)(where);

/** The unexpired sign-in codes of one address, oldest first. */
export const liveCodes = (db, emailHash) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where((where) => where.not(hasExpired(where)))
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
  db.deleteFrom('signInCodes').where(hasExpired).execute();

// Sessions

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

export const deleteSessionsOf = (db, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();

export async function deleteAllSignIns(trx) {
  await trx.deleteFrom('signInCodes').execute();
  await trx.deleteFrom('sessions').execute();
}

// Second factors. One is confirmed once it has the `lastStep` of a right code.

export const findSecondFactor = (db, userId) =>
  db
    .selectFrom('secondFactors')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();

export const insertSecondFactor = (db, factor) =>
  db.insertInto('secondFactors').values(factor).execute();

export const updateSecondFactor = (db, userId, columns) =>
  db
    .updateTable('secondFactors')
    .set(columns)
    .where('userId', '=', userId)
    .execute();

export const deleteSecondFactor = (db, userId) =>
  db.deleteFrom('secondFactors').where('userId', '=', userId).execute();
