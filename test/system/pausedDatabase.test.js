import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../server/platform/db/open.js';
import { newComplaint } from '../support/complaints.js';
import { eventually } from '../support/eventually.js';
import { call, sendComplaint } from '../support/http.js';
import { skipPostgres, startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';

const options = { concurrency: true, skip: skipPostgres, timeout: 90_000 };

describe('a PostgreSQL that is silent', options, () => {
  let paused, slow;
  before(async () => {
    [paused, slow] = await Promise.all([startPostgres(), startPostgres()]);
  });
  after(() => Promise.all([paused.stop(), slow.stop()]));

  it('because it is paused gives a 503, and holds up no exit', async (t) => {
    const env = { DATABASE_URL: await paused.newDatabase() };
    const [staying, leaving] = [await startServer(env), await startServer(env)];
    t.after(() => staying.stop());
    const complaint = newComplaint();
    const thaw = paused.pause();
    try {
      const [filed, health, ended] = await Promise.all([
        sendComplaint(staying.url, complaint),
        call(`${staying.url}/health`),
        leaving.stop(),
      ]);
      assert.deepEqual(
        [filed.status, health.status, ended.code],
        [503, 503, 0],
      );
      assert.ok((await call(`${staying.url}/businesses?q=austin`)).body.total);
    } finally {
      thaw();
    }
    await eventually(
      async () => (await sendComplaint(staying.url, complaint)).status === 201,
    );
  });

  it('because a query is long is waited for', async (t) => {
    const db = openDatabase({ databaseUrl: await slow.newDatabase() });
    t.after(() => db.destroy());
    const { rows } = await sql`select 1 as done from pg_sleep(8)`.execute(db);
    assert.deepEqual(rows, [{ done: 1 }]);
  });
});
