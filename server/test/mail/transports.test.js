import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { freePort, listen } from '../../../test/support/loopback.js';
import {
  createTransport,
  smtpOptions,
} from '../../platform/mail/transports.js';

const message = {
  html: '<p>Hello</p>',
  recipient: 'ana@people.example',
  sendingId: randomUUID(),
  subject: 'Peña’s report',
  text: 'Hello\n',
};

describe('mail transports', () => {
  it('prints an e-mail and saves it as an .eml file when there is no SMTP_URL', async (t) => {
    const dataDir = makeTempFolder();
    t.after(() => removeFolder(dataDir));
    const printed = t.mock.method(console, 'log', () => {}).mock;
    await createTransport({ dataDir })(message);

    assert.match(
      printed.calls[0].arguments[0],
      /ana@people.example.*Peña’s report\n\nHello/s,
    );
    const [name, ...more] = readdirSync(path.join(dataDir, 'mail'));
    assert.deepEqual([path.extname(name), more], ['.eml', []]);
    const saved = await simpleParser(
      readFileSync(path.join(dataDir, 'mail', name)),
    );
    assert.deepEqual(
      [saved.to.text, saved.subject, saved.text],
      [message.recipient, message.subject, message.text],
    );
  });

  it('signs in to a local relay that has a self-signed certificate, and sends from MAIL_FROM', async (t) => {
    const seen = {};
    const relay = new SMTPServer({
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth({ password, username }, session, done) {
        seen.login = [username, password];
        done(null, { user: username });
      },
      async onData(stream, session, done) {
        seen.from = (await simpleParser(stream)).from.value;
        done();
      },
    });
    t.after(() => relay.close());
    const smtpUrl = `smtp://app:p%40ss@127.0.0.1:${await listen(relay.server)}`;
    await createTransport({
      mailFrom: 'Reports Desk <desk@agency.example>',
      smtpUrl,
    })(message);
    assert.deepEqual(seen, {
      from: [{ address: 'desk@agency.example', name: 'Reports Desk' }],
      login: ['app', 'p@ss'],
    });
  });

  it('insists on TLS before a password leaves this machine', () => {
    for (const host of ['mail.agency.example', '127.0.0.1.agency.example']) {
      const { ignoreTLS, requireTLS } = smtpOptions(
        `smtp://app:pass@${host}:587`,
      );
      assert.deepEqual(
        { ignoreTLS, requireTLS },
        { ignoreTLS: false, requireTLS: true },
      );
    }
  });

  it('fails when nothing listens', async () => {
    const smtpUrl = `smtp://127.0.0.1:${await freePort()}`;
    await assert.rejects(createTransport({ smtpUrl })(message), /ECONNREFUSED/);
  });
});
