// Runs the node:test suites. Given a folder, Node 20 would also run their helpers.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDERS = ['rules', 'server/test', 'test/system', 'test/phones/projects'];

const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file)),
);
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', ...files],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
