import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { connect } from '../server/platform/db/connect.js';
import { skipPostgres, startPostgres } from '../test/support/postgres.js';
import { ROOMY_HEAP } from './roomyHeap.js';
import { testFiles } from './testFiles.js';

const FOLDERS = [
  'test/system',
  'test/release',
  'server/test',
  'test/phones/projects',
  'rules',
];
const isSlow = (file) => /test\/system|licenses\/refresh/.test(file);
const FILES_WORTH_A_PROCESS = 3;
// A batch that hangs is ended, and what it printed shows how far it got.
const LONGEST_BATCH_MS = 20 * 60_000;

/** Runs a process that takes files from `waiting` until there are none. */
async function runBatch(waiting, env) {
  const files = [];
  const child = fork('test/support/runFiles.js', {
    env: { ...process.env, ...env },
    execArgv: [...ROOMY_HEAP, '--test-reporter=spec'],
    killSignal: 'SIGKILL',
    silent: true,
    timeout: LONGEST_BATCH_MS,
  });
  // These fill the time in which the app's longer tests are waiting.
  setPriority(child.pid, Math.min(getPriority() + 4, 19));
  child.on('message', () => {
    const file = waiting.shift() ?? '';
    files.push(file);
    child.send(file);
  });
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);

  const count = (what) =>
    Number(new RegExp(`^ℹ ${what} (\\d+)`, 'm').exec(stdout)?.[1] ?? 0);
  if (code !== 0) {
    const failures = stdout.slice(
      Math.max(stdout.indexOf('✖ failing tests'), 0),
    );
    console.log(`Among ${files.join(' ')}\n${failures}${stderr}`);
  }
  return {
    failed: code === 0 ? 0 : Math.max(count('fail'), 1),
    passed: count('pass'),
    skipped: count('skipped'),
  };
}

/** Migrates the database of which new ones are copies. Resolves to another's URL. */
async function prepare(postgres) {
  const url = await postgres.newDatabase();
  const db = await connect({ databaseUrl: new URL('template1', url).href });
  await db.destroy();
  return url;
}

/** Runs the node:test files of some subjects, or all. Prints only failures and the count. */
export async function testServer(subjects, workers) {
  const files = testFiles(FOLDERS, subjects).sort(
    (a, b) => isSlow(b) - isSlow(a),
  );
  if (files.length === 0) return undefined;

  if (skipPostgres) console.log(`Skipping its tests: ${skipPostgres}`);
  const postgres = skipPostgres ? undefined : await startPostgres();
  const env = {
    NODE_ENV: 'test',
    TEST_POSTGRES_URL: postgres && (await prepare(postgres)),
  };
  const length = Math.min(
    workers,
    Math.ceil(files.length / FILES_WORTH_A_PROCESS),
  );
  const results = await Promise.all(
    Array.from({ length }, () => runBatch(files, env)),
  );
  await postgres?.stop();

  const total = (what) => results.reduce((sum, one) => sum + one[what], 0);
  console.log(
    `Server: ${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`,
  );
  return total('failed') === 0;
}
