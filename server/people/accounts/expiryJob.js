import { scheduledJob } from '../../platform/scheduledJob.js';
import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredSessions } from './sessions.js';

/** Deletes the codes and tokens that no longer work. */
export async function deleteExpired(db) {
  await deleteExpiredCodes(db);
  await deleteExpiredSessions(db);
}

export default async function expiryJob(app) {
  scheduledJob(app, {
    failure: 'Expired sign-ins could not be deleted.',
    pattern: '@hourly',
    run: () => deleteExpired(app.db),
  });
}
