import { randomUUID } from 'node:crypto';

export const toAccount = (row) =>
  row && {
    createdAt: row.createdAt,
    displayName: row.displayName,
    email: row.email,
    reviewer: Boolean(row.reviewer),
    userId: row.id,
  };

/** A closed account gives up its e-mail address. */
export const openAccounts = (db) =>
  db.selectFrom('accounts').where('email', 'is not', null);

export const findAccount = async (db, userId) =>
  toAccount(
    await openAccounts(db)
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirst(),
  );

/** Finds or makes the account of `email`, and sets `columns` on it. */
export const upsertAccount = async (db, email, columns) =>
  toAccount(
    await db
      .insertInto('accounts')
      .values({
        createdAt: new Date().toISOString(),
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

export const renameAccount = (db, userId, displayName) =>
  db
    .updateTable('accounts')
    .set({ displayName })
    .where('id', '=', userId)
    .execute();
