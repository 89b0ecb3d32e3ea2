import { createHash, randomBytes } from 'node:crypto';
import { REVIEW_HOURS } from '../../../rules/accounts.js';
import { DAY_MS, HOUR_MS, texasDay } from '../../../rules/time.js';
import { isRunning } from '../../platform/clock.js';
import * as queries from './queries.js';

// Only the day of a token's last use is kept. Its time could be laid beside the
// time of an anonymous complaint. A reviewer's token alone has a time: the end
// of the hours in which it opens /admin.
const DISUSE_DAYS = 90;
const oldestLiveDay = () => texasDay(Date.now() - DISUSE_DAYS * DAY_MS);
const today = () => texasDay(Date.now());
const endOfReviewing = () =>
  new Date(Date.now() + REVIEW_HOURS * HOUR_MS).toISOString();

export const hashOfToken = (token) =>
  createHash('sha256').update(token).digest('hex');

export const newToken = () => randomBytes(32).toString('base64url');

/** Resolves to the new token. */
export async function startSession(db, { reviewer, userId }) {
  const token = newToken();
  await queries.insertSession(db, {
    lastUsedDay: today(),
    reviewUntil: reviewer ? endOfReviewing() : null,
    tokenHash: hashOfToken(token),
    userId,
  });
  return token;
}

/**
 * `{ account, hasSecondFactor, mayReview }`, or undefined. Using a token keeps it
 * alive. The sample's reviewer needs no second factor.
 */
export async function resumeSession(db, token) {
  const tokenHash = hashOfToken(token);
  const row = await queries.findSession(db, tokenHash, oldestLiveDay());
  if (!row) return undefined;
  if (row.lastUsedDay !== today()) {
    await queries.updateSessions(db, { tokenHash }, { lastUsedDay: today() });
  }
  return {
    account: queries.toAccount(row),
    hasSecondFactor: Boolean(row.secondFactor || row.demo),
    mayReview: isRunning(row.reviewUntil, REVIEW_HOURS * HOUR_MS),
  };
}

export const recordSecondFactor = (db, token) =>
  queries.updateSessions(
    db,
    { tokenHash: hashOfToken(token) },
    { secondFactor: 1 },
  );

/** A new reviewer who is at work today need not sign in again first. */
export const startReviewing = (db, userId) =>
  queries.updateSessions(
    db,
    { lastUsedDay: today(), userId },
    { reviewUntil: endOfReviewing() },
  );

export async function endReviewing(db, userId) {
  await queries.updateSessions(
    db,
    { userId },
    { reviewUntil: null, secondFactor: 0 },
  );
  await queries.deleteSecondFactor(db, userId);
}

export const endSession = (db, token) =>
  queries.deleteSession(db, hashOfToken(token));

/** Deletes the codes and tokens that no longer work. */
export async function deleteExpired(db) {
  await queries.deleteExpiredCodes(db);
  await queries.deleteSessionsBefore(db, oldestLiveDay());
}
