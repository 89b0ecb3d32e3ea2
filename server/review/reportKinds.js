import { breachDeadline } from '../../rules/breachDeadline.js';
import { findReport } from '../reports/breach-reports/queries.js';
import { storedReport } from '../reports/breach-reports/schemas.js';
import { findComplaint } from '../reports/complaints/queries.js';
import { wholeComplaint } from '../reports/complaints/schemas.js';

/**
 * What reviewing needs to know of each kind of report. `fromRow` reads the
 * kind's own row for a list, and `reporterFields` are kept apart from the rest.
 */
export const KINDS = {
  complaint: {
    find: findComplaint,
    fromRow: (row, { receivedAt }) => ({ ...row, createdAt: receivedAt }),
    noun: 'violation report',
    reporterFields: ['reporterName', 'reporterEmail', 'reporterPhone'],
    schema: wholeComplaint,
  },
  breach: {
    find: findReport,
    fromRow(row) {
      const serious = row.serious === null ? null : Boolean(row.serious);
      return {
        ...row,
        ...breachDeadline({ ...row, serious }, Date.parse(row.submittedAt)),
        injuries: Boolean(row.injuries),
        placeAddress: row.address,
        placeName: row.tradeName,
        policeCalled: Boolean(row.policeCalled),
        serious,
      };
    },
    noun: 'breach of peace report',
    reporterFields: [
      'filerName',
      'filerEmail',
      'filerRole',
      'userId',
      'contact',
      'witnesses',
    ],
    schema: storedReport,
  },
};
