import { mailboxOf } from '../../platform/emailAddresses.js';

// Someone whom a reviewer or a holder has unlinked by name never again becomes a
// holder of that holder's permits unless a person approves it: not by domain, not
// by another permit, and not under a +tag of the same address.

const entryOf = ({ email, holderId }) => ({
  holderId,
  mailbox: mailboxOf(email),
});

export const distrust = (trx, link) =>
  trx
    .insertInto('distrustedMailboxes')
    .values(entryOf(link))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const isDistrusted = async (db, link) =>
  Boolean(
    await db
      .selectFrom('distrustedMailboxes')
      .select('mailbox')
      .where((where) => where.and(entryOf(link)))
      .executeTakeFirst(),
  );

/** The license file has given a holder another id. */
export async function carryDistrust(trx, from, to) {
  const entries = await trx
    .selectFrom('distrustedMailboxes')
    .select('mailbox')
    .where('holderId', '=', from)
    .execute();
  for (const { mailbox } of entries) {
    await distrust(trx, { email: mailbox, holderId: to });
  }
}

export const forgetDistrust = (trx) =>
  trx.deleteFrom('distrustedMailboxes').execute();
