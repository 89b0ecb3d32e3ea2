import { randomBytes } from 'node:crypto';
import { findSecret, insertSecret } from '../queries.js';

export const hasSecret = async (db) => Boolean(await findSecret(db, 'hmac'));

/** The key for HMACs: made on first start, and the same on every node. */
export async function loadSecret(db) {
  if (!(await hasSecret(db))) await insertSecret(db, 'hmac', randomBytes(32));
  return findSecret(db, 'hmac');
}
