import { readFile, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { REPORT_KINDS } from '../../../rules/review.js';
import { texasDay } from '../../../rules/time.js';
import { audit, OPERATOR } from '../../platform/audit.js';
import { emptyLog } from '../../platform/db/disk.js';
import { savedMail } from '../../platform/mail/transports.js';
import OperatorError from '../../platform/OperatorError.js';
import {
  countClosed,
  emptyCases,
  isAnyErased,
  lockErasable,
} from '../../reports/cases/queries.js';
import {
  deleteWords,
  dropDeletedWords,
} from '../../reports/cases/wordQueries.js';
import { describeOlderReports } from '../../reports/cases/openCase.js';
import { deleteSomePhotos } from '../../reports/complaints/queries.js';
import { deleteEvents } from '../../reports/history/queries.js';
import { day, endOf, startOf } from '../days.js';
import { KINDS } from '../../reports/kinds.js';

// SQLite writes zeros over all that is deleted, through its log. So a transaction
// is small: it holds up no server, and fits on a disk that is down to its reserve.
const REPORTS_AT_ONCE = 25;
const PHOTOS_AT_ONCE = 2;
const PAUSE_MS = 8;
const LONG_READER_MS = 30_000;

const CODE = /\b[0-9A-Z]{8}\b/g;
const SOFT_LINE_BREAK = /=\r\n/g;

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

/** One transaction's work. Resolves to the cases that it erased, or to undefined at the end. */
async function eraseNext(trx, { after, before, closedBefore }) {
  const next = await lockErasable(trx, closedBefore, {
    after,
    limit: REPORTS_AT_ONCE,
  });
  if (next.length === 0) return undefined;
  const ids = next.flatMap(({ id, kind }) => (kind === 'complaint' ? id : []));
  const photos =
    ids.length && (await deleteSomePhotos(trx, ids, PHOTOS_AT_ONCE));
  if (photos === PHOTOS_AT_ONCE) return [];
  await erase(trx, next, before);
  return next;
}

/** Deletes the e-mails that a trial saved as files, if they name an erased report. */
async function eraseSavedMail(db, settings) {
  for (const file of await savedMail(settings)) {
    const saved = await readFile(file, 'latin1').catch(() => '');
    const codes = [...new Set(saved.replace(SOFT_LINE_BREAK, '').match(CODE))];
    if (codes.length > 0 && (await isAnyErased(db, codes))) {
      await rm(file, { force: true });
    }
  }
}

/**
 * Erases the reports that were closed before that day and are not on hold, and
 * resolves to their number. A run that was cut short is finished by the next.
 */
export async function purgeReports({ db, settings }, before, onProgress) {
  const closedBefore = cutOff(before);
  // Their counts must be taken first, if no server has started since an upgrade.
  await describeOlderReports(db, KINDS);
  // A running server is spared copying the log, and gets its turn to write.
  const pause = () => emptyLog(db, 0).then(() => sleep(PAUSE_MS));
  let after = 0;
  let erased = 0;
  for (;;) {
    const records = await db
      .transaction()
      .execute((trx) => eraseNext(trx, { after, before, closedBefore }));
    if (!records) break;
    after = records.at(-1)?.key ?? after;
    erased += records.length;
    onProgress?.(erased);
    await pause();
  }
  await eraseSavedMail(db, settings);
  await dropDeletedWords(db, pause);
  if (!(await emptyLog(db, LONG_READER_MS))) {
    throw new OperatorError(
      'The reports are erased, but a long reader, such as a backup, keeps their bytes in the database’s files. Run purge again when it has ended.',
    );
  }
  return erased;
}
