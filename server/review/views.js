import { fullAddress } from '../../rules/businesses.js';
import { PRIORITIES } from '../../rules/review.js';
import { zoneOfCounty } from '../../rules/time.js';
import { groupBy } from '../directory/files/groupBy.js';
import { findBusiness } from '../directory/licenses/queries.js';
import { reporterMask } from '../reports/cases/masking.js';
import { priorityReason } from '../reports/cases/ranking.js';
import { eventsOf } from '../reports/history/queries.js';
import { KINDS } from '../reports/kinds.js';

const EXCERPT = /^.{0,200}/su;

/** A report's working state, with nothing that anyone wrote in it. */
export const viewOfCase = (record) => ({
  anonymous: Boolean(record.anonymous),
  assignee: record.assignee,
  businessId: record.businessId,
  caseNumber: record.caseNumber,
  category: record.category,
  channel: record.channel,
  closedAt: record.closedAt,
  county: record.county,
  duplicateOf: record.duplicateOf,
  hold: Boolean(record.hold),
  id: record.id,
  kind: record.kind,
  outcome: record.outcome,
  priority: PRIORITIES[record.urgency],
  priorityReason: priorityReason(record.priorityRule),
  receivedAt: record.receivedAt,
  refCode: record.refCode,
  status: record.status,
  trial: Boolean(record.trial),
  unread: Boolean(record.unread),
  version: record.version,
});

/** The business that a reviewer attached it to, in place of the one it named. */
async function movedTo(db, { businessId }, filed) {
  // Two ids mean one business once those have been merged.
  const named = filed.businessId && (await findBusiness(db, filed.businessId));
  const business = await findBusiness(db, businessId);
  if (!business || business.id === named?.id) return null;
  return { address: fullAddress(business), name: business.tradeName };
}

const hasOtherBusiness = ({ businessId, kind }, filed) =>
  kind === 'complaint' && businessId && businessId !== filed.businessId;

/** Takes the reporter out of a view that has its additions. */
function hideReporter(view, { fields, mask }) {
  const { additions, reporterFields } = KINDS[view.kind];
  const added = view[additions.field];
  for (const name of fields) view[name] = mask(view[name]);
  for (const addition of added) {
    addition.policeCaseNo = mask(addition.policeCaseNo);
    addition.text = mask(addition.text);
  }
  for (const part of [view, ...added]) {
    for (const name of reporterFields) part[name] = undefined;
  }
}

/** Makes `filed`, a report as it was filed, show how it now stands too. */
function viewOf(record, filed, { events, moved, reporter }) {
  const { additions, typedFields } = KINDS[record.kind];
  const hiding = !reporter &&
    !record.anonymous && {
      fields: [...typedFields(filed), 'priorityWords'],
      mask: reporterMask(KINDS[record.kind], filed, events),
    };
  // Spreading so many fields would be a tenth of an export's time.
  const view = Object.assign(filed, viewOfCase(record), {
    [additions.field]: events.map(({ at, data, id }) => ({ ...data, at, id })),
    duplicateOfCode: record.duplicateOfCode,
    groupSize: record.groupSize,
    movedTo: moved,
    night: record.night,
    priorityWords: record.priorityWords,
    unreportedFight: Boolean(record.unreportedFight),
  });
  if (hiding) hideReporter(view, hiding);
  if (moved) view.timeZone = zoneOfCounty(record.county);
  if (view.priorityWords) view.priorityReason += `: “${view.priorityWords}”`;
  view.placeName ??= filed.tradeName;
  view.placeAddress ??= filed.address;
  view.excerpt = EXCERPT.exec(view.description)[0].replace(/\s+/g, ' ');
  return view;
}

/**
 * The views of these cases, in their order, less any that were just erased. They
 * have the reporter only if `reporter` is set, and all that a row lacks if `whole` is.
 */
export async function viewsOf(db, records, { reporter, whole } = {}) {
  const views = new Map();
  for (const [kind, own] of groupBy(records, (record) => record.kind)) {
    const { additions, find, findMany } = KINDS[kind];
    const ids = own.map(({ id }) => id);
    const rows = whole
      ? await Promise.all(ids.map((id) => find(db, id)))
      : await findMany(db, ids);
    const filed = new Map(rows.map((row) => [row?.id, row]));
    const events = groupBy(
      await eventsOf(db, kind, ids, [additions.type]),
      ({ reportId }) => reportId,
    );
    for (const record of own.filter(({ id }) => filed.has(id))) {
      const row = filed.get(record.id);
      const view = viewOf(record, row, {
        events: events.get(record.id) ?? [],
        moved: hasOtherBusiness(record, row)
          ? await movedTo(db, record, row)
          : null,
        reporter,
      });
      views.set(record, view);
    }
  }
  return records.flatMap((record) => views.get(record) ?? []);
}
