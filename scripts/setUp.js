// Installs what a checkout lacks, and builds the browser app if it has changed. It
// runs before `npm start` and `npm test`, when no dependency may be there yet.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';

const packagesIn = (file) =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};

const installed = packagesIn('node_modules/.package-lock.json');
const isInstalled = Object.entries(packagesIn('package-lock.json')).every(
  ([folder, { optional, version }]) =>
    !folder.includes('node_modules') ||
    optional ||
    (folder in installed && installed[folder].version === version),
);

const SOURCES = ['app/desk', 'app/scripts', 'app/src', 'app/web', 'rules'];
const changedAt = (file) =>
  statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const builtAt = changedAt('app/dist/desk/index.html');
const isBuilt = SOURCES.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
)
  .concat('package-lock.json')
  .every((file) => changedAt(file) < builtAt);

function npm(...args) {
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...args],
    { stdio: 'inherit' },
  );
  if (status !== 0) process.exit(status ?? 1);
}

if (!isInstalled) {
  console.log('Installing. The first time, this takes a few minutes.');
  npm('ci', '--include=dev');
} else if (!isBuilt) {
  npm('run', '--silent', 'prepare');
}
