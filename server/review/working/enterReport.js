import { checkEnteredReport } from '../../../rules/enteredReports.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { invalidInput, Problem, valid } from '../../platform/problems.js';
import { reportRow } from '../../reports/breach-reports/fileReport.js';
import { insertReport } from '../../reports/breach-reports/queries.js';
import { reporterTime } from '../../reports/cases/openCase.js';
import { findCase } from '../../reports/cases/queries.js';
import { complaintContent } from '../../reports/complaints/content.js';
import { placeOf } from '../../reports/complaints/place.js';
import { insertComplaint } from '../../reports/complaints/queries.js';
import { fileOnce } from '../../reports/filing/fileOnce.js';
import { recordEvent } from '../../reports/history/recordEvent.js';
import { KINDS } from '../../reports/kinds.js';

/** For each kind: what a repeat is known by, its checked fields' row, and its insert. */
const FILING = {
  breach: {
    contentOf: ({ id, ...fields }) => fields,
    insert: insertReport,
    // Any permit on record will do: the app sends the holder of one that is not
    // active to the agency's other channels.
    async rowOf(db, { filerName, ...fields }, { receivedAt, trial }) {
      const permit = await findPermit(db, fields.permitNumber);
      if (!permit) throw invalidInput({ permitNumber: 'review.permitNumber' });
      const filer = { filerName };
      return reportRow({ fields, filer, permit, receivedAt, trial });
    },
  },
  complaint: {
    contentOf: (fields) => complaintContent(fields, []),
    insert: insertComplaint,
    rowOf: async (db, fields, { receivedAt, trial }) => ({
      ...fields,
      ...(await placeOf(db, fields)),
      createdAt: reporterTime(fields, Date.parse(receivedAt)),
      occurredAt: new Date(fields.occurredAt).toISOString(),
      // Its reporter gave an address to the agency, and not to this service.
      sendMail: false,
      trial,
    }),
  },
};

/**
 * Stores once a report that came another way, as of when it really came. Nobody
 * is sent a confirmation. Resolves to `{ isRepeat, row }`.
 */
export async function enterReport({ db, isTrial }, actor, kind, body) {
  const { contentOf, insert, rowOf } = FILING[kind];
  const { channel } = body;

  const filed = await fileOnce(db, {
    content: contentOf(body),
    id: body.id,
    kind: KINDS[kind],
    async prepare() {
      const { channel, id, receivedAt, ...fields } = valid(
        checkEnteredReport(kind, body, Date.now()),
      );
      return rowOf(db, fields, { receivedAt, trial: await isTrial() });
    },
    store: (trx, identity, row) => insert(trx, { ...row, ...identity }),
    async onOpened(trx, id) {
      const record = await findCase(trx, kind, { id });
      const event = { actor, data: { channel }, type: 'entered' };
      await recordEvent(trx, record, event, { channel });
      await audit(trx, actor, 'report_entered', id, { channel });
    },
  });
  if (filed.row.erased) throw new Problem('report_erased');
  return filed;
}
