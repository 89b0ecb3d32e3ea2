import { setTimeout as sleep } from 'node:timers/promises';
import { emptyLog } from './platform/db/disk.js';
import {
  backlogPercent,
  encryptBatch,
  endBacklog,
} from './platform/db/encryption/backlog.js';
import { clearLeftovers } from './platform/db/encryption/leftovers.js';
import { dropDeletedWords } from './reports/cases/wordQueries.js';
import { indexAgain } from './reports/indexAgain.js';

const onRows = (trx, table, keys) =>
  table === 'cases' && indexAgain(trx, keys.flat());

/**
 * Encrypts what an earlier release stored, from where the last run stopped, and
 * gives other work its turn between batches. `signal` stops it, with a rejection.
 */
export async function encryptOldData(
  db,
  { onProgress, pauseMs = 10, signal } = {},
) {
  if ((await backlogPercent(db)) === 100) return;
  const pause = () => sleep(pauseMs, undefined, { signal });
  while (await encryptBatch(db, onRows)) {
    onProgress?.(await backlogPercent(db));
    await pause();
  }
  await clearLeftovers(db, pause);
  await dropDeletedWords(db, pause);
  while (!(await emptyLog(db))) await pause();
  await endBacklog(db);
}
