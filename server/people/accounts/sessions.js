import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { openAccounts, toAccount } from './queries.js';

// Only the day of a token's last use is kept. Its time could be laid beside the
// time of an anonymous complaint.
const DISUSE_DAYS = 90;
const oldestLiveDay = () => texasDay(Date.now() - DISUSE_DAYS * DAY_MS);

const hashOf = (token) => createHash('sha256').update(token).digest('hex');

/** Resolves to the new token. */
export async function startSession(db, userId) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      lastUsedDay: texasDay(Date.now()),
      tokenHash: hashOf(token),
      userId,
    })
    .execute();
  return token;
}

/** The token's account, or undefined. Using a token keeps it alive. */
export async function resumeSession(db, token) {
  const tokenHash = hashOf(token);
  const row = await openAccounts(db)
    .innerJoin('sessions', 'sessions.userId', 'accounts.id')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedDay', '>=', oldestLiveDay())
    .executeTakeFirst();
  const today = texasDay(Date.now());
  if (row && row.lastUsedDay < today) {
    await db
      .updateTable('sessions')
      .set({ lastUsedDay: today })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return toAccount(row);
}

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();

export const deleteExpiredSessions = (db) =>
  db
    .deleteFrom('sessions')
    .where('lastUsedDay', '<', oldestLiveDay())
    .execute();
