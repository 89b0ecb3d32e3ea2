import { REPORTER_OUTCOMES } from '../../../rules/followUp.js';
import { findLinks } from '../../people/permit-links/queries.js';
import { Problem } from '../../platform/problems.js';
import { findCase, requireCase } from '../cases/queries.js';
import { eventsOf } from '../history/queries.js';
import { findReport } from './queries.js';

export const toAddendum = ({ at, data, id }) => ({ ...data, at, id });

/** How a report with this history ended, if its filer is to know. */
export function outcomeOf(events) {
  const last = events.findLast(({ data }) => data.status || data.outcome);
  const outcome = last?.data.outcome?.to;
  return REPORTER_OUTCOMES.includes(outcome) ? outcome : null;
}

/** How many of a report's events had happened when the account's links ended. */
function countUntilUnlinked(events, userId, links) {
  const isEarlier = ({ at, data }) =>
    data.userId === userId || links.some(({ unlinkedAt }) => at < unlinkedAt);
  return events.findLastIndex(isEarlier) + 1;
}

/** `links` are the account's to the report's permit, in any state. */
function viewOf(report, events, userId, links) {
  const linked = links.filter(({ state }) => state === 'linked');
  const link = report.ofCurrentHolder
    ? (linked.find(({ role }) => role === 'holder') ?? linked[0])
    : undefined;
  const count = link ? Infinity : countUntilUnlinked(events, userId, links);
  const seen = events.slice(0, count);
  const move = events.slice(count).find(({ data }) => data.status);
  const ofType = (...types) => seen.filter(({ type }) => types.includes(type));
  const status = move?.data.status.from ?? report.status;
  const lastWord = ofType('addendum', 'agency_message').at(-1);
  return {
    ...report,
    addenda: ofType('addendum').map(toAddendum),
    awaitsAnswer: lastWord?.type === 'agency_message' && Boolean(link),
    canAdd: Boolean(link),
    canResend: Boolean(report.confirmationId),
    link,
    messages: ofType('agency_message').map(({ at, data }) => ({
      at,
      from: 'agency',
      text: data.text,
    })),
    outcome: outcomeOf(seen),
    status,
  };
}

/**
 * Reports with what has been added to them, and the account's `link` to each.
 * The proof stays the filer's after their link has ended, as it stood then: only
 * someone who is linked speaks for the premises, or reads what others add.
 */
export async function asSeenBy(db, { userId }, reports) {
  const ids = reports.map(({ id }) => id);
  const events = await eventsOf(db, 'breach', ids);
  const permitNumber = reports.map((report) => report.permitNumber);
  const links = await findLinks(db, { permitNumber, userId });
  return reports.map((report) =>
    viewOf(
      report,
      events.filter(({ reportId }) => reportId === report.id),
      userId,
      links.filter((link) => link.permitNumber === report.permitNumber),
    ),
  );
}

/** One report, for its filer or a holder who sees it. Otherwise the 403. */
export async function readReport(db, account, id) {
  const stored = await findReport(db, id);
  if (!stored) requireCase(await findCase(db, 'breach', { id }));
  const [report] = await asSeenBy(db, account, [stored]);
  if (report.userId !== account.userId && report.link?.role !== 'holder') {
    throw new Problem('link_required', { title: 'breach.errors.notYours' });
  }
  return report;
}

/** Who is writing, as they stand at this moment. */
export const signatureOf = (link) => ({
  filerEmail: link.email,
  filerName: link.displayName || link.email,
  filerRole: link.role,
  userId: link.userId,
});
