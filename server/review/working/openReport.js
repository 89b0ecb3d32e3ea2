import { audit } from '../../platform/audit.js';
import { Problem } from '../../platform/problems.js';
import { findCase } from '../../reports/cases/queries.js';
import { requireCase } from '../../reports/cases/requireCase.js';
import { eventsOf } from '../../reports/history/queries.js';
import { actorOf } from '../access.js';
import { KINDS } from '../reportKinds.js';
import { viewOf } from '../views.js';

export const requireReport = async (db, kind, id) =>
  requireCase(await findCase(db, kind, { id }));

/** The whole report. Showing its reporter is recorded first. */
export async function openReport(db, account, record, { reporter = true }) {
  const { additions, find, reporterFields } = KINDS[record.kind];
  const filed = await find(db, record.id);
  if (!filed) throw new Problem('report_erased');
  const isShown = reporter && !account.isService && !record.anonymous;
  if (isShown) {
    await audit(db, actorOf(account), 'reporter_details_opened', record.id);
  }
  const added = await eventsOf(db, record.kind, [record.id], [additions.type]);
  const shownOf = (data) =>
    Object.fromEntries(
      Object.entries(data).filter(
        ([name]) => isShown || !reporterFields.includes(name),
      ),
    );
  return {
    ...viewOf(record, filed, { reporter: isShown }),
    [additions.field]: added.map(({ at, data, id }) => ({
      ...shownOf(data),
      at,
      id,
    })),
  };
}

export async function historyOf(db, kind, id) {
  await requireReport(db, kind, id);
  return eventsOf(db, kind, [id]);
}
