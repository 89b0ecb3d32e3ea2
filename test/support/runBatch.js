import path from 'node:path';
import './freshStart.js';

/**
 * Declares the test files that scripts/batches.js gave to a batch. They then load
 * the app and start a server once between them.
 */
export default function runBatch(name) {
  for (const file of JSON.parse(process.env.TEST_BATCHES)[name]) {
    describe(file, () => {
      jest.requireActual(path.resolve(file));
    });
  }
}
