import { setImmediate } from 'node:timers/promises';
import { latestCaseNumber } from '../../../rules/breachRecord.js';
import { localTime } from '../../platform/localTime.js';
import { batchesSeenBy } from './queries.js';
import { asSeenBy } from './record.js';
import { storedReport } from './schemas.js';

const COLUMNS = [
  'refCode',
  'tradeName',
  'address',
  'occurredAtLocal',
  ...Object.keys(
    storedReport.omit({
      address: true,
      refCode: true,
      tradeName: true,
      userId: true,
    }).shape,
  ),
  'addenda',
  'outcome',
];

/** What was added to a report, on one line. Without `filerName`, it names nobody. */
export const addendumText = ({ at, filerName, policeCaseNo, text }) =>
  [
    filerName ? `${at}, ${filerName}:` : `${at}:`,
    policeCaseNo && `Police case number ${policeCaseNo}.`,
    text,
  ]
    .filter(Boolean)
    .join(' ');

const toRow = (report) => ({
  ...report,
  addenda: report.addenda.map(addendumText).join('\n'),
  occurredAtLocal: localTime(report.occurredAt, report.timeZone),
  policeCaseNo: latestCaseNumber(report),
});

async function* rowBatches(db, filters) {
  for await (const reports of batchesSeenBy(db, filters)) {
    yield (await asSeenBy(db, filters, reports)).map(toRow);
    // SQLite answers at once, and would leave other requests no turn.
    await setImmediate();
  }
}

/** Every report that the account sees, newest first, for `sendCsv`. */
export const spreadsheetOf = (db, filters) => ({
  batches: rowBatches(db, filters),
  columns: COLUMNS,
  name: 'breach-reports',
});
