import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEVICES } from '../jest.config.js';
import { inBatches } from './batches.js';
import { ROOMY_HEAP } from './roomyHeap.js';
import { testFiles } from './testFiles.js';

/** Runs the Jest files of some subjects, or all. Prints only failures and the count. */
export async function testApp(subjects, workers) {
  const batches = {};
  const files = [];
  for (const [device, { alone, batched, sizes }] of Object.entries(DEVICES)) {
    inBatches(testFiles(batched, subjects), sizes).forEach((batch, place) => {
      const name = device + (place + 1);
      batches[name] = batch;
      files.push(`test/batches/${name}.js`);
    });
    files.push(...testFiles(alone, subjects));
  }
  if (files.length === 0) return undefined;

  const jest = spawn(
    process.execPath,
    [
      ...ROOMY_HEAP,
      'node_modules/jest/bin/jest.js',
      `--maxWorkers=${workers}`,
      ...files,
    ],
    {
      env: { ...process.env, TEST_BATCHES: JSON.stringify(batches) },
      stdio: 'inherit',
    },
  );
  return (await once(jest, 'close'))[0] === 0;
}
