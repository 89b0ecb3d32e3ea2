import { digest } from '../../platform/digest.js';
import { newRefCode } from '../../platform/randomCodes.js';
import { addAuthCodes, deleteAuthCodes } from './authCodeQueries.js';
import { linkedHolders } from './queries.js';

// A permit has one code for its employees, for as long as it has a linked holder.

const LENGTH = 6;
export const LONG_LENGTH = 16;

export const permitsOf = (links) => [
  ...new Set(links.map(({ permitNumber }) => permitNumber)),
];

export const ensureAuthCodes = (trx, links) =>
  addAuthCodes(
    trx,
    permitsOf(links).map((permitNumber) => ({
      code: newRefCode().slice(0, LENGTH),
      permitNumber,
    })),
  );

/** Replaces the codes of these links' permits. */
export async function replaceAuthCodes(trx, links) {
  await deleteAuthCodes(trx, permitsOf(links));
  await ensureAuthCodes(trx, await linkedHolders(trx, permitsOf(links)));
}

/** Too long to guess, and replaced along with the code that it stands for. */
export const longAuthCode = (secret, { code, permitNumber }) =>
  digest(secret, 'long authorization code', permitNumber, code)
    .slice(0, LONG_LENGTH)
    .toUpperCase();
