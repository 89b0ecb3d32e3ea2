// Runs the tests: `node scripts/test.js [--server | --app] [SUBJECT...]`. A subject
// is any part of a test file's path, such as "breach".
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { skipPostgres, startPostgres } from '../test/support/postgres.js';

// Given a folder, Node 20 would also run the tests' helpers.
const NODE_TESTS = [
  'rules',
  'server/test',
  'test/system',
  'test/release',
  'test/phones/projects',
];

const { positionals: subjects, values: only } = parseArgs({
  allowPositionals: true,
  options: { app: { type: 'boolean' }, server: { type: 'boolean' } },
});
const isWanted = (file) =>
  subjects.length === 0 ||
  subjects.some((subject) =>
    file.toLowerCase().includes(subject.toLowerCase()),
  );
// Tests spend much of their time waiting on one another's processes.
const workers = availableParallelism() + 1;

async function node(args, env) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'close');
  if (code !== 0) process.exitCode = 1;
}

async function testServer() {
  const files = NODE_TESTS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) =>
      path.join(folder, file),
    ),
  ).filter((file) => file.endsWith('.test.js') && isWanted(file));
  if (files.length === 0) return;

  const postgres = skipPostgres ? undefined : await startPostgres();
  await node(
    [
      '--test',
      `--test-concurrency=${workers}`,
      '--test-reporter=./test/support/quietReporter.js',
      ...files,
    ],
    { TEST_POSTGRES_URL: await postgres?.newDatabase() },
  );
  await postgres?.stop();
}

const testApp = () =>
  node([
    'node_modules/jest/bin/jest.js',
    `--maxWorkers=${workers}`,
    ...(subjects.length > 0 ? ['--passWithNoTests', ...subjects] : []),
  ]);

if (!only.app) await testServer();
if (!only.server) await testApp();
