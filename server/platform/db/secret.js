import { randomBytes } from 'node:crypto';
import { findSecret, insertSecret } from '../queries.js';

/** The key for HMACs: made on first start, and the same on every node. */
export async function loadSecret(db) {
  if (!(await findSecret(db, 'hmac'))) {
    await insertSecret(db, 'hmac', randomBytes(32));
  }
  return findSecret(db, 'hmac');
}
