// Babel makes the same of a file for iOS as for Android, but Jest would have it do so
// for each project. So the two share what it makes.
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { createTransformer } from 'babel-jest';
import { digest } from '../../../server/platform/digest.js';

const configFile = path.resolve('app/babel.config.js');
const eager = createTransformer({ configFile });

// As under Metro, a library loads each of its files when it is first used.
const LIBRARY = /node_modules\/(?!@?react-native\/)/;
const lazy = createTransformer({
  configFile,
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: () => true },
    ],
  ],
});

const TOOLS = digest(
  'phones',
  [configFile, import.meta.filename, 'package-lock.json'].map((file) =>
    readFileSync(file, 'utf8'),
  ),
);
const getCacheKey = (text, file, { instrument }) =>
  digest(TOOLS, file, instrument, text);

/** Takes a file for this process, or gives the one that has it a while to finish. */
function takeOrWaitFor(shared) {
  if (mkdirSync(`${shared}.taken`, { recursive: true })) return;
  const never = new Int32Array(new SharedArrayBuffer(4));
  for (let tries = 0; tries < 100 && !existsSync(shared); tries += 1) {
    Atomics.wait(never, 0, 0, 50);
  }
}

function transform(text, file, options) {
  const key = getCacheKey(text, file, options);
  const shared = path.join(options.config.cacheDirectory, `phones-${key}`);
  takeOrWaitFor(shared);
  if (existsSync(shared)) return JSON.parse(readFileSync(shared, 'utf8'));
  const made = (LIBRARY.test(file) ? lazy : eager).process(text, file, options);
  writeFileSync(`${shared}.${process.pid}`, JSON.stringify(made));
  renameSync(`${shared}.${process.pid}`, shared);
  return made;
}

export default { canInstrument: true, getCacheKey, process: transform };
