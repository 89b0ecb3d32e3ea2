import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { connect } from '../../server/platform/db/connect.js';
import { isEncrypted } from '../../server/platform/db/encryption/Cipher.js';
import { readSettings } from '../../server/platform/settings.js';
import { addToken } from '../../server/review/tokens/serviceTokens.js';
import { onEachDatabase } from '../../server/test/support/databases.js';
import { storedValues } from '../../server/test/support/encryption.js';
import { everyRow } from '../../server/test/support/followUps.js';
import { answered, person } from '../../server/test/support/people.js';
import { factsOf, RELEASES } from '../release/support/fixtures.js';
import { restoreDatabase } from '../release/support/restoreDatabase.js';
import { newComplaint } from '../support/complaints.js';
import { sendComplaint } from '../support/http.js';
import { runTool } from '../support/postgres.js';
import { runCommand } from '../support/server.js';

// What a restore changes, or an upgrade makes up.
const CHANGED =
  /^(audit_record|case|encryption_|feed_end|sessions|sign_in_codes)/;

async function mustRun(args, env) {
  const result = await runCommand(args, env);
  assert.equal(result.code, 0, result.stderr);
  return result.stdout;
}

onEachDatabase('restore', ({ name, newApp, newDatabase, newEnv }) => {
  /** An embedded database of that release, which only `backup` has opened since. */
  async function backupOf(release, change) {
    const { DATA_DIR, KEY_FILE } = await newEnv();
    const env = { DATA_DIR, KEY_FILE };
    await restoreDatabase(env, {}, release);
    const made = await change?.(env);
    const file = path.join(DATA_DIR, 'backup');
    return { env, file, made, said: await mustRun(['backup', file], env) };
  }

  async function serve(env) {
    const app = await newApp({ env, load: () => {} });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const token = await addToken(app.db, crypto.randomUUID());
    const system = person(url, { token });
    const feed = (after = '') => system.get(`/admin/changes?after=${after}`);
    return { db: app.db, feed, system, url };
  }

  for (const release of Object.keys(RELEASES)) {
    it(`loads a backup of ${release}, encrypted, with nobody signed in`, async () => {
      const { file, said } = await backupOf(release);
      assert.match(said, /not all encrypted/);
      const bytes = readFileSync(file);
      const env = await newEnv();
      assert.match(await mustRun(['restore', file], env), /Reviewers:\n\S+@/);
      assert.deepEqual(readFileSync(file), bytes);

      const { db, system, url } = await serve(env);
      assert.ok(
        Object.values(await storedValues(db))
          .flat()
          .every(isEncrypted),
      );
      const found = await system.get('/admin/complaints?q=teenager');
      assert.match(answered(found, 200).items[0].excerpt, /teenagers/);
      for (const token of Object.values(factsOf(release).tokens)) {
        answered(await person(url, { token }).get('/permit-links'), 401);
      }
      assert.deepEqual(
        await db.selectFrom('signInCodes').selectAll().execute(),
        [],
      );
      answered(await sendComplaint(url, newComplaint()), 201);
    });
  }

  it('loads every row of a backup of today, and names its tokens', async () => {
    const { file, made } = await backupOf('0.2.0', async (env) => {
      const db = await connect(readSettings(env));
      await addToken(db, 'records office');
      return everyRow(db).finally(() => db.destroy());
    });
    const env = await newEnv();
    assert.match(
      await mustRun(['restore', file], env),
      /Tokens:[^]*records office/,
    );
    const rows = await everyRow((await newDatabase(env)).db);
    for (const table of Object.keys(made).filter((one) => !CHANGED.test(one))) {
      assert.deepEqual(rows[table], made[table], table);
    }
    assert.equal(rows.cases.length, made.cases.length);
    assert.equal(rows.audit_record.length, made.audit_record.length + 1);
  });

  it('fails the cursors from before it, however many changes follow', async () => {
    const { file } = await backupOf('0.2.0');
    const cursors = [factsOf('0.2.0').feedCursor];
    for (const filed of [3, 30]) {
      const env = await newEnv();
      await mustRun(['restore', file], env);
      const { db, feed, url } = await serve(env);
      const first = answered(await feed(), 200);
      assert.equal(first.items.length, (await everyRow(db)).cases.length);
      for (let n = 0; n < filed; n += 1)
        await sendComplaint(url, newComplaint());
      const next = answered(await feed(first.next), 200);
      assert.equal(next.items.length, filed);
      for (const cursor of cursors) answered(await feed(cursor), 400);
      cursors.push(first.next, next.next);
    }
  });

  it('refuses what is no whole backup, and a database that is not empty', async () => {
    const { env: source, file } = await backupOf('0.2.0');
    const other = (title, content) => {
      writeFileSync(path.join(source.DATA_DIR, title), content);
      return path.join(source.DATA_DIR, title);
    };
    const env = await newEnv();
    for (const [args, cause] of [
      [[], /either/],
      [[`${file}.none`], /does not exist/],
      [[other('empty', '')], /cannot be restored/],
      [[other('dump', 'PGDMP'.repeat(99))], /pg_restore/],
      [
        [other('half', readFileSync(file).subarray(0, 100_000))],
        /cannot be restored/,
      ],
      [['--finish'], /no tables/],
    ]) {
      const { code, stderr } = await runCommand(['restore', ...args], env);
      assert.equal(code, 1);
      assert.match(stderr, cause);
    }
    await mustRun(['restore', file], env);
    assert.match((await runCommand(['restore', file], env)).stderr, /already/);
  });

  if (name === 'PostgreSQL')
    it('takes a database with only an extension’s view for empty', async () => {
      const env = await newEnv();
      const view = 'create view statistics as select 1 as calls';
      await runTool('psql', '-c', view, env.DATABASE_URL);
      const { file } = await backupOf('0.2.0');
      assert.match(await mustRun(['restore', file], env), /^Restored/);
    });

  if (name === 'PostgreSQL')
    it('takes the same steps after pg_restore', async () => {
      const [source, env] = [await newEnv(), await newEnv()];
      await restoreDatabase(source, {}, '0.2.0');
      await mustRun(['token', 'add', 'records office'], source);
      const dump = path.join(source.DATA_DIR, 'dump');
      await runTool('pg_dump', '-Fc', '-f', dump, source.DATABASE_URL);
      await runTool('pg_restore', '-d', env.DATABASE_URL, dump);

      const printed = await mustRun(['restore', '--finish'], env);
      assert.match(printed, /Reviewers:\n\S+@[^]*records office/);
      const { feed, system, url } = await serve(env);
      const { feedCursor, tokens } = factsOf('0.2.0');
      answered(await feed(feedCursor), 400);
      answered(
        await person(url, { token: tokens.cook }).get('/permit-links'),
        401,
      );
      assert.ok(
        answered(await system.get('/admin/complaints?q=doorman'), 200).total >
          0,
      );
    });
});
