import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../../platform/db/open.js';
import { readIndex } from './readIndex.js';

function buffersIn(value) {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return typeof value === 'object'
    ? Object.values(value).flatMap(buffersIn)
    : [];
}

const { settings, ...task } = workerData;
const db = openDatabase(settings);
try {
  // Closing the database frees its cache before the costliest part of the build.
  const read = await readIndex(db, task, () => db.destroy());
  parentPort.postMessage(read, buffersIn(read.index));
} finally {
  await db.destroy();
}
