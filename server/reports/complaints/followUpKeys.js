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

const HIDDEN = '[follow-up key]';
const LOOK_ALIKES = { 0: '[0O]', 1: '[1IL]', V: '[VU]' };
const KEY_SHAPE =
  /(?<![\w-])[A-Z\d]{4}(-?)(?:[A-Z\d]{4}\1){2}[A-Z\d]{4}(?!-?\w)/gi;

// In the groups that the app shows, any letter tells a key from a card's number.
// Run together, it takes a mix that no word or user name has.
const isKey = (text, hyphen) =>
  hyphen ? /[A-Z]/i.test(text) : text.match(/\d+|\D+/g).length > 3;

/**
 * A reporter may paste a key into their own words, where a reviewer would see it.
 * This report's `key` is found however it is spelled, and another's by its shape.
 */
export function withoutKeys(text, key) {
  const spelled = [...(key ?? '')]
    .map((char) => LOOK_ALIKES[char] ?? char)
    .join('[^A-Z0-9]{0,3}');
  return (key ? text.replace(new RegExp(spelled, 'gi'), HIDDEN) : text).replace(
    KEY_SHAPE,
    (found, hyphen) => (isKey(found, hyphen) ? HIDDEN : found),
  );
}
