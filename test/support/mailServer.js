import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';
import { listen } from './loopback.js';

/**
 * A real SMTP server on loopback. `messages` holds what it accepted, as
 * mailparser reads it, each with the envelope's `recipients`. It has no
 * mailbox named unknown.
 */
export async function startMailServer() {
  const messages = [];
  let refusals = 0;
  let isRefusing = false;

  const smtp = new SMTPServer({
    authOptional: true,
    closeTimeout: 100,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        done();
      }, done);
    },
    onRcptTo({ address }, session, done) {
      if (!address.startsWith('unknown@')) return done();
      done(
        Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 }),
      );
    },
    onMailFrom(from, session, done) {
      if (!isRefusing) return done();
      refusals += 1;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
  });
  // A client that is killed mid-message resets its connection.
  smtp.on('error', () => {});
  const port = await listen(smtp.server);

  /** The newest message to `to` that passes `test`, once there is one. */
  const waitFor = (to, test = () => true) =>
    eventually(
      () =>
        messages.findLast(
          (message) => message.recipients.includes(to) && test(message),
        ),
      `an e-mail to ${to}`,
    );

  return {
    accept: () => (isRefusing = false),
    messages,
    refusals: () => refusals,
    refuse: () => (isRefusing = true),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    url: `smtp://127.0.0.1:${port}`,
    waitFor,
  };
}
