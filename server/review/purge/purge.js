import { setTimeout as sleep } from 'node:timers/promises';
import { REPORT_KINDS } from '../../../rules/review.js';
import { texasDay } from '../../../rules/time.js';
import { audit, OPERATOR } from '../../platform/audit.js';
import OperatorError from '../../platform/OperatorError.js';
import {
  countClosed,
  emptyCases,
  lockErasable,
} from '../../reports/cases/eraseQueries.js';
import {
  deleteWords,
  dropDeletedWords,
} from '../../reports/cases/wordQueries.js';
import { describeOlderReports } from '../../reports/cases/openCase.js';
import { deleteEvents } from '../../reports/history/queries.js';
import { day, endOf, startOf } from '../days.js';
import { KINDS } from '../reportKinds.js';
import { rewriteFile } from './queries.js';
import { eraseSavedMail } from './savedMail.js';

const BATCH = 200;
const PAUSE_MS = 5;

function cutOff(before) {
  if (!day.safeParse(before).success) {
    throw new OperatorError(`“${before}” is not a day. Give it as YYYY-MM-DD.`);
  }
  const tomorrow = texasDay(Date.parse(endOf(texasDay(Date.now()))));
  if (before > tomorrow) {
    throw new OperatorError(
      `The day can be no later than tomorrow, which in Texas is ${tomorrow}.`,
    );
  }
  return startOf(before);
}

/** `{ erasable, held }`: how many reports were closed before that day. */
export async function countPurge(db, before) {
  const counts = await countClosed(db, cutOff(before));
  const countOf = (hold) => counts.find((row) => row.hold === hold)?.count ?? 0;
  return { erasable: countOf(0), held: countOf(1) };
}

async function erase(trx, records, before) {
  for (const kind of REPORT_KINDS) {
    const ids = records.filter((one) => one.kind === kind).map(({ id }) => id);
    if (ids.length > 0) await KINDS[kind].erase(trx, ids);
  }
  const keys = records.map(({ key }) => key);
  await deleteEvents(trx, keys);
  await deleteWords(trx, keys);
  await emptyCases(trx, keys);
  for (const { id } of records) {
    await audit(trx, OPERATOR, 'report_erased', id, { before });
  }
}

/**
 * Erases the reports that were closed before that day and are not on hold, and
 * resolves to their number. A run that was cut short is finished by the next.
 */
export async function purgeReports({ db, settings }, before, onProgress) {
  const closedBefore = cutOff(before);
  // Their counts must be taken first, if no server has started since an upgrade.
  await describeOlderReports(db);
  let after = 0;
  let erased = 0;
  for (;;) {
    const records = await db.transaction().execute(async (trx) => {
      const next = await lockErasable(trx, closedBefore, {
        after,
        limit: BATCH,
      });
      if (next.length > 0) await erase(trx, next, before);
      return next;
    });
    if (records.length === 0) break;
    after = records.at(-1).key;
    erased += records.length;
    onProgress?.(erased);
    // A running server gets its turn to write.
    await sleep(PAUSE_MS);
  }
  await eraseSavedMail(db, settings);
  await dropDeletedWords(db);
  await rewriteFile(db);
  return erased;
}
