import { setImmediate as nextTurn } from 'node:timers/promises';
import { PRIORITIES, REPORT_KINDS } from '../../../rules/review.js';
import { groupBy } from '../../directory/files/groupBy.js';
import { audit } from '../../platform/audit.js';
import { addendumText } from '../../reports/breach-reports/spreadsheet.js';
import { eventsOf } from '../../reports/history/queries.js';
import { actorOf, requirePerson } from '../access.js';
import { KINDS } from '../reportKinds.js';
import { viewsOf } from '../views.js';
import { casesAfter } from './queries.js';

const BATCH = 200;

const COLUMNS = [
  ...['refCode', 'kind', 'category', 'status', 'priority', 'priorityReason'],
  ...['outcome', 'assignee', 'caseNumber', 'receivedAt', 'occurredAt'],
  ...['timeZone', 'closedAt', 'placeName', 'placeAddress', 'county'],
  ...['description', 'businessId', 'duplicateOf', 'hold', 'trial', 'id'],
  'additions',
];

const COLUMNS_OF = {
  breach: [
    ...['permitNumber', 'ownerName', 'locationOnPremises', 'serious'],
    ...['injuries', 'personsInvolved', 'policeCalled', 'policeCaseNo'],
    ...['policeAgency', 'dueAt', 'late'],
  ],
  complaint: ['anonymous', 'lat', 'lon', 'locationPrecision'],
};

const additionText = ({ at, data: { policeCaseNo, text } }) =>
  addendumText({ at, policeCaseNo, text });

/** Each report with what was added to it, which may correct its answers. */
async function rowsOf(db, records, reporter) {
  const added = [];
  for (const [kind, own] of groupBy(records, (record) => record.kind)) {
    const ids = own.map(({ id }) => id);
    added.push(
      ...(await eventsOf(db, kind, ids, [KINDS[kind].additions.type])),
    );
  }
  const byReport = groupBy(added, ({ reportId }) => reportId);
  return (await viewsOf(db, records, { reporter })).map((view) => ({
    ...view,
    additions: byReport.get(view.id)?.map(additionText).join('\n'),
  }));
}

async function* byAge(db, filters, { reporter, sort }) {
  let after;
  do {
    const records = await casesAfter(db, filters, {
      after,
      limit: BATCH,
      sort,
    });
    yield await rowsOf(db, records, reporter);
    after = records[BATCH - 1]?.key;
    // SQLite answers without ever giving way to other requests.
    await nextTurn();
  } while (after);
}

async function* batchesOf(db, filters, { reporter, sort }) {
  if (sort !== 'priority') return yield* byAge(db, filters, { reporter, sort });
  for (const priority of filters.priority ? [filters.priority] : PRIORITIES) {
    yield* byAge(db, { ...filters, priority }, { reporter });
  }
}

/** Records an export, and resolves to its `{ columns, batches }`. */
export async function exportReports(db, account, filters, options) {
  const { reporter = false } = options;
  if (reporter) requirePerson(account);
  const { q, ...recorded } = filters;
  await audit(db, actorOf(account), 'reports_exported', filters.kind ?? 'all', {
    // The words might be a report's own, and the audit record is never erased.
    filters: { ...recorded, q: q && '…' },
    reporter,
  });
  const columns = (filters.kind ? [filters.kind] : REPORT_KINDS).flatMap(
    (kind) => [
      ...COLUMNS_OF[kind],
      ...(reporter ? KINDS[kind].reporterFields : []),
    ],
  );
  return {
    batches: batchesOf(db, filters, options),
    columns: [...COLUMNS, ...columns],
  };
}
