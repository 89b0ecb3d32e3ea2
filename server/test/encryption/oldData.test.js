import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import Database from 'better-sqlite3';
import { restoreDatabase } from '../../../test/release/support/restoreDatabase.js';
import { runTool } from '../../../test/support/postgres.js';
import { encryptOldData } from '../../encryptOldData.js';
import { serviceSteps } from '../../health/steps.js';
import { emptyLog } from '../../platform/db/disk.js';
import {
  backlogPercent,
  encryptBatch,
} from '../../platform/db/encryption/backlog.js';
import { isEncrypted } from '../../platform/db/encryption/Cipher.js';
import { ENCRYPTED } from '../../platform/db/encryption/columns.js';
import { openDatabase, sqliteFile } from '../../platform/db/open.js';
import { loadSecret } from '../../platform/db/secret.js';
import { readSettings } from '../../platform/settings.js';
import { casesWithWords } from '../../reports/cases/wordQueries.js';
import { onEachDatabase, onSqlite } from '../support/databases.js';
import { bytesIn, storedValues } from '../support/encryption.js';
import { everyRow } from '../support/followUps.js';

const WORDS = ['doorman', 'teenagers kitchen', 'patrons', '27-0042'];
const TRACES = [
  'doorman',
  'teenag',
  'kitchen',
  'Peña',
  'people.example',
  '555-0142',
  'JFIF',
];
const WRITTEN_PLAIN = [
  'accounts',
  'auditRecord',
  'authCodes',
  'breachReports',
  'complaints',
  'outbox',
  'reportEvents',
];

async function whatIsRead(db) {
  const rows = await everyRow(db);
  const found = [];
  for (const words of WORDS) {
    const cases = await casesWithWords(db, words).select('id').execute();
    assert.ok(cases.length > 0, words);
    found.push(cases.map(({ id }) => id).sort());
  }
  return [found, ...Object.keys(ENCRYPTED).map((table) => rows[table])];
}

const warningOf = async (db, settings) =>
  (await serviceSteps(db, settings))
    .flatMap(({ faults, watched }) => (watched ? faults : []))
    .find((fault) => fault.includes('encrypted'));

async function assertNoTrace({ databaseUrl, dataDir }, traces) {
  const bytes = databaseUrl
    ? await runTool('pg_dump', databaseUrl)
    : bytesIn(dataDir);
  assert.deepEqual(
    traces.filter((trace) => bytes.includes(trace)),
    [],
  );
}

onEachDatabase('what 0.2.0 stored', ({ name, newDatabase, newEnv }) => {
  it('reads and is found the same after each batch, though every run is cut short', async () => {
    const env = await newEnv();
    await restoreDatabase(env, {}, '0.2.0');
    const { db, settings } = await newDatabase(env);
    const before = await whatIsRead(db);
    assert.match(await warningOf(db, settings), /0%/);

    const percents = [];
    while ((await backlogPercent(db)) < 100) {
      const stopping = new AbortController();
      await encryptOldData(db, {
        onProgress(percent) {
          percents.push(percent);
          stopping.abort();
        },
        pauseMs: 0,
        signal: stopping.signal,
      }).catch((error) => assert.equal(error.name, 'AbortError'));
      assert.deepEqual(await whatIsRead(db), before);
    }
    assert.ok(new Set(percents).size > 5);
    assert.deepEqual(
      percents,
      percents.toSorted((one, other) => one - other),
    );
    assert.equal(await warningOf(db, settings), undefined);
    assert.ok(
      Object.values(await storedValues(db))
        .flat()
        .every(isEncrypted),
    );
    await assertNoTrace(settings, TRACES);
  });

  if (name === 'PostgreSQL')
    it('gives way to a request that holds a row', async () => {
      const env = await newEnv();
      await restoreDatabase(env, {}, '0.2.0');
      const { db } = await newDatabase(env);
      await db.transaction().execute(async (trx) => {
        await trx.selectFrom('auditRecord').selectAll().forUpdate().execute();
        assert.equal(await encryptBatch(db, assert.fail), true);
        assert.equal(await backlogPercent(db), 0);
      });
      await encryptOldData(db, { pauseMs: 0 });
      assert.equal(await backlogPercent(db), 100);
    });

  it('gains nothing from a node of 0.2.0 that is left running', async (t) => {
    const env = await newEnv();
    await restoreDatabase(env, {}, '0.2.0');
    const oldNode = openDatabase(readSettings(env));
    t.after(() => oldNode.destroy());
    const first = (table) =>
      oldNode.selectFrom(table).selectAll().executeTakeFirstOrThrow();
    const rows = {};
    for (const table of WRITTEN_PLAIN) rows[table] = await first(table);
    await newDatabase(env);

    for (const [table, { heldUntil, ...row }] of Object.entries(rows)) {
      await assert.rejects(
        oldNode.insertInto(table).values(row).execute(),
        /Stop this node/,
        table,
      );
    }
    await assert.rejects(
      oldNode.updateTable('accounts').set({ displayName: 'Pat' }).execute(),
      /Stop this node/,
    );
    await assert.rejects(
      oldNode.updateTable('outbox').set({ heldUntil: '' }).execute(),
      /held_until/,
    );
  });

  it('is encrypted once by two nodes that start together', async () => {
    const env = await newEnv();
    await restoreDatabase(env, {}, '0.2.0');
    const nodes = await Promise.all([newDatabase(env), newDatabase(env)]);
    const before = await whatIsRead(nodes[0].db);
    if (!env.DATABASE_URL) nodes.pop();
    await Promise.all(
      nodes.map(({ db }) => encryptOldData(db, { pauseMs: 0 })),
    );
    assert.deepEqual(await whatIsRead(nodes[0].db), before);
  });
});

/** Leaves pages as years of 0.2.0 do: split, refilled, and freed without being zeroed. */
function churn(file, count) {
  const sqlite = new Database(file);
  sqlite.pragma('secure_delete = off');
  const add = sqlite.prepare(`
    insert into outbox (rowid, id, sending_id, recipient, subject, text, html, keep, state, due_at, held_until)
    values (random(), ?, '', '', '', ?, '', 1, 'sent', '', '')`);
  sqlite.transaction(() => {
    for (let n = 0; n < count; n += 1) {
      add.run(randomUUID(), 'zyzzyvaqx '.repeat(n % 40 ? n % 90 : 2000));
    }
    sqlite.exec("delete from outbox where sending_id = '' and id < '4'");
  })();
  sqlite.close();
}

onSqlite('what 0.2.0 moved or deleted', ({ newDatabase, newEnv }) => {
  async function encryptChurned(count) {
    const env = await newEnv();
    await restoreDatabase(env, {}, '0.2.0');
    churn(sqliteFile({ dataDir: env.DATA_DIR }), count);
    const { db, settings } = await newDatabase(env);
    const before = await whatIsRead(db);
    await encryptOldData(db, { pauseMs: 0 });
    assert.deepEqual(await whatIsRead(db), before);
    return settings;
  }

  it('is left in no page of the file or its log', async () => {
    await assertNoTrace(await encryptChurned(2000), ['zyzzyvaqx']);
  });

  it('does not wait out a backup to empty the log, which would hold up a stop', async (t) => {
    const { db, settings } = await newDatabase();
    const backup = new Database(sqliteFile(settings));
    t.after(() => backup.close());
    backup.exec('begin; select 1 from secrets');
    await loadSecret(db);
    assert.equal(await emptyLog(db), false);
  });

  it('costs no row of a table that is rewritten in ranges', () =>
    encryptChurned(3200));
});
