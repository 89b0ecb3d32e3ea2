import { randomUUID } from 'node:crypto';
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
export const openAccounts = (db) =>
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
