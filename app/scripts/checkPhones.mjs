// All of a phone build that needs no SDK: autolinking, and release bundles that
// compile to Hermes bytecode and file a report, for both platforms.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { createRequire, SourceMap } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findHermesGaps } from './hermesGaps.mjs';

const require = createRequire(import.meta.url);
const app = path.join(import.meta.dirname, '..');
const packageFolder = (name) => path.join(app, '../node_modules', name);

const API_URL = 'https://reports.example.gov';
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Read in each library's source: it checks first, or the app never gets there.
const HARMLESS_GAPS = {
  axios: ['ReadableStream'],
  i18next: [
    'Intl.ListFormat',
    'Intl.Locale',
    // device/plurals.js supplies it.
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
  ],
  'intl-pluralrules': ['Intl.PluralRules'],
  'mobx-react-lite': ['FinalizationRegistry'],
  uuid: ['crypto.randomUUID'],
};

const run = (command, args, cwd = app) =>
  execFileSync(command, args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, API_URL },
    maxBuffer: Infinity,
  });

const reactNative = (...args) =>
  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    ...args,
  ]);

function harmfulGaps(script, sourceMap) {
  return findHermesGaps(script).flatMap(({ column, line, name }) => {
    const { originalLine, originalSource } = sourceMap.findEntry(
      line - 1,
      column,
    );
    const library = originalSource.match(
      /.*node_modules[\\/]((?:@[^\\/]+[\\/])?[^\\/]+)/,
    )?.[1];
    return HARMLESS_GAPS[library]?.includes(name)
      ? []
      : `${name} at ${originalSource}:${originalLine + 1}`;
  });
}

function checkBundle(platform, language, folder) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map((type) =>
    path.join(folder, `${platform}.${type}`),
  );
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
  );
  const script = readFileSync(bundle, 'utf8');
  assert(script.includes(API_URL), 'API_URL did not reach the bundle.');

  const sourceMap = JSON.parse(readFileSync(map, 'utf8'));
  const desk = sourceMap.sources.filter((file) =>
    file.startsWith(path.join(app, 'desk')),
  );
  assert(desk.length === 0, `The desk is in the bundle:\n${desk.join('\n')}`);

  const gaps = harmfulGaps(script, new SourceMap(sourceMap));
  assert(gaps.length === 0, `Hermes lacks:\n${gaps.join('\n')}`);

  const hermesc = path.join(
    packageFolder('hermes-compiler'),
    'hermesc',
    HERMESC[process.platform],
  );
  run(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);
  run(
    process.execPath,
    ['test/phones/bundles/fileReport.js', platform, bundle, API_URL, language],
    path.dirname(app),
  );
  console.log(
    `${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode; filed a report in ${language}`,
  );
}

function checkAutolinking() {
  const { dependencies, project } = JSON.parse(reactNative('config'));
  assert(project.android && project.ios, 'A platform project was not found.');

  const native = Object.keys(require('../package.json').dependencies).filter(
    (name) =>
      existsSync(path.join(packageFolder(name), 'android/build.gradle')),
  );
  for (const name of native) {
    const { android, ios } = dependencies[name]?.platforms ?? {};
    assert(android && ios, `${name} is not linked on both platforms.`);
  }
  console.log(
    `autolinking: ${native.length} native libraries on both platforms`,
  );
}

const folder = mkdtempSync(path.join(tmpdir(), 'phone-bundles-'));
try {
  checkAutolinking();
  checkBundle('android', 'es', folder);
  checkBundle('ios', 'en', folder);
} finally {
  rmSync(folder, { force: true, recursive: true });
}
