import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { newComplaint } from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import { sqliteFile } from '../../platform/db/open.js';
import { complaintDesk } from '../support/complaints.js';
import { onSqlite } from '../support/databases.js';

function assertUnavailable({ body, headers, status }) {
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  assert.ok(headers.get('retry-after') > 0);
}

onSqlite('the embedded database', ({ newApp, newDatabase }) => {
  it('serves readers while another process holds the write lock', async () => {
    const { app, get, send } = await complaintDesk(await newApp());
    const importer = new Database(sqliteFile(app.settings));
    importer.exec('begin immediate');

    let filed;
    const filing = send(newComplaint()).then((reply) => (filed = reply));
    await sleep(200);
    const { items } = (await get('/businesses?q=austin')).body;
    assert.equal((await get(`/businesses/${items[0].id}`)).status, 200);
    assert.equal((await get('/health')).status, 200);
    assert.equal(filed, undefined);

    importer.close();
    assert.equal((await filing).status, 201);
  });

  it('shows readers nothing that is not committed', async () => {
    const { db } = await newDatabase();
    const keys = (from) => from.selectFrom('counters').select('key').execute();
    await db.transaction().execute(async (trx) => {
      const row = { count: 1, expiresAt: '', key: 'a' };
      await trx.insertInto('counters').values(row).execute();
      assert.deepEqual(await keys(trx), [{ key: 'a' }]);
      assert.deepEqual(await keys(db), []);
    });
    assert.deepEqual(await keys(db), [{ key: 'a' }]);
  });

  it('gives a 503 when it is full, and recovers when there is room', async () => {
    const { db, get, rows, send } = await complaintDesk(await newApp());
    const photo = await makePhoto({ grain: 60, height: 900, width: 1200 });
    const complaint = newComplaint({ photos: [photo] });

    await sql`pragma max_page_count = 1`.execute(db);
    assertUnavailable(await send(complaint));
    assert.deepEqual(await rows('complaints'), []);
    assert.deepEqual(await rows('counters'), []);
    assert.equal((await get('/businesses?q=austin')).status, 200);

    await sql`pragma max_page_count = 1000000`.execute(db);
    assert.equal((await send(complaint)).status, 201);
  });

  it('takes no report once its file has been deleted', async () => {
    const { app, get, send } = await complaintDesk(await newApp());
    rmSync(sqliteFile(app.settings));
    assertUnavailable(await send(newComplaint()));
    assertUnavailable(await get('/health'));
  });
});
