import { email as emailSchema } from '../../../rules/fields.js';
import { takeAccessLock } from './guards.js';
import { upsertAccount } from './queries.js';
import OperatorError from '../../platform/OperatorError.js';
import { audit, OPERATOR } from '../../platform/audit.js';

function changeReviewer(db, typed, action, change) {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`“${typed}” is not an e-mail address.`);
  return db.transaction().execute(async (trx) => {
    await takeAccessLock(trx);
    await change(trx, email);
    await audit(trx, OPERATOR, action, email);
  });
}

export const addReviewer = async (db, typed) =>
  changeReviewer(db, typed, 'reviewer_added', (trx, email) =>
    upsertAccount(trx, email, { reviewer: 1 }),
  );

/** Takes effect on the account's next request. */
export const removeReviewer = async (db, typed) =>
  changeReviewer(db, typed, 'reviewer_removed', async (trx, email) => {
    const removed = await trx
      .updateTable('accounts')
      .set({ reviewer: 0 })
      .where('email', '=', email)
      .where('reviewer', '=', 1)
      .returning('id')
      .executeTakeFirst();
    if (!removed) throw new OperatorError(`${email} is not a reviewer.`);
  });

/** Sentences for /health. */
export async function reviewerWarnings(db) {
  const anyone = await db
    .selectFrom('accounts')
    .select('id')
    .where('reviewer', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return anyone
    ? []
    : [
        'There is no reviewer, so nobody reads the reports. Add one with: liquor-search reviewer add EMAIL',
      ];
}
