import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { it } from 'node:test';
import { hasDatabase } from '../../server/platform/db/connect.js';
import { readSettings } from '../../server/platform/settings.js';
import {
  onEachDatabase,
  onSqlite,
} from '../../server/test/support/databases.js';
import { complaintForm, newComplaint } from '../support/complaints.js';
import { eventually } from '../support/eventually.js';
import { call } from '../support/http.js';
import { freePort, listen } from '../support/loopback.js';
import { runCommand, startServer } from '../support/server.js';

function assertRefused({ code, stderr }, cause) {
  assert.equal(code, 1);
  assert.match(stderr, /^[^\n]+\.\n$/);
  assert.match(stderr, cause);
}

/** Sends a complaint's headers now, and its body when `finish` is called. */
async function beginComplaint(url) {
  const encoded = new Response(complaintForm(newComplaint()));
  const request = http.request(`${url}/complaints`, {
    headers: { ...Object.fromEntries(encoded.headers), expect: '100-continue' },
    method: 'POST',
  });
  await once(request, 'continue');
  return async function finish() {
    request.end(Buffer.from(await encoded.arrayBuffer()));
    return (await once(request, 'response'))[0].resume().statusCode;
  };
}

const isRefused = (url) =>
  call(`${url}/health`).then(
    () => false,
    () => true,
  );

onEachDatabase('start', ({ newDatabase, newEnv }) => {
  it('is safe in three processes at once, on an empty database', async (t) => {
    const env = await newEnv();
    const starts = [1, 2, 3].map(() => startServer(env));
    t.after(() =>
      Promise.allSettled(starts.map(async (s) => (await s).stop())),
    );
    const counts = [];
    for (const { url } of await Promise.all(starts)) {
      counts.push((await call(`${url}/health`)).body.businesses);
    }
    assert.ok(counts[0] > 0);
    assert.equal(new Set(counts).size, 1);

    const { db } = await newDatabase(env);
    const secrets = await db.selectFrom('secrets').select('value').execute();
    assert.deepEqual(
      secrets.map(({ value }) => value.length),
      [32],
    );
  });

  it('finishes the report under way on SIGTERM, then exits with 0', async () => {
    const server = await startServer(await newEnv());
    const finish = await beginComplaint(server.url);
    const stopping = server.stop();
    await eventually(() => isRefused(server.url), 'the port to close');
    assert.equal(await finish(), 201);
    const { code, stderr } = await stopping;
    assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
  });
});

onEachDatabase('a command that misses the server’s database', ({ newEnv }) => {
  it('makes none, unless it has something to add', async () => {
    const env = await newEnv();
    for (const args of [
      ['key', 'save', path.join(env.DATA_DIR, 'saved.key')],
      ['purge', '--before', '2020-01-01'],
      ['reviewer', 'list'],
      ['reviewer', 'remove', 'pat@agency.example'],
      ['token', 'list'],
    ]) {
      assertRefused(await runCommand(args, env), /as the server has it/);
    }
    const { code, stdout } = await runCommand(['check'], env);
    assert.equal(code, 1);
    assert.match(stdout, /^TO DO +A database\n.*as the server has it/);
    assert.equal(await hasDatabase(readSettings(env)), false);
    assert.deepEqual(readdirSync(env.DATA_DIR), []);
  });

  it('says so each time, until a server has run on that one', async (t) => {
    const env = await newEnv();
    for (const args of [
      ['reviewer', 'add', 'pat@agency.example'],
      ['token', 'add', 'records'],
      ['reviewer', 'list'],
    ]) {
      const { code, stderr } = await runCommand(args, env);
      assert.equal(code, 0);
      assert.match(stderr, /^No server has run on the database/);
    }
    const server = await startServer(env, { sampleReports: false });
    t.after(server.stop);
    const { stderr, stdout } = await server.run('reviewer', 'list');
    assert.equal(stderr, '');
    assert.match(stdout, /pat@agency/);
  });
});

onSqlite('a command', ({ newEnv }) => {
  const start = async (env) =>
    runCommand(['start'], { ...(await newEnv()), ...env });

  it('names a wrong setting', async () => {
    assertRefused(await start({ PORT: 'eighty' }), /^PORT must/);
  });

  it('names a port that is taken', async (t) => {
    const other = net.createServer();
    t.after(() => other.close());
    assertRefused(await start({ PORT: await listen(other) }), /set PORT/);
  });

  it('names a database that it cannot reach, but not its password', async () => {
    const url = `postgres://app:hunter2@127.0.0.1:${await freePort()}/reports`;
    const result = await start({ DATABASE_URL: url });
    assertRefused(result, /DATABASE_URL.*ECONNREFUSED/);
    assert.doesNotMatch(result.stderr, /hunter2/);
  });

  it('names a DATA_DIR that it cannot use', async () => {
    const { DATA_DIR } = await newEnv();
    const file = path.join(DATA_DIR, 'liquor-search.sqlite');
    writeFileSync(file, 'These are not the bytes of a database. '.repeat(50));
    assertRefused(await start({ DATA_DIR }), /DATA_DIR.*not a database/);
    assertRefused(await start({ DATA_DIR: file }), /DATA_DIR/);
  });

  it('keeps every county when the option is repeated', async () => {
    const args =
      'reviewer add pat@agency.example --counties Travis --counties Hays';
    const { stdout } = await runCommand(args.split(' '), await newEnv());
    assert.match(stdout, /reviewer for Hays, Travis/);
  });

  it('goes on when its output is no longer read', async () => {
    const env = await newEnv();
    await runCommand(['reviewer', 'add', 'pat@agency.example'], env);
    const args = ['server/cli.js', 'restore', '--finish'];
    const child = spawn(process.execPath, args, { env });
    child.stdout.destroy();
    assert.deepEqual(await once(child, 'exit'), [0, null]);
  });

  it('names a file that is not there, and keeps its own private', async () => {
    const env = await newEnv();
    const args = ['import', 'licenses', 'missing.csv'];
    const { code, stderr } = await runCommand(args, env);
    assert.equal(code, 1);
    assert.match(stderr, /^No server has run.*\n.*missing\.csv.*\.\n$/);
    const { mode } = statSync(path.join(env.DATA_DIR, 'liquor-search.sqlite'));
    assert.equal(mode & 0o077, 0);
  });
});
