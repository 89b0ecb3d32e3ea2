import { NOT_IN_FILE } from '../../../rules/permitClasses.js';
import { PERMIT_STATUSES } from '../../../rules/businesses.js';
import { wordsOf } from '../geocoding/capitalWords.js';

const STATUSES = new Map([
  ['active', 'active'],
  ['expired', 'expired'],
  ['expired original required', 'expired'],
  ['suspended', 'suspended'],
  ['temporarily surrendered', 'suspended'],
  ['surrendered', 'cancelled'],
  ['cancelled', 'cancelled'],
  ['canceled', 'cancelled'],
]);

/** Our status for the regulator's words, or null if they are new to us. */
export const readStatus = (words) =>
  STATUSES.get(
    wordsOf(words).join(' ').toLowerCase().replace(' renewal pending', ''),
  ) ?? null;

/** For words that are new to us. */
export const guessStatus = (words) =>
  /^active\b/i.test(words) ? 'active' : 'expired';

/** Sorts permits with the best status first. */
export const byStatus = (a, b) =>
  PERMIT_STATUSES.indexOf(a.status) - PERMIT_STATUSES.indexOf(b.status);

/** What a permit becomes when it is no longer in the file. */
export const asDeparted = (permit) => ({
  ...permit,
  status: permit.status === 'cancelled' ? 'cancelled' : 'expired',
  statusText: NOT_IN_FILE,
});
