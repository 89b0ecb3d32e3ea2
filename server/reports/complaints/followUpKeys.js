import {
  FOLLOW_UP_KEY_LENGTH,
  readCode,
  REF_CODE_LENGTH,
} from '../../../rules/followUp.js';
import { digest } from '../../platform/digest.js';
import { findCase } from '../cases/queries.js';
import { findKeyHash, findKeyHashes } from './queries.js';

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
// Each is tried with every key that a text may hold.
const MAX_QUOTED_REPORTS = 5;
const LOOK_ALIKES = { 0: '[0O]', 1: '[1IL]', V: '[VU]' };
const KEY_SHAPE =
  /(?<![\w-])[A-Z\d]{4}(-?)(?:[A-Z\d]{4}\1){2}[A-Z\d]{4}(?!-?\w)/gi;

// In the groups that the app shows, any letter tells a key from a card's number.
// Run together, it takes a mix that no word or user name has.
const isKey = (text, hyphen) =>
  hyphen ? /[A-Z]/i.test(text) : text.match(/\d+|\D+/g).length > 3;

/** Each run of neighboring words that reads as a code of this length. */
function codesIn(text, length) {
  const words = text.match(/[A-Z\d]+/gi) ?? [];
  return words.flatMap((word, start) => {
    let run = word;
    for (const next of words.slice(start + 1, start + length)) {
      if (run.length < length) run += next;
    }
    return run.length === length ? readCode(run) : [];
  });
}

/** The keys in a text that open a report whose code is in it too. */
async function quotedKeys({ db, secret }, text) {
  const codes = codesIn(text, REF_CODE_LENGTH);
  const quoted = await findKeyHashes(db, codes, MAX_QUOTED_REPORTS);
  return quoted.flatMap(({ followUpKeyHash, refCode }) =>
    codesIn(text, FOLLOW_UP_KEY_LENGTH).filter(
      (key) => hashKey(secret, refCode, key) === followUpKeyHash,
    ),
  );
}

function withoutKey(text, key) {
  const spelled = [...key]
    .map((char) => LOOK_ALIKES[char] ?? char)
    .join('[^A-Z0-9]{0,3}');
  return text.replace(new RegExp(spelled, 'gi'), HIDDEN);
}

/**
 * A reporter may put a key in their own words, where a reviewer would see it. This
 * report's `key`, and one that is quoted with its code, are found however they are
 * spelled. Any other is found by its shape.
 */
export async function withoutKeys(app, text, key) {
  return [key, ...(await quotedKeys(app, text))]
    .filter(Boolean)
    .reduce(withoutKey, text)
    .replace(KEY_SHAPE, (found, hyphen) =>
      isKey(found, hyphen) ? HIDDEN : found,
    );
}
