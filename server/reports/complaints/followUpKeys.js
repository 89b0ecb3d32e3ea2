import { digest } from '../../platform/digest.js';
import { findByCodeAndKey } from './queries.js';

// With the code in it, two reports under one key do not show as one person's.
export const hashKey = (secret, refCode, followUpKey) =>
  digest(secret, 'follow-up key', refCode, followUpKey);

/** The id of the complaint that this code and key open, if there is one. */
export async function openedBy({ db, secret }, { followUpKey, refCode }) {
  const hash = hashKey(secret, refCode, followUpKey);
  return (await findByCodeAndKey(db, refCode, hash))?.id;
}
