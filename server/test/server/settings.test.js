import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import OperatorError from '../../platform/OperatorError.js';
import { readSettings } from '../../platform/settings.js';

const WRONG = {
  DATABASE_URL: ['mysql://root:hunter2@db/reports', 'reports.sqlite'],
  HOST: ['localhost:3000', 'http://localhost'],
  LICENSE_SOURCE: ['ftp://files.example/licenses.csv', 'https://'],
  MAIL_FROM: ['The Agency', 'a@b.example\nBcc: c@d.example'],
  PORT: ['eighty', '-1', '65536', '80.5'],
  PUBLIC_URL: ['reports.agency.example', 'ftp://agency.example'],
  RATE_LIMIT_PER_MINUTE: ['lots', '-5'],
  SMTP_URL: ['mail.example:25', 'https://u:hunter2@mail.example', 'smtp://'],
  TRUST_PROXY: ['nginx', '10.0.0.0/33', '0.0.0.0/0', '2'],
};

it('by default listens on loopback and connects to nothing', () => {
  const settings = readSettings({ PORT: '', SMTP_URL: ' ' });
  assert.deepEqual(
    [settings.host, settings.port, settings.dataDir, settings.trustProxy],
    ['127.0.0.1', 3000, path.resolve('data'), ['loopback']],
  );
  for (const name of ['databaseUrl', 'licenseSource', 'smtpUrl']) {
    assert.equal(settings[name], undefined);
  }
});

it('names a wrong setting in a sentence that shows no password', () => {
  for (const [name, values] of Object.entries(WRONG)) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        (error) =>
          error instanceof OperatorError &&
          new RegExp(`^${name} must .*\\.$`).test(error.message) &&
          !error.message.includes('hunter2'),
        `${name}=${value}`,
      );
    }
  }
});

it('names every wrong setting at once', () => {
  assert.throws(() => readSettings({ PORT: 'x', SMTP_URL: 'y' }), {
    message: /^PORT .*\nSMTP_URL /,
  });
});

it('reads the proxies to trust', () => {
  const proxies = (value) => readSettings({ TRUST_PROXY: value }).trustProxy;
  assert.equal(proxies('OFF'), false);
  assert.deepEqual(readSettings({ HOST: '::1' }).trustProxy, ['loopback']);
  assert.equal(readSettings({ HOST: '0.0.0.0' }).trustProxy, false);
  assert.deepEqual(proxies('true'), ['loopback', 'uniquelocal']);
  assert.deepEqual(proxies(' 10.1.0.0/16, ::1 '), ['10.1.0.0/16', '::1']);
});
