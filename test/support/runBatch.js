import { readdirSync } from 'node:fs';
import path from 'node:path';
import './freshStart.js';

const { BATCHES, JOURNEY_FOLDERS } = globalThis;

/**
 * Declares one share of the test files in the project's JOURNEY_FOLDERS. They then
 * load the app and start a server once between them.
 */
export default function runBatch(number) {
  JOURNEY_FOLDERS.flatMap((folder) =>
    readdirSync(folder).map((name) => path.join(folder, name)),
  )
    .filter((file) => file.endsWith('.test.js'))
    .filter((file, place) => place % BATCHES === number - 1)
    .forEach((file) =>
      describe(file, () => {
        jest.requireActual(path.resolve(file));
      }),
    );
}
