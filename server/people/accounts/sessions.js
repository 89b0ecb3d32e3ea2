import { createHash, randomBytes } from 'node:crypto';
import { REVIEW_HOURS } from '../../../rules/accounts.js';
import { DAY_MS, HOUR_MS, texasDay } from '../../../rules/time.js';
import { toAccount } from './queries.js';
import * as sessions from './sessionQueries.js';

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
  await sessions.insertSession(db, {
    lastUsedDay: today(),
    reviewUntil: reviewer ? endOfReviewing() : null,
    tokenHash: hashOfToken(token),
    userId,
  });
  return token;
}

/** `{ account, mayReview }`, or undefined. Using a token keeps it alive. */
export async function resumeSession(db, token) {
  const tokenHash = hashOfToken(token);
  const row = await sessions.findSession(db, tokenHash, oldestLiveDay());
  if (!row) return undefined;
  if (row.lastUsedDay < today()) {
    await sessions.updateSessions(db, { tokenHash }, { lastUsedDay: today() });
  }
  const mayReview = Date.parse(row.reviewUntil) > Date.now();
  return { account: toAccount(row), mayReview };
}

/** A new reviewer who is at work today need not sign in again first. */
export const startReviewing = (db, userId) =>
  sessions.updateSessions(
    db,
    { lastUsedDay: today(), userId },
    { reviewUntil: endOfReviewing() },
  );

export const endReviewing = (db, userId) =>
  sessions.updateSessions(db, { userId }, { reviewUntil: null });

export const endSession = (db, token) =>
  sessions.deleteSession(db, hashOfToken(token));

export const deleteExpiredSessions = (db) =>
  sessions.deleteSessionsBefore(db, oldestLiveDay());
