import { deleteExpiredCodes } from './codeQueries.js';
import { forgetSignInOrder } from './orderQueries.js';
import { deleteExpiredSessions } from './sessions.js';

/** Deletes the codes and tokens that no longer work, and the order of the rest. */
export async function deleteExpired(db) {
  await deleteExpiredCodes(db);
  await deleteExpiredSessions(db);
  await forgetSignInOrder(db);
}
