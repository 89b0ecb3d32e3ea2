import { line } from '../../../rules/fields.js';
import { hashOfToken, newToken } from '../../people/accounts/sessions.js';
import { audit, OPERATOR } from '../../platform/audit.js';
import OperatorError from '../../platform/OperatorError.js';
import { deleteToken, findToken, insertToken } from './queries.js';

// No sign-in token has a dot in it.
const PREFIX = 'service.';
const MAX_NAME_LENGTH = 100;

function readName(typed) {
  const name = line('fields.invalid', MAX_NAME_LENGTH).safeParse(typed).data;
  if (name) return name;
  throw new OperatorError(
    `A token’s name has 1 to ${MAX_NAME_LENGTH} characters.`,
  );
}

export const isServiceToken = (token) => token?.startsWith(PREFIX);

export async function serviceOf(db, token) {
  const found = await findToken(db, hashOfToken(token));
  return found && { ...found, counties: [], isService: true };
}

/** Resolves to the token, of which only a hash is kept. */
export const addToken = (db, typedName, { write = false } = {}) =>
  db.transaction().execute(async (trx) => {
    const name = readName(typedName);
    const token = PREFIX + newToken();
    const inserted = await insertToken(trx, {
      createdAt: new Date().toISOString(),
      mayWrite: Number(write),
      name,
      tokenHash: hashOfToken(token),
    });
    if (!inserted) {
      throw new OperatorError(
        `There is already a token named “${name}”. Remove it first, or choose another name.`,
      );
    }
    await audit(trx, OPERATOR, 'token_added', name, { write });
    return token;
  });

export const removeToken = (db, typedName) =>
  db.transaction().execute(async (trx) => {
    const name = readName(typedName);
    if (!(await deleteToken(trx, name))) {
      throw new OperatorError(`There is no token named “${name}”.`);
    }
    await audit(trx, OPERATOR, 'token_removed', name);
  });
