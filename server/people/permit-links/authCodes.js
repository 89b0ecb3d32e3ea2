import { digest } from '../../platform/digest.js';
import { newRefCode } from '../../platform/randomCodes.js';
import { findLink, LINKED_HOLDER } from './queries.js';

// A permit has one code for its employees, for as long as it has a linked holder.

const LENGTH = 6;
export const LONG_LENGTH = 16;

export const findAuthCode = (db, permitNumber) =>
  db
    .selectFrom('authCodes')
    .selectAll()
    .where('permitNumber', '=', permitNumber)
    .executeTakeFirst();

export const ensureAuthCode = (trx, permitNumber) =>
  trx
    .insertInto('authCodes')
    .values({ code: newRefCode().slice(0, LENGTH), permitNumber })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export async function replaceAuthCode(trx, permitNumber) {
  await trx
    .deleteFrom('authCodes')
    .where('permitNumber', '=', permitNumber)
    .execute();
  if (await findLink(trx, { ...LINKED_HOLDER, permitNumber })) {
    await ensureAuthCode(trx, permitNumber);
  }
}

/** Too long to guess, and replaced along with the code that it stands for. */
export const longAuthCode = (secret, { code, permitNumber }) =>
  digest(secret, 'long authorization code', permitNumber, code)
    .slice(0, LONG_LENGTH)
    .toUpperCase();

export const noteLongCodeMailed = (trx, permitNumber) =>
  trx
    .updateTable('authCodes')
    .set({ longCodeMailed: 1 })
    .where('permitNumber', '=', permitNumber)
    .execute();
