import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { it } from 'node:test';
import { sql } from 'kysely';
import { eventually } from '../../../test/support/eventually.js';
import { takeLock } from '../../platform/db/dialect.js';
import { migrate } from '../../platform/db/migrate.js';
import { openDatabase } from '../../platform/db/open.js';
import { onEachDatabase, onSqlite } from '../support/databases.js';

const addNewerMigration = (db) =>
  sql`insert into kysely_migration values ('999-to-come', '')`.execute(db);

async function undoOne(db) {
  await sql`drop table plain_counters`.execute(db);
  await sql`alter table outbox drop column refused_since`.execute(db);
  await sql`delete from kysely_migration where name like '016-%'`.execute(db);
}

onEachDatabase('migrating', ({ newApp, newDatabase }) => {
  function openAgain(t, settings) {
    const db = openDatabase(settings);
    t.after(() => db.destroy());
    return db;
  }

  it('takes no lock when nothing is pending', async (t) => {
    const { db, settings } = await newDatabase();
    const other = openAgain(t, settings);
    await other.selectFrom('counters').select('key').execute();
    await db.transaction().execute(async (trx) => {
      await takeLock(trx, 'migrations');
      await assert.doesNotReject(migrate(other));
    });
  });

  it('names each step once, with two at it, whatever the clock was before', async (t) => {
    const { db, settings } = await newDatabase();
    await undoOne(db);
    await sql`update kysely_migration set timestamp = '2999-01-01' where name like '001-%'`.execute(
      db,
    );
    const { mock } = t.mock.method(console, 'error', () => {});
    await Promise.all([1, 2].map(() => migrate(openAgain(t, settings))));
    assert.deepEqual(
      mock.calls.map((call) => call.arguments[0]),
      ['Upgrading the database: step 1 of 1 (016-limits-and-mail).'],
    );
  });

  it('refuses a newer database, and says so', async (t) => {
    const { db, settings } = await newDatabase();
    await addNewerMigration(db);
    await assert.rejects(migrate(openAgain(t, settings)), /newer release/);
  });

  it('stops a running node from serving a newer database', async () => {
    const app = await newApp();
    await addNewerMigration(app.db);
    await eventually(
      async () => (await app.inject('/health')).statusCode === 503,
    );
    assert.equal(
      (await app.inject('/businesses?q=bar')).json().code,
      'newer_database',
    );
    assert.match(app.logText(), /newer release/);
  });

  it('gives no 500 for a table that the newer release has just changed', async () => {
    const app = await newApp();
    await addNewerMigration(app.db);
    await sql`alter table editions rename to elsewhere`.execute(app.db);
    assert.equal((await app.inject('/health')).json().code, 'newer_database');
  });
});

onSqlite('an upgrade', ({ newDatabase }) => {
  it('does not start without room', async (t) => {
    const { db } = await newDatabase();
    await undoOne(db);
    const { mock } = t.mock.method(fs, 'statfsSync', () => ({
      bavail: 0,
      blocks: 1,
      bsize: 1,
    }));
    syncBuiltinESMExports();
    await assert.rejects(migrate(db), /needs 1 MB free .* Nothing was changed/);
    mock.restore();
    syncBuiltinESMExports();
  });
});
