import { MINUTE_MS } from '../../rules/time.js';

// A clock can run ahead for a while and be put right. So a stored time that lies
// further ahead than it could have been set counts as long past.

/** How far the clocks of two nodes may differ. */
const SKEW_MS = MINUTE_MS;

const iso = (moment) => new Date(moment).toISOString();
const momentOf = (time) => (typeof time === 'string' ? Date.parse(time) : time);

/** Whether `until`, which is never set more than `longestMs` ahead, is still to come. */
export function isRunning(until, longestMs, now = Date.now()) {
  const left = momentOf(until) - now;
  return left > 0 && left <= longestMs + SKEW_MS;
}

/** Whether `time` lies within the last `withinMs`. */
export const isRecent = (time, withinMs, now = Date.now()) =>
  isRunning(momentOf(time) + withinMs, withinMs, now);

/** The opposite of `isRunning`, for a query's `where`. */
export const hasEnded =
  (column, longestMs, now = Date.now()) =>
  (where) =>
    where.or([
      where(column, '<=', iso(now)),
      where(column, '>', iso(now + longestMs + SKEW_MS)),
    ]);
