import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredSessions } from './sessions.js';

/** Deletes the codes and tokens that no longer work. */
export async function deleteExpired(db) {
  await deleteExpiredCodes(db);
  await deleteExpiredSessions(db);
}
