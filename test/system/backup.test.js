import assert from 'node:assert/strict';
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { DEMO_REVIEWER_EMAIL } from '../../server/sample/demo.js';
import { onSqlite } from '../../server/test/support/databases.js';
import { newComplaint } from '../support/complaints.js';
import { call, sendComplaint } from '../support/http.js';
import { startMailServer } from '../support/mailServer.js';
import { signIn } from '../support/permitHolders.js';
import { cornersOf, makePhoto, UPRIGHT } from '../support/photos.js';
import { runCommand, startServer } from '../support/server.js';

onSqlite('backup', ({ newDatabase, newEnv }) => {
  const newFolder = async () => (await newEnv()).DATA_DIR;

  it('is taken while reports arrive, and restores them', async (t) => {
    const mail = await startMailServer();
    const server = await startServer(
      { SMTP_URL: mail.url },
      { sampleReports: false },
    );
    t.after(() => Promise.all([server.stop(), mail.stop()]));
    const token = await signIn(server.url, mail, DEMO_REVIEWER_EMAIL);
    const photos = [await makePhoto()];
    const send = () => sendComplaint(server.url, newComplaint({ photos }));
    const first = (await send()).body;

    const file = path.join(await newFolder(), 'monday.sqlite');
    let result;
    server.run('backup', file).then((ended) => (result = ended));
    while (!result) assert.equal((await send()).status, 201);
    assert.equal(result.code, 0, result.stderr);
    assert.deepEqual(readdirSync(path.dirname(file)), ['monday.sqlite']);

    const DATA_DIR = await newFolder();
    copyFileSync(file, path.join(DATA_DIR, 'liquor-search.sqlite'));
    const restored = await startServer({ DATA_DIR });
    t.after(() => restored.stop());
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
      ['copy', { DATA_DIR: folder }, /no database/],
      ['copy', { DATABASE_URL: 'postgres://127.0.0.1/a' }, /pg_dump/],
    ]) {
      const { code, stderr } = await runCommand(
        ['backup', path.join(folder, name)],
        { DATA_DIR: settings.dataDir, ...env },
      );
      assert.equal(code, 1);
      assert.match(stderr, cause);
    }
    assert.deepEqual(readdirSync(folder), ['taken']);
    assert.equal(readFileSync(path.join(folder, 'taken'), 'utf8'), 'notes');
  });
});
