import fp from 'fastify-plugin';
import { noteFailure, noteSuccess } from './outbox.js';
import OutboxWorker from './OutboxWorker.js';
import { failureOf } from './retries.js';
import { createTransport } from './transports.js';

/**
 * `app.mail.send(message)` tries once and resolves to whether it worked.
 * `app.mail.wake()` hurries along what was just committed to the outbox.
 */
export default fp(async (app) => {
  const { db, log } = app;
  const deliver = createTransport(app.settings);

  async function trySending(message) {
    const failure = await deliver(message).then(() => undefined, failureOf);
    const reason = failure?.reason;
    if (failure) log.warn({ reason }, 'An e-mail could not be sent.');
    // Someone's mistyped address says nothing about the mail server.
    if (failure?.cause === 'mailbox') return failure;
    await (failure ? noteFailure(db, reason) : noteSuccess(db)).catch((err) =>
      log.error({ err }, 'The state of the mail could not be recorded.'),
    );
    return failure;
  }

  const worker = new OutboxWorker({ db, log, trySending });
  app.decorate('mail', {
    send: async (message) => !(await trySending(message)),
    stop: () => worker.stop(),
    wake: () => worker.wake(),
  });
});
