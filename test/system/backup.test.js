import assert from 'node:assert/strict';
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { newKey } from '../../server/platform/db/encryption/keyFile.js';
import { DEMO_REVIEWER_EMAIL } from '../../server/sample/demo.js';
import { onSqlite } from '../../server/test/support/databases.js';
import { newComplaint } from '../support/complaints.js';
import { call, sendComplaint } from '../support/http.js';
import { startMailServer } from '../support/mailServer.js';
import { signIn } from '../support/permitHolders.js';
import { cornersOf, makePhoto, UPRIGHT } from '../support/photos.js';
import { runCommand, startServer } from '../support/server.js';

async function assertRefused(args, env, cause) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

onSqlite('backup', ({ newDatabase, newEnv }) => {
  const newFolder = async () => (await newEnv()).DATA_DIR;

  it('is taken while reports arrive, and restores them', async (t) => {
    const mail = await startMailServer();
    const server = await startServer({}, { sampleReports: false });
    t.after(() => Promise.all([server.stop(), mail.stop()]));
    const photos = [await makePhoto()];
    const send = () => sendComplaint(server.url, newComplaint({ photos }));
    const first = (await send()).body;

    const file = path.join(await newFolder(), 'monday.sqlite');
    let result;
    server.run('backup', file).then((ended) => (result = ended));
    while (!result) assert.equal((await send()).status, 201);
    assert.equal(result.code, 0, result.stderr);

    const DATA_DIR = await newFolder();
    assert.equal((await runCommand(['restore', file], { DATA_DIR })).code, 0);
    const restored = await startServer({ DATA_DIR, SMTP_URL: mail.url });
    t.after(() => restored.stop());
    const token = await signIn(restored.url, mail, DEMO_REVIEWER_EMAIL);
    const admin = `${restored.url}/admin`;
    const { body } = await call(`${admin}/complaints/${first.id}`, { token });
    assert.equal(body.refCode, first.refCode);
    const photo = await fetch(`${admin}/photos/${body.photoIds[0]}`, {
      headers: { authorization: `Bearer ${token}` },
    });
    assert.deepEqual(await cornersOf(await photo.arrayBuffer()), UPRIGHT);

    const { db } = await newDatabase({ DATA_DIR });
    const idsIn = async (table, column) =>
      new Set(await db.selectFrom(table).select(`${column} as id`).execute());
    assert.deepEqual(
      await idsIn('photos', 'complaintId'),
      await idsIn('complaints', 'id'),
    );
  });

  it('says why it cannot, and overwrites nothing', async () => {
    const { settings } = await newDatabase();
    const folder = await newFolder();
    writeFileSync(path.join(folder, 'taken'), 'notes');
    for (const [name, env, cause] of [
      ['taken', {}, /already exists/],
      ['no/such/folder', {}, /does not exist/],
      ['taken/copy', {}, /not writable/],
      ['copy', { DATA_DIR: folder }, /no database/],
      ['copy', { DATABASE_URL: 'postgres://127.0.0.1/a' }, /pg_dump/],
      ['copy', { KEY_FILE: path.join(folder, 'none') }, /key is missing/],
    ]) {
      const args = ['backup', path.join(folder, name)];
      await assertRefused(args, { DATA_DIR: settings.dataDir, ...env }, cause);
    }
    assert.deepEqual(readdirSync(folder), ['taken']);
    assert.equal(readFileSync(path.join(folder, 'taken'), 'utf8'), 'notes');
  });

  it('takes the key along, and says so, until it has been saved', async () => {
    const env = { DATA_DIR: (await newDatabase()).settings.dataDir };
    const folder = await newFolder();
    const [first, second, saved] = ['1', '2', 'saved'].map((name) =>
      path.join(folder, name),
    );
    assert.match(
      (await runCommand(['backup', first], env)).stdout,
      /1\.key.*key save/,
    );
    assert.equal((await runCommand(['key', 'save', saved], env)).code, 0);
    assert.deepEqual(readFileSync(saved), readFileSync(`${first}.key`));
    assert.equal(statSync(saved).mode & 0o777, 0o600);
    await assertRefused(['key', 'save', first], env, /already exists/);
    assert.doesNotMatch(
      (await runCommand(['backup', second], env)).stdout,
      /key/,
    );
    assert.deepEqual(readdirSync(folder), ['1', '1.key', '2', 'saved']);

    const target = await newEnv();
    await assertRefused(
      ['restore', second],
      target,
      /key is missing.*KEY_FILE/,
    );
    assert.deepEqual(readdirSync(target.DATA_DIR), []);
    const restored = await runCommand(['restore', second], {
      ...target,
      KEY_FILE: saved,
    });
    assert.equal(restored.code, 0, restored.stderr);
  });
});

onSqlite('the key', ({ newDatabase, newEnv }) => {
  it('stops the server if it is missing or wrong, and is never made anew', async () => {
    const { dataDir, keyFile } = (await newDatabase()).settings;
    const env = { DATA_DIR: dataDir, PORT: '0' };
    const key = readFileSync(keyFile, 'utf8');
    rmSync(keyFile);
    await assertRefused(['start'], env, /key is missing.*KEY_FILE/);
    assert.ok(!readdirSync(dataDir).some((name) => name.endsWith('.key')));
    for (const [text, cause] of [
      [newKey(), /wrong one/],
      ['password', /not a key/],
    ]) {
      writeFileSync(keyFile, text);
      await assertRefused(['start'], env, cause);
    }
    // As Notepad saves it.
    writeFileSync(keyFile, `\uFEFF${key.trim()}\r\n`);
    assert.equal((await runCommand(['token', 'list'], env)).code, 0);
  });

  it('is one, when several commands open a new folder at once', async () => {
    const env = await newEnv();
    const results = await Promise.all(
      ['a', 'b', 'c'].map((name) => runCommand(['token', 'add', name], env)),
    );
    for (const { code, stderr } of results) assert.equal(code, 0, stderr);
  });

  it('must be given with DATABASE_URL, and the refusal says how to make one', async () => {
    const env = {
      ...(await newEnv()),
      DATABASE_URL: 'postgres://127.0.0.1:1/a',
    };
    for (const KEY_FILE of ['', path.join(env.DATA_DIR, 'none')]) {
      await assertRefused(
        ['start'],
        { ...env, KEY_FILE },
        /KEY_FILE.*openssl rand/,
      );
    }
  });
});
