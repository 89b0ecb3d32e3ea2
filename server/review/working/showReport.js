import { findBusiness } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { Problem } from '../../platform/problems.js';
import { reporterMask } from '../../reports/cases/masking.js';
import { findCase, findFiled } from '../../reports/cases/queries.js';
import { eventsOf } from '../../reports/history/queries.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf } from '../access.js';
import { casesWithKeys } from '../finding/queries.js';
import { viewsOf } from '../views.js';

/** Whether the reporter is shown, which is recorded first. */
async function showsReporter(db, account, record, { reporter }) {
  if (!reporter || account.isService || record.anonymous) return false;
  await audit(db, actorOf(account), 'reporter_details_opened', record.id);
  return true;
}

/** The whole report of a case that `requireReport` gave. */
export async function showReport(db, account, record, options = {}) {
  const reporter = await showsReporter(db, account, record, options);
  const records = await casesWithKeys(db, [record.key]).execute();
  const [view] = await viewsOf(db, records, { reporter, whole: true });
  if (!view) throw new Problem('report_erased');
  return view;
}

/** Adds `fromName` and `toName`, say, to the ids of a change. */
const labelled = async (change, suffix, labelOf) =>
  change && {
    ...change,
    [`from${suffix}`]: change.from && ((await labelOf(change.from)) ?? null),
    [`to${suffix}`]: change.to && ((await labelOf(change.to)) ?? null),
  };

export async function historyOf(db, account, record, options = {}) {
  const { id, kind } = record;
  const events = await eventsOf(db, kind, [id]);
  const filed = await findFiled(db, KINDS[kind], id);
  if (!filed) throw new Problem('report_erased');
  const mask = (await showsReporter(db, account, record, options))
    ? (text) => text
    : reporterMask(KINDS[kind], filed, events);

  async function nameOf(businessId) {
    const business = await findBusiness(db, businessId);
    return business && `${business.tradeName}, ${business.address}`;
  }
  const codeOf = async (original) =>
    (await findCase(db, kind, { id: original }))?.refCode;

  return Promise.all(
    events.map(async ({ data, ...event }) => ({
      ...event,
      data: {
        ...data,
        businessId: await labelled(data.businessId, 'Name', nameOf),
        duplicateOf: await labelled(data.duplicateOf, 'Code', codeOf),
        policeCaseNo: mask(data.policeCaseNo),
        reason: mask(data.reason),
        text: mask(data.text),
      },
    })),
  );
}
