import { HOUR_MS } from '../../rules/time.js';
import { currentDataset, findPermit } from '../directory/licenses/queries.js';
import { takeLock } from '../platform/db/dialect.js';
import { settle } from '../platform/mail/outbox.js';
import {
  deleteCases,
  findCase,
  lockCases,
  updateCase,
} from '../reports/cases/queries.js';
import { deleteWords } from '../reports/cases/wordQueries.js';
import { deleteEvents } from '../reports/history/queries.js';
import { recordEvent, REPORTER } from '../reports/history/recordEvent.js';
import { KINDS } from '../reports/kinds.js';
import { changesOf } from '../review/working/planChange.js';
import { DEMO_PERMIT, DEMO_REVIEWER_EMAIL } from './demo.js';
import { FEATURED } from './featured.js';
import { fileStory } from './sampleReports/fileStory.js';
import { STORIES } from './sampleReports/stories.js';
import { sampleRows } from './sampleRows.js';

// The app's ids are random, so these tell the sample's reports from people's.
const REPORTS = STORIES.map((story, index) => ({
  ...story,
  id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
}));

/** The demonstration holder's bar, of which only citizens tell, and then others. */
function barPermits() {
  const bars = sampleRows(new Date().getFullYear())
    .rows.slice(FEATURED.length)
    .filter((row) => row.class === 'MB' && row.licenseStatus === 'Active')
    .filter((row, index) => index % 4 === 0);
  return [DEMO_PERMIT, ...bars.map(({ number }) => number)];
}

/** The event and the columns of one of a story's later steps. */
function stepOf(record, { answer, ask, note, ...wanted }, moment) {
  const at = new Date(moment).toISOString();
  const by = (type, data, actor = DEMO_REVIEWER_EMAIL) => ({
    actor,
    at,
    data,
    type,
  });
  if (note) return [by('note', { text: note })];
  if (ask) return [by('agency_message', { text: ask })];
  if (answer) {
    const data = { photoIds: [], text: answer };
    return [by('reporter_message', data, REPORTER), { unread: 1 }];
  }
  const hoursToClose = (moment - Date.parse(record.receivedAt)) / HOUR_MS;
  return [
    by('changed', changesOf(record, wanted)),
    {
      ...wanted,
      hold: Number(wanted.hold ?? record.hold),
      ...(wanted.outcome && { closedAt: at, hoursToClose }),
    },
  ];
}

async function work(trx, { daysAgo, id, kind, then = [] }) {
  const opened = await findCase(trx, kind, { id });
  let record = await updateCase(trx, opened, { toAnnounce: 0 });
  let moment = Date.parse(record.receivedAt);
  for (const step of then) {
    moment += daysAgo * 2 * HOUR_MS;
    record = await recordEvent(trx, record, ...stepOf(record, step, moment));
  }
}

/** Gives the sample its fictional reports, once. They cause no mail. */
export async function loadSampleReports(db) {
  const confirmations = await db.transaction().execute(async (trx) => {
    await takeLock(trx, 'sample reports');
    const [{ id, kind }] = REPORTS;
    const isWanted =
      (await currentDataset(trx))?.sample &&
      !(await findCase(trx, kind, { id }));
    if (!isWanted) return [];

    const permits = barPermits();
    const held = [];
    for (const report of REPORTS) {
      const number = permits[report.at];
      const permit = number && (await findPermit(trx, number));
      held.push(await fileStory(trx, report, permit));
      await work(trx, report);
    }
    return held.filter(Boolean);
  });
  for (const message of confirmations) await settle(db, message, {});
}

/** A license listener: the fictional reports go with the fictional businesses. */
export async function dropSampleReports(trx, { sampleRetired }) {
  if (!sampleRetired) return;
  for (const [kind, { erase }] of Object.entries(KINDS)) {
    const ids = REPORTS.filter((one) => one.kind === kind).map(({ id }) => id);
    const keys = (await lockCases(trx, kind, ids)).map(({ key }) => key);
    if (keys.length === 0) continue;
    await erase(trx, ids);
    await deleteEvents(trx, keys);
    await deleteWords(trx, keys);
    await deleteCases(trx, keys);
  }
}
