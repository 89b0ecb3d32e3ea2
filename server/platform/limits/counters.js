import { createHash } from 'node:crypto';
import { HOUR_MS, texasDay } from '../../../rules/time.js';
import { isRunning } from '../clock.js';
import { Problem } from '../problems.js';
import { countDown, countUp, findCounter } from './queries.js';

// A limit is `{ name, max, window, problem, title? }`: `max` uses for each
// subject within a window, then the 429 whose code is `problem`.
// One whose subjects anyone can make up, and that is never counted along with a
// violation report, is `plain`: its rows may be many, and no sweep rewrites them.

const rowOf = (limit, subject) => ({
  key: createHash('sha256').update(`${limit.name}\n${subject}`).digest('hex'),
  table: limit.plain ? 'plainCounters' : 'counters',
});

// Another node's clock may be in the next window already.
const longestOf = ({ window }, now) => window(window(now)) - now;

/**
 * Counts one use if there is one left, and resolves to whether there was. It is
 * exact across nodes; inside a transaction it is undone with the rest.
 */
export const tryToSpend = (db, limit, subject, now = Date.now()) =>
  countUp(db, rowOf(limit, subject), {
    expiresAt: new Date(limit.window(now)).toISOString(),
    longestMs: longestOf(limit, now),
    max: limit.max,
    now,
  });

/** Counts one use, or throws the limit's 429. */
export async function spend(db, limit, subject, now = Date.now()) {
  if (await tryToSpend(db, limit, subject, now)) return;
  const counter = await findCounter(db, rowOf(limit, subject));
  const waitMs = counter ? Date.parse(counter.expiresAt) - now : 0;
  throw new Problem(limit.problem, {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
    title: limit.title,
  });
}

export async function isUsedUp(db, limit, subject) {
  const counter = await findCounter(db, rowOf(limit, subject));
  return (
    counter?.count >= limit.max &&
    isRunning(counter.expiresAt, longestOf(limit, Date.now()))
  );
}

/** Gives one use back, such as for a guess that turned out right. */
export const refund = (db, limit, subject) =>
  countDown(db, rowOf(limit, subject));

// A window takes the time of a use and gives the time the count ends. It ends
// for everyone at once, so that a stored count does not date anybody's visit.

/** The clock's own hours, or days in UTC. */
export const lasting = (milliseconds) => (now) =>
  (Math.floor(now / milliseconds) + 1) * milliseconds;

export function untilTexasMidnight(now) {
  const today = texasDay(now);
  let hour = Math.floor(now / HOUR_MS) * HOUR_MS;
  while (texasDay(hour) === today) hour += HOUR_MS;
  return hour;
}
