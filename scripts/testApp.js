import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { WHOLE_RUN } from '../jest.config.js';
import { ROOMY_HEAP } from './roomyHeap.js';

/** Runs the Jest files of some subjects, or all. Prints only failures and the count. */
export async function testApp(subjects, workers) {
  const jest = spawn(
    process.execPath,
    [
      ...ROOMY_HEAP,
      'node_modules/jest/bin/jest.js',
      `--maxWorkers=${workers}`,
      ...(subjects.length === 0
        ? [WHOLE_RUN]
        : ['--passWithNoTests', ...subjects]),
    ],
    { stdio: 'inherit' },
  );
  // The server's tests wait on one process after another, so they go first.
  setPriority(jest.pid, Math.min(getPriority() + 2, 19));
  return (await once(jest, 'close'))[0] === 0;
}
