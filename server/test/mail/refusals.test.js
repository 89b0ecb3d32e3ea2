import assert from 'node:assert/strict';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { DAY_MS } from '../../../rules/time.js';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { listen } from '../../../test/support/loopback.js';
import { failureOf, NEVER, outcomeOf } from '../../platform/mail/retries.js';
import {
  createTransport,
  deleteOldSavedMail,
  mailFolder,
  savedMail,
} from '../../platform/mail/transports.js';

const AT_ONCE = 0;

// The step, the server's reply, and after how many days the message is given up.
const REFUSALS = [
  [
    'RCPT',
    '550 5.1.1 <a@b.example>: User unknown in relay recipient table',
    AT_ONCE,
  ],
  ['RCPT', '550 5.1.10 RESOLVER.ADR.RecipientNotFound', AT_ONCE],
  ['RCPT', '553 5.1.2 Bad destination system', AT_ONCE],
  ['RCPT', '556 Domain does not accept mail', AT_ONCE],
  ['RCPT', '501 5.1.3 Bad recipient address syntax', AT_ONCE],
  ['RCPT', '550 Unrouteable address', AT_ONCE],
  ['RCPT', '550 <sender@privaterelay.example> is disabled', AT_ONCE],
  ['RCPT', '450 4.1.2 Recipient address rejected: Domain not found', 5],
  ['RCPT', '450 4.2.0 Greylisted', 5],
  ['RCPT', '552 5.2.2 Mailbox full', 5],
  ['RCPT', '554 5.7.1 Recipient address rejected: Access denied', 5],
  ['DATA', '554 Looks like spam', 5],
  ['RCPT', '554 5.7.1 Relay access denied', Infinity],
  ['RCPT', '550 relay not permitted', Infinity],
  ['RCPT', '530 5.7.0 Must issue a command first', Infinity],
  ['RCPT', '550 SMTP AUTH is required for message submission', Infinity],
  [
    'RCPT',
    "553 sorry, that domain isn't in my list of allowed rcpthosts",
    Infinity,
  ],
  ['RCPT', '550 5.1.0 Sender address rejected: User unknown', Infinity],
  ['RCPT', '553 5.1.8 Domain does not exist', Infinity],
  ['MAIL', '550 5.1.1 No such user', Infinity],
];

/** Tries a message whenever it is due, for up to 8 days. */
function daysUntilGivenUp(failure, first = {}) {
  let row = { failures: 0, ...first };
  for (let at = 0; at < 8 * DAY_MS; at = Date.parse(row.dueAt)) {
    row = { ...row, ...outcomeOf(row, { failure, startedAt: at }) };
    if (row.dueAt === NEVER) return at && Math.round((at / DAY_MS) * 100) / 100;
  }
  return Infinity;
}

describe("a mail server's refusal", () => {
  let deliver, refusal;
  const answer = (step, done) =>
    done(
      refusal.step === step &&
        Object.assign(new Error(refusal.reply.slice(4)), {
          responseCode: parseInt(refusal.reply),
        }),
    );
  const smtp = new SMTPServer({
    authOptional: true,
    closeTimeout: 100,
    disableReverseLookup: true,
    onData: (stream, session, done) =>
      stream.resume().on('end', () => answer('DATA', done)),
    onMailFrom: (from, session, done) => answer('MAIL', done),
    onRcptTo: (to, session, done) => answer('RCPT', done),
  });
  before(async () => {
    deliver = createTransport({
      smtpUrl: `smtp://127.0.0.1:${await listen(smtp.server)}`,
    });
  });
  after(() => new Promise((resolve) => smtp.close(resolve)));

  for (const [step, reply, days] of REFUSALS) {
    it(`“${reply}” at ${step} ends the tries after ${days} days`, async () => {
      refusal = { reply, step };
      const failure = await deliver({
        recipient: 'a@b.example',
        text: 'Hi',
      }).catch(failureOf);
      assert.equal(daysUntilGivenUp(failure), days);
    });
  }

  it('ends after five days though a clock that ran ahead dated the first', () => {
    const refusedSince = new Date(30 * DAY_MS).toISOString();
    assert.equal(daysUntilGivenUp({ cause: 'mailbox' }, { refusedSince }), 5);
  });
});

it("a trial's saved e-mails are deleted after a week", async (t) => {
  const settings = { dataDir: makeTempFolder() };
  t.after(() => removeFolder(settings.dataDir));
  await deleteOldSavedMail(settings);
  mkdirSync(mailFolder(settings));
  for (const days of [0, 6.9, 7.1, -30]) {
    const file = path.join(mailFolder(settings), `${days}.eml`);
    const time = new Date(Date.now() - days * DAY_MS);
    writeFileSync(file, '');
    utimesSync(file, time, time);
  }
  await deleteOldSavedMail(settings);
  const left = (await savedMail(settings)).map((file) => path.basename(file));
  assert.deepEqual(left.sort(), ['0.eml', '6.9.eml']);
});
