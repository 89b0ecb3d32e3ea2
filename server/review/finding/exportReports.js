import { setImmediate as nextTurn } from 'node:timers/promises';
import { latestCaseNumber } from '../../../rules/breachRecord.js';
import { PRIORITIES, REPORT_KINDS } from '../../../rules/review.js';
import { audit, auditEach } from '../../platform/audit.js';
import { localTime } from '../../platform/localTime.js';
import { addendumText } from '../../reports/breach-reports/spreadsheet.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf, currentAccount, requireSupervisor } from '../access.js';
import { viewsOf } from '../views.js';
import { casesAfter } from './queries.js';

const BATCH = 200;

const COLUMNS = [
  ...['refCode', 'kind', 'category', 'status', 'priority', 'priorityReason'],
  ...['outcome', 'assignee', 'caseNumber', 'receivedAt', 'receivedAtLocal'],
  ...['occurredAt', 'occurredAtLocal', 'timeZone', 'closedAt', 'closedAtLocal'],
  ...['placeName', 'placeAddress', 'county', 'reportedPlace', 'description'],
  ...['businessId', 'duplicateOf', 'duplicateOfCode', 'unreportedFight'],
  ...['hold', 'trial', 'id', 'additions', 'channel'],
];

/** A row's place goes with its county. What was added may correct its answers. */
function toRow(view) {
  const { closedAt, kind, movedTo, occurredAt, receivedAt, timeZone } = view;
  return Object.assign(view, {
    additions: view[KINDS[kind].additions.field].map(addendumText).join('\n'),
    closedAtLocal: closedAt && localTime(closedAt, timeZone),
    occurredAtLocal: localTime(occurredAt, timeZone),
    policeCaseNo: view.addenda && latestCaseNumber(view),
    receivedAtLocal: localTime(receivedAt, timeZone),
    ...(movedTo && {
      placeAddress: movedTo.address,
      placeName: movedTo.name,
      reportedPlace: `${view.placeName}, ${view.placeAddress}`,
    }),
  });
}

/** Each batch is read with the rights that the caller has by then. */
async function* byAge(request, filters, { reporter, sort }) {
  const { db } = request.server;
  let after;
  do {
    const account = await currentAccount(request);
    if (reporter) requireSupervisor(account);
    const options = { after, limit: BATCH, sort };
    const records = await casesAfter(db, account, filters, options);
    if (reporter) {
      const ids = records.filter((one) => !one.anonymous).map(({ id }) => id);
      await auditEach(db, actorOf(account), 'reporter_details_exported', ids);
    }
    yield (await viewsOf(db, records, { reporter })).map(toRow);
    after = records[BATCH - 1]?.key;
    // SQLite answers without ever giving way to other requests.
    await nextTurn();
  } while (after);
}

async function* batchesOf(request, filters, { reporter, sort }) {
  if (sort !== 'priority') {
    return yield* byAge(request, filters, { reporter, sort });
  }
  for (const priority of filters.priority ? [filters.priority] : PRIORITIES) {
    yield* byAge(request, { ...filters, priority }, { reporter });
  }
}

/** Records an export, and resolves to its `{ columns, batches }`. */
export async function exportReports(request, filters, options) {
  const { account, server } = request;
  const { reporter = false } = options;
  if (reporter) requireSupervisor(account);
  const { kind, q } = filters;
  await audit(server.db, actorOf(account), 'reports_exported', kind ?? 'all', {
    // The words might be a report's own, and the audit record is never erased.
    filters: { ...filters, q: q && '…' },
    reporter,
  });
  const columns = (kind ? [kind] : REPORT_KINDS).flatMap((name) => [
    ...KINDS[name].csvColumns,
    ...(reporter ? KINDS[name].reporterFields : []),
  ]);
  return {
    batches: batchesOf(request, filters, options),
    columns: [...COLUMNS, ...columns],
  };
}
