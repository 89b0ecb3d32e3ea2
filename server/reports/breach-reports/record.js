import { findLinks } from '../../people/permit-links/queries.js';
import { Problem } from '../../platform/problems.js';
import { findCase } from '../cases/queries.js';
import { requireCase } from '../cases/requireCase.js';
import { eventsOf } from '../history/queries.js';
import { findReport } from './queries.js';

export const toAddendum = ({ at, data, id }) => ({ ...data, at, id });

export async function withAddenda(db, reports) {
  const ids = reports.map(({ id }) => id);
  const events = await eventsOf(db, 'breach', ids, ['addendum']);
  return reports.map((report) => ({
    ...report,
    addenda: events
      .filter(({ reportId }) => reportId === report.id)
      .map(toAddendum),
  }));
}

export async function findWholeReport(db, id) {
  const report = await findReport(db, id);
  return report && (await withAddenda(db, [report]))[0];
}

/**
 * A whole report, for its filer or a holder who sees it, with the caller's `link`
 * to its permit. The proof stays the filer's after their link has ended, but
 * only someone who is linked speaks for the premises, and so `canAdd`.
 */
export async function openReport(db, { userId }, id) {
  const report = await findWholeReport(db, id);
  if (!report) requireCase(await findCase(db, 'breach', { id }));
  const { ofCurrentHolder, permitNumber } = report;
  const links = await findLinks(db, { permitNumber, state: 'linked', userId });
  const asHolder = links.find(({ role }) => role === 'holder');
  if (report.userId !== userId && !(asHolder && ofCurrentHolder)) {
    throw new Problem('link_required', { title: 'breach.errors.notYours' });
  }
  const link = asHolder ?? links[0];
  return { ...report, canAdd: Boolean(link), link };
}

/** Who is writing, as they stand at this moment. */
export const signatureOf = (link) => ({
  filerEmail: link.email,
  filerName: link.displayName || link.email,
  filerRole: link.role,
  userId: link.userId,
});
