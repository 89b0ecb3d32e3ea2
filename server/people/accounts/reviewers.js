import { email as emailSchema } from '../../../rules/fields.js';
import { audit, OPERATOR } from '../../platform/audit.js';
import OperatorError from '../../platform/OperatorError.js';
import { takeAccessLock } from './guards.js';
import { findAccountOf, upsertAccount } from './queries.js';
import { deleteSecondFactor, deleteSessionsOf } from './signInQueries.js';
import { endReviewing, startReviewing } from './sessions.js';

/** Runs `change(trx, email, isReviewer)`, and records it as `action`. */
async function changeReviewer(db, typed, action, change) {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`“${typed}” is not an e-mail address.`);
  await db.transaction().execute(async (trx) => {
    await takeAccessLock(trx);
    await change(trx, email, (await findAccountOf(trx, email))?.reviewer);
    await audit(trx, OPERATOR, action, email);
  });
}

export const addReviewer = (db, typed) =>
  changeReviewer(db, typed, 'reviewer_added', async (trx, email, was) => {
    const { userId } = await upsertAccount(trx, email, { reviewer: 1 });
    if (!was) await startReviewing(trx, userId);
  });

/** Takes effect on the account's next request. */
export const removeReviewer = (db, typed) =>
  changeReviewer(db, typed, 'reviewer_removed', async (trx, email, was) => {
    if (!was) throw new OperatorError(`${email} is not a reviewer.`);
    const { userId } = await upsertAccount(trx, email, { reviewer: 0 });
    await endReviewing(trx, userId);
  });

/** For a lost phone, which may also hold a sign-in. */
export const resetSecondFactor = (db, typed) =>
  changeReviewer(db, typed, 'second_factor_reset', async (trx, email, was) => {
    if (!was) throw new OperatorError(`${email} is not a reviewer.`);
    const { userId } = await findAccountOf(trx, email);
    await deleteSecondFactor(trx, userId);
    await deleteSessionsOf(trx, userId);
  });

export const NO_REVIEWER =
  'There is no reviewer, so nobody reads the reports. Add one with: liquor-search reviewer add EMAIL';
