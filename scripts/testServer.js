import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { connect } from '../server/platform/db/connect.js';
import { skipPostgres, startPostgres } from '../test/support/postgres.js';
import { ROOMY_HEAP } from './roomyHeap.js';

// The slowest first.
const FOLDERS = [
  'test/system',
  'test/release',
  'server/test',
  'test/phones/projects',
  'rules',
];
// A batch that hangs is ended, and what it printed shows how far it got.
const LONGEST_BATCH_MS = 20 * 60_000;

/** Files share a process, since loading the server takes longer than most tests. */
const inBatches = (files, workers) =>
  files
    .slice(0, workers)
    .map((_, batch) => files.filter((_, place) => place % workers === batch));

const runBatch = (files, env) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      [
        ...ROOMY_HEAP,
        '--test-reporter=spec',
        'test/support/runFiles.js',
        ...files,
      ],
      {
        env: { ...process.env, ...env },
        killSignal: 'SIGKILL',
        maxBuffer: Infinity,
        timeout: LONGEST_BATCH_MS,
      },
      (error, stdout, stderr) => {
        const count = (what) =>
          Number(new RegExp(`^ℹ ${what} (\\d+)`, 'm').exec(stdout)?.[1] ?? 0);
        if (error) {
          const failures = stdout.slice(
            Math.max(stdout.indexOf('✖ failing tests'), 0),
          );
          console.log(`Among ${files.join(' ')}\n${failures}${stderr}`);
        }
        resolve({
          failed: error ? Math.max(count('fail'), 1) : 0,
          passed: count('pass'),
          skipped: count('skipped'),
        });
      },
    ),
  );

/** Migrates the database of which new ones are copies. Resolves to another's URL. */
async function prepare(postgres) {
  const url = await postgres.newDatabase();
  const db = await connect({ databaseUrl: new URL('template1', url).href });
  await db.destroy();
  return url;
}

/** Runs the node:test files of some subjects, or all. Prints only failures and the count. */
export async function testServer(subjects, workers) {
  const isWanted = (file) =>
    subjects.length === 0 ||
    subjects.some((one) => file.toLowerCase().includes(one.toLowerCase()));
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .map((file) => path.join(folder, file))
      .sort(),
  ).filter((file) => file.endsWith('.test.js') && isWanted(file));
  if (files.length === 0) return true;

  if (skipPostgres) console.log(`Skipping its tests: ${skipPostgres}`);
  const postgres = skipPostgres ? undefined : await startPostgres();
  const env = {
    NODE_ENV: 'test',
    TEST_POSTGRES_URL: postgres && (await prepare(postgres)),
  };
  const results = await Promise.all(
    inBatches(files, workers).map((batch) => runBatch(batch, env)),
  );
  await postgres?.stop();

  const total = (what) => results.reduce((sum, one) => sum + one[what], 0);
  console.log(
    `Server: ${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`,
  );
  return total('failed') === 0;
}
