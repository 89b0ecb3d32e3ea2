import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { hasEnded } from '../../platform/clock.js';
import { domainOf } from '../../platform/emailAddresses.js';

export const toAccount = (row) =>
  row && {
    counties: row.counties?.split(',') ?? [],
    createdAt: row.createdAt,
    displayName: row.displayName,
    email: row.email,
    language: row.language,
    reviewer: Boolean(row.reviewer),
    supervisor: Boolean(row.supervisor),
    userId: row.id,
  };

/** A closed account gives up its e-mail address. */
const openAccounts = (db) =>
  db.selectFrom('accounts').where('email', 'is not', null);

const findBy = (column) => async (db, value) =>
  toAccount(
    await openAccounts(db)
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst(),
  );

export const findAccount = findBy('id');
export const findAccountOf = findBy('email');

export const listReviewers = async (db) =>
  (await openAccounts(db).selectAll().where('reviewer', '=', 1).execute())
    .map(toAccount)
    .sort((one, other) => one.email.localeCompare(other.email));

/** Finds or makes the account of `email`, and sets `columns` on it. */
export const upsertAccount = async (db, email, columns) =>
  toAccount(
    await db
      .insertInto('accounts')
      .values({
        // Only the day: a first sign-in's time could be laid beside a report's.
        createdAt: `${new Date().toISOString().slice(0, 10)}T00:00:00.000Z`,
        displayName: '',
        email,
        id: randomUUID(),
        ...columns,
      })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet({ email, ...columns }),
      )
      .returningAll()
      .executeTakeFirst(),
  );

export const updateAccount = (db, userId, columns) =>
  db.updateTable('accounts').set(columns).where('id', '=', userId).execute();

/**
 * Closes the sample's reviewer and every account at these domains, and resolves
 * to their number. Signing in with such an address again makes a new account.
 */
export async function closeDemoAccounts(trx, domains) {
  const closed = (await openAccounts(trx).selectAll().execute()).filter(
    ({ demo, email }) => demo || domains.includes(domainOf(email)),
  );
  for (const { id } of closed) {
    await updateAccount(trx, id, {
      demo: 0,
      email: null,
      reviewer: 0,
      supervisor: 0,
    });
  }
  return closed.length;
}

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
