import { Cron } from 'croner';
import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredSessions } from './sessions.js';

export async function deleteExpired(db) {
  await deleteExpiredCodes(db);
  await deleteExpiredSessions(db);
}

/** Deletes, every hour, the codes and tokens that no longer work. */
export default async function expiryJob(app) {
  let job;
  let running;
  const run = () =>
    (running = deleteExpired(app.db).catch((err) =>
      app.log.error({ err }, 'Expired sign-ins could not be deleted.'),
    ));

  app.addHook('onReady', async () => {
    job = new Cron('@hourly', { unref: true }, run);
  });
  app.addHook('onClose', async () => {
    job?.stop();
    await running;
  });
}
