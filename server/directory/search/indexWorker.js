import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../../platform/db/open.js';
import { allAliases } from '../aliases/queries.js';
import { aliasesAmong } from '../aliases/targets.js';
import { listedBusinesses } from '../licenses/queries.js';
import { buildIndex } from './index/buildIndex.js';

function buffersIn(value) {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return typeof value === 'object'
    ? Object.values(value).flatMap(buffersIn)
    : [];
}

// Closes the database, and frees its cache, before the costliest part of the build.
async function* readBusinesses(settings) {
  const db = openDatabase(settings);
  try {
    const aliases = await allAliases(db);
    for await (const batch of listedBusinesses(db)) {
      for (const business of batch) {
        business.aliases = aliasesAmong(aliases, business);
      }
      yield batch;
    }
  } finally {
    await db.destroy();
  }
}

const { expectedRows, settings } = workerData;
const index = await buildIndex(readBusinesses(settings), expectedRows);
parentPort.postMessage(index, buffersIn(index));
