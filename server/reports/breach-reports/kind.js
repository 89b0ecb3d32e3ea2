import { BREACH_CATEGORY } from '../../../rules/review.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { tellFiler } from './notices.js';
import { eraseReports, findReport, findReports } from './queries.js';
import { storedReport } from './schemas.js';

// As in "Ana Ruiz, the night manager", whose other words name nobody.
const LOWER_CASE_WORDS = /(?<=\s)\p{Ll}+(?=[\s,;]|$)/gu;

/** ../kinds.js says what each of these means. */
export const BREACH = {
  additions: { field: 'addenda', type: 'addendum' },
  caseFacts: async (db, row) => ({
    anonymous: 0,
    businessId: (await findPermit(db, row.permitNumber))?.business.id,
    category: BREACH_CATEGORY,
    county: row.county,
    late: row.late ?? 0,
    receivedAt: row.submittedAt,
  }),
  csvColumns: [
    ...['permitNumber', 'ownerName', 'locationOnPremises', 'serious'],
    ...['injuries', 'personsInvolved', 'policeCalled', 'policeCaseNo'],
    ...['policeAgency', 'dueAt', 'late'],
  ],
  erase: eraseReports,
  find: findReport,
  findMany: findReports,
  name: 'breach',
  noun: 'breach of peace report',
  reopenedStatus: 'received',
  reporterFields: [
    ...['filerName', 'filerEmail', 'filerRole', 'userId'],
    ...['contact', 'witnesses'],
  ],
  reporterOf: ({ contact, filerEmail, filerName }) => [
    filerName,
    filerEmail,
    contact?.replace(LOWER_CASE_WORDS, ''),
  ],
  schema: storedReport,
  table: 'breachReports',
  tell: tellFiler,
  typedFields: () => [
    'description',
    'locationOnPremises',
    'policeAgency',
    'policeCaseNo',
  ],
};
