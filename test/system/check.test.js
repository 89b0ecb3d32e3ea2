import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { openDatabase } from '../../server/platform/db/open.js';
import { onSqlite } from '../../server/test/support/databases.js';
import { call } from '../support/http.js';
import { freePort } from '../support/loopback.js';
import { startMailServer } from '../support/mailServer.js';
import { runCommand, startServer } from '../support/server.js';
import { smallLicenseFile } from '../support/smallLicenseFile.js';

const POINTS =
  'LON,LAT,NUMBER,STREET,CITY,POSTCODE\n-96.80123,32.78123,10,Elm St,Dallas,75201\n-97.13123,31.55123,22,Oak St,Waco,76701\n';
const CASES =
  'Permit Number,Date,Category,Outcome\n700001,2024-03-05,Sale to a minor,Fine\n';

const toDo = ({ stdout }) => stdout.match(/(?<=^TO DO +)\S.*/gm) ?? [];

onSqlite('check', ({ newEnv }) => {
  it('gives each open step of a new installation with its remedy', async () => {
    const result = await runCommand(['check'], await newEnv());
    assert.equal(result.code, 1);
    assert.match(result.stderr, /^\d+ steps stand .*\.\n$/);
    for (const remedy of [
      'import licenses',
      'import streets',
      'import violations',
      'reviewer add',
      'key save',
      'AGENCY_NAME',
      'SMTP_URL',
      'MAIL_FROM',
    ]) {
      assert.ok(result.stdout.includes(remedy), remedy);
    }
  });

  it('passes once they are followed, and sends a test e-mail', async (t) => {
    const mail = await startMailServer();
    t.after(mail.stop);
    const env = {
      ...(await newEnv()),
      AGENCY_NAME: 'The Agency',
      MAIL_FROM: 'reports@agency.example',
      PUBLIC_URL: 'https://reports.agency.example',
      SMTP_URL: mail.url,
    };
    function file(name, text) {
      writeFileSync(path.join(env.DATA_DIR, name), text);
      return path.join(env.DATA_DIR, name);
    }
    for (const args of [
      ['import', 'licenses', smallLicenseFile(env.DATA_DIR)],
      ['import', 'addresses', file('points.csv', POINTS)],
      ['import', 'violations', file('cases.csv', CASES)],
      ['reviewer', 'add', 'pat@agency.example', '--supervisor'],
      ['key', 'save', path.join(env.DATA_DIR, 'saved.key')],
    ]) {
      const { code, stderr } = await runCommand(args, env);
      assert.equal(code, 0, stderr);
    }

    const partial = await runCommand(['check'], env);
    assert.deepEqual(toDo(partial), ['The real license file']);
    assert.match(partial.stdout, /only a part of the state's license file/);
    // A file of the state's size takes too long to import here.
    const db = openDatabase({ dataDir: env.DATA_DIR });
    await db.updateTable('editions').set({ permits: 126_161 }).execute();
    await db.destroy();

    const mailTo = ['check', '--mail-to', 'pat@agency.example'];
    const passed = await runCommand(mailTo, env);
    assert.deepEqual([passed.code, toDo(passed)], [0, []]);
    assert.match(mail.messages[0].subject, /^A test e-mail/);

    const PUBLIC_URL = 'http://reports.agency.example';
    const plain = await runCommand(['check'], { ...env, PUBLIC_URL });
    assert.deepEqual([plain.code, toDo(plain)], [1, ['A public address']]);

    const server = await startServer({ ...env, TRUST_PROXY: 'off' });
    t.after(server.stop);
    const headers = { 'x-forwarded-for': '203.0.113.7' };
    await call(`${server.url}/health`, { headers });
    assert.deepEqual(toDo(await server.run('check')), [
      'No proxy that is not trusted',
    ]);
    await server.restart({ TRUST_PROXY: '' });
    await call(`${server.url}/health`, { headers });
    assert.deepEqual(toDo(await server.run('check')), []);

    mail.refuse();
    const refused = await runCommand(mailTo, env);
    assert.deepEqual(toDo(refused), ['A test e-mail to pat@agency.example']);
    const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
    const unreached = await runCommand(['check'], { ...env, SMTP_URL });
    assert.deepEqual(toDo(unreached), ['The mail server answers']);
  });
});
