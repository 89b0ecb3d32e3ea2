import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Jest files of some subjects, or all. Prints only failures and the count. */
export async function testApp(subjects, workers) {
  const isWhole = subjects.length === 0;
  const jest = spawn(
    process.execPath,
    [
      'node_modules/jest/bin/jest.js',
      `--maxWorkers=${workers}`,
      ...(isWhole ? [] : ['--passWithNoTests', ...subjects]),
    ],
    {
      env: { ...process.env, ...(isWhole && { IN_BATCHES: 'true' }) },
      stdio: 'inherit',
    },
  );
  return (await once(jest, 'close'))[0] === 0;
}
