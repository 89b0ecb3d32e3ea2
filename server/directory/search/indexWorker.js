import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../../platform/db/open.js';
import { allAliases } from '../aliases/queries.js';
import { aliasesAmong } from '../aliases/targets.js';
import { listedBusinesses } from '../licenses/queries.js';
import { violationCounts } from '../violations/queries.js';
import { buildIndex } from './index/buildIndex.js';

function buffersIn(value) {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return typeof value === 'object'
    ? Object.values(value).flatMap(buffersIn)
    : [];
}

// Closes the database, and frees its cache, before the costliest part of the build.
async function* readBusinesses(db) {
  const aliases = await allAliases(db);
  for await (const batch of listedBusinesses(db)) {
    for (const business of batch) {
      business.aliases = aliasesAmong(aliases, business);
    }
    yield batch;
  }
  await db.destroy();
}

const { expectedRows, settings, withIndex } = workerData;
const db = openDatabase(settings);
try {
  const counts = await violationCounts(db);
  const index =
    withIndex && (await buildIndex(readBusinesses(db), expectedRows));
  parentPort.postMessage({ counts, index }, buffersIn(index));
} finally {
  await db.destroy();
}
