import { email as emailSchema } from '../../../rules/fields.js';
import { countyName } from '../../directory/geocoding/centers.js';
import { audit, OPERATOR } from '../../platform/audit.js';
import OperatorError from '../../platform/OperatorError.js';
import { takeAccessLock } from './guards.js';
import {
  deleteSecondFactor,
  deleteSessionsOf,
  findAccountOf,
  upsertAccount,
} from './queries.js';
import { endReviewing, startReviewing } from './sessions.js';

/** Runs `change(trx, email, isReviewer)`, and records it as `action`. */
async function changeReviewer(db, typed, action, change, detail) {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`“${typed}” is not an e-mail address.`);
  await db.transaction().execute(async (trx) => {
    await takeAccessLock(trx);
    await change(trx, email, (await findAccountOf(trx, email))?.reviewer);
    await audit(trx, OPERATOR, action, email, detail);
  });
}

function readCounties(typed) {
  const names = typed.split(',').map((name) => name.trim());
  const unknown = names.find((name) => !countyName(name));
  if (unknown !== undefined) {
    throw new OperatorError(`“${unknown}” is not a county of Texas.`);
  }
  return [...new Set(names.map(countyName))].sort();
}

/**
 * Adds a reviewer or sets the role of one, and resolves to that role. `counties`
 * are names with commas between them.
 */
export async function addReviewer(db, typed, options = {}) {
  const role = {
    counties:
      options.counties === undefined ? [] : readCounties(options.counties),
    supervisor: Boolean(options.supervisor),
  };
  if (role.supervisor && role.counties.length > 0) {
    throw new OperatorError(
      'A supervisor sees every county. Leave out --counties.',
    );
  }
  async function add(trx, email, was) {
    const { userId } = await upsertAccount(trx, email, {
      counties: role.counties.join(',') || null,
      reviewer: 1,
      supervisor: Number(role.supervisor),
    });
    if (!was) await startReviewing(trx, userId);
  }
  await changeReviewer(db, typed, 'reviewer_added', add, role);
  return role;
}

/** Takes effect on the account's next request. */
export const removeReviewer = (db, typed) =>
  changeReviewer(db, typed, 'reviewer_removed', async (trx, email, was) => {
    if (!was) throw new OperatorError(`${email} is not a reviewer.`);
    const { userId } = await upsertAccount(trx, email, {
      counties: null,
      reviewer: 0,
      supervisor: 0,
    });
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
  'There is no reviewer, so nobody reads the reports. Add one with: liquor-search reviewer add EMAIL --supervisor';

export const NO_SUPERVISOR =
  'There is no supervisor, so nobody decides holders’ claims or reads the audit record. Add one with: liquor-search reviewer add EMAIL --supervisor';
