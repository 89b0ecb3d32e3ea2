// Runs the tests: `node scripts/test.js [--server | --app] [SUBJECT...]`. A subject
// is any part of a test file's path, such as "breach".
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { testServer } from './testServer.js';

const { positionals: subjects, values: only } = parseArgs({
  allowPositionals: true,
  options: { app: { type: 'boolean' }, server: { type: 'boolean' } },
});

async function testApp() {
  const chosen = subjects.length > 0 ? ['--passWithNoTests', ...subjects] : [];
  const jest = spawn(
    process.execPath,
    ['node_modules/jest/bin/jest.js', ...chosen],
    { stdio: 'inherit' },
  );
  return (await once(jest, 'close'))[0] === 0;
}

if (!only.app && !(await testServer(subjects))) process.exitCode = 1;
if (!only.server && !(await testApp())) process.exitCode = 1;
