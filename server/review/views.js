import { PRIORITIES, REPORT_KINDS } from '../../rules/review.js';
import { priorityReason } from '../reports/cases/ranking.js';
import { KINDS } from './reportKinds.js';

const EXCERPT = /^.{0,200}/su;

export const viewOfCase = (record) => ({
  anonymous: Boolean(record.anonymous),
  assignee: record.assignee,
  businessId: record.businessId,
  caseNumber: record.caseNumber,
  category: record.category,
  closedAt: record.closedAt,
  county: record.county,
  duplicateOf: record.duplicateOf,
  hold: Boolean(record.hold),
  id: record.id,
  kind: record.kind,
  outcome: record.outcome,
  priority: PRIORITIES[record.urgency],
  priorityReason: priorityReason(record),
  receivedAt: record.receivedAt,
  refCode: record.refCode,
  status: record.status,
  trial: Boolean(record.trial),
  unread: Boolean(record.unread),
  version: record.version,
});

/** Makes `filed`, a report as it was filed, show how it now stands too. */
export function viewOf(record, filed, { reporter } = {}) {
  const { reporterFields } = KINDS[record.kind];
  // Spreading so many fields would be a tenth of an export's time.
  const view = Object.assign(filed, viewOfCase(record));
  view.placeName ??= filed.tradeName;
  view.placeAddress ??= filed.address;
  view.excerpt = EXCERPT.exec(filed.description)[0].replace(/\s+/g, ' ');
  if (!reporter) for (const name of reporterFields) view[name] = undefined;
  return view;
}

/** The views of these cases, in their order, less any that were just erased. */
export async function viewsOf(db, records, options) {
  const filed = {};
  for (const kind of REPORT_KINDS) {
    const ids = records.filter((one) => one.kind === kind).map(({ id }) => id);
    const rows = ids.length > 0 ? await KINDS[kind].findMany(db, ids) : [];
    filed[kind] = new Map(rows.map((row) => [row.id, row]));
  }
  return records.flatMap((record) => {
    const row = filed[record.kind].get(record.id);
    return row ? [viewOf(record, row, options)] : [];
  });
}
