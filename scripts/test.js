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
const cores = availableParallelism();
const passes = await Promise.all([
  only.app ||
    testServer(subjects, only.server ? cores + 1 : Math.ceil(cores * 0.75)),
  only.server || testApp(subjects, only.app ? cores + 1 : cores),
]);
if (passes.includes(false)) process.exitCode = 1;
