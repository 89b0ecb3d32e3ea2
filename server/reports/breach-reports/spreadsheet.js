import { formatMoment } from '../../../rules/time.js';
import { batchesSeenBy } from './listQueries.js';
import { withAddenda } from './record.js';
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
];

const addendumText = ({ at, filerName, policeCaseNo, text }) =>
  [
    `${at}, ${filerName}:`,
    policeCaseNo && `Police case number ${policeCaseNo}.`,
    text,
  ]
    .filter(Boolean)
    .join(' ');

const toRow = (report) => ({
  ...report,
  addenda: report.addenda.map(addendumText).join('\n'),
  occurredAtLocal: formatMoment(report.occurredAt, report.timeZone),
});

async function* rowBatches(db, filters) {
  for await (const reports of batchesSeenBy(db, filters)) {
    yield (await withAddenda(db, reports)).map(toRow);
  }
}

/** Every report that the account sees, newest first, for `sendCsv`. */
export const spreadsheetOf = (db, filters) => ({
  batches: rowBatches(db, filters),
  columns: COLUMNS,
  name: 'breach-reports',
});
