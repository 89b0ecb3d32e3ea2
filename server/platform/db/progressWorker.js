// Prints how far an upgrade is. It is a thread of its own, since one statement
// can keep SQLite's thread busy for minutes.
import { statSync, writeSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

const EVERY_MS = 5000;

const startedAt = performance.now();
let step = 'the start of the upgrade';
parentPort.on('message', (name) => (step = name));

setInterval(() => {
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  const log = workerData && statSync(workerData, { throwIfNoEntry: false });
  const written = log ? `, ${Math.round(log.size / 1e6)} MB written` : '';
  writeSync(2, `Still at ${step}: ${seconds} s${written}.\n`);
}, EVERY_MS);
