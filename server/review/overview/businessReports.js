import { breachDeadline } from '../../../rules/breachDeadline.js';
import { HOUR_MS, texasDay } from '../../../rules/time.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { viewsOf } from '../views.js';
import { casesAt, countAt } from './queries.js';

export const MAX_BUSINESS_REPORTS = 1000;

/** A night runs until six the next morning. */
const nightOf = ({ occurredAt }) =>
  texasDay(Date.parse(occurredAt) - 6 * HOUR_MS);

// A citizen does not say whether a fight was serious, so the longer deadline holds.
function isUnreportedFight(report, sameNight, now) {
  if (report.category !== 'fight' || report.outcome === 'spam') return false;
  const { dueAt, late } = breachDeadline({ ...report, serious: false }, now);
  const wasFiled = sameNight.some(
    ({ kind, receivedAt }) => kind === 'breach' && receivedAt <= dueAt,
  );
  return late && !wasFiled;
}

/** A business's reports of both kinds, and what they show when laid together. */
export async function businessReports(db, id, now = Date.now()) {
  const business = await findBusiness(db, id);
  const businessId = business?.id ?? id;
  const total = await countAt(db, businessId);
  if (total === 0 && !business) throw new Problem('not_found');
  const records = await casesAt(db, businessId, MAX_BUSINESS_REPORTS);
  const reports = await viewsOf(db, records);
  const nights = new Map();
  for (const report of reports) {
    report.night = nightOf(report);
    if (!nights.has(report.night)) nights.set(report.night, []);
    nights.get(report.night).push(report);
  }
  const items = reports.map((report) => {
    const sameNight = nights.get(report.night);
    return {
      ...report,
      likelyDuplicate: sameNight.some(
        (other) => other !== report && other.kind === report.kind,
      ),
      unreportedFight: isUnreportedFight(report, sameNight, now),
    };
  });
  return { items, total };
}
