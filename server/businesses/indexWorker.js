import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../db/open.js';
import { listedBusinesses } from '../licenses/queries.js';
import { buildIndex } from './index/buildIndex.js';

function buffersIn(value) {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return typeof value === 'object'
    ? Object.values(value).flatMap(buffersIn)
    : [];
}

const db = openDatabase(workerData.settings);
try {
  const index = await buildIndex(listedBusinesses(db), workerData.expectedRows);
  parentPort.postMessage(index, buffersIn(index));
} finally {
  await db.destroy();
}
