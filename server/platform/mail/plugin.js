import fp from 'fastify-plugin';
import Courier from './courier.js';
import { createTransport } from './transports.js';
import { noteFailure, noteSuccess } from './warnings.js';

// A mail server's own words often repeat the recipient's address.
const reasonOf = ({ code, command, responseCode }) =>
  [code ?? 'error', command, responseCode].filter(Boolean).join(' ');

/**
 * `app.mail.send(message)` tries once and resolves to whether it worked.
 * `app.mail.wake()` hurries along what was just committed to the outbox.
 */
export default fp(async (app) => {
  const { db, log } = app;
  const deliver = createTransport(app.settings);

  async function send(message) {
    const reason = await deliver(message).then(() => undefined, reasonOf);
    if (reason) log.warn({ reason }, 'An e-mail could not be sent.');
    await (reason ? noteFailure(db, reason) : noteSuccess(db)).catch((err) =>
      log.error({ err }, 'The state of the mail could not be recorded.'),
    );
    return !reason;
  }

  const courier = new Courier({ db, log, send });
  app.decorate('mail', { send, wake: () => courier.wake() });
  app.addHook('onReady', async () => courier.start());
  app.addHook('onClose', () => courier.stop());
});
