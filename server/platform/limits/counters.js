import { createHash } from 'node:crypto';
import { Problem } from '../problems.js';
import { countDown, countUp, findCounter } from './counterQueries.js';

// A limit is `{ name, max, window, problem, title? }`: `max` uses for each
// subject within a window from windows.js, then the 429 whose code is `problem`.

const keyOf = (limit, subject) =>
  createHash('sha256').update(`${limit.name}\n${subject}`).digest('hex');

/**
 * Counts one use if there is one left, and resolves to whether there was. It is
 * exact across nodes; inside a transaction it is undone with the rest.
 */
export const tryToSpend = (db, limit, subject, now = Date.now()) =>
  countUp(db, {
    expiresAt: new Date(limit.window(now)).toISOString(),
    key: keyOf(limit, subject),
    max: limit.max,
    now: new Date(now).toISOString(),
  });

/** Counts one use, or throws the limit's 429. */
export async function spend(db, limit, subject, now = Date.now()) {
  if (await tryToSpend(db, limit, subject, now)) return;
  const counter = await findCounter(db, keyOf(limit, subject));
  const waitMs = counter ? Date.parse(counter.expiresAt) - now : 0;
  throw new Problem(limit.problem, {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
    title: limit.title,
  });
}

export async function isUsedUp(db, limit, subject) {
  const counter = await findCounter(db, keyOf(limit, subject));
  return (
    counter?.count >= limit.max && Date.parse(counter.expiresAt) > Date.now()
  );
}

/** Gives one use back, such as for a guess that turned out right. */
export const refund = (db, limit, subject) =>
  countDown(db, keyOf(limit, subject));
