// Runs the tests: `node scripts/test.js [--server | --app] [SUBJECT...]`. A subject
// is any part of a test file's path, such as "breach".
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { testApp } from './testApp.js';
import { testServer } from './testServer.js';

const { positionals: subjects, values: only } = parseArgs({
  allowPositionals: true,
  options: { app: { type: 'boolean' }, server: { type: 'boolean' } },
});

// A test spends part of its time waiting on a server, a database or a browser.
const workers = availableParallelism() + 2;
const passes = await Promise.all([
  only.app ? undefined : testServer(subjects, workers),
  only.server ? undefined : testApp(subjects, workers),
]);
const ranNothing = passes.every((passed) => passed === undefined);
if (ranNothing) console.log(`No test's path holds ${subjects.join(' or ')}.`);
if (ranNothing || passes.includes(false)) process.exitCode = 1;
