import { digest } from '../../platform/digest.js';
import { findCase } from '../cases/queries.js';
import { findKeyHash } from './queries.js';

// With the code in it, two reports under one key do not show as one person's.
export const hashKey = (secret, refCode, followUpKey) =>
  digest(secret, 'follow-up key', refCode, followUpKey);

/**
 * The case that this code and key open, if there is one. Where a purge left no
 * key to compare with, it gives no more than the code alone does.
 */
export async function openedBy({ db, secret }, { followUpKey, refCode }) {
  const record = await findCase(db, 'complaint', { refCode });
  const hash = await findKeyHash(db, refCode);
  if (hash === hashKey(secret, refCode, followUpKey)) return record;
  return record?.erased && !hash ? { ...record, outcome: null } : undefined;
}
