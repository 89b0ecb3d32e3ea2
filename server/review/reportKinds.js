import { findReport, toReport } from '../reports/breach-reports/queries.js';
import { storedReport } from '../reports/breach-reports/schemas.js';
import { eraseComplaints } from '../reports/complaints/erase.js';
import { findComplaint } from '../reports/complaints/queries.js';
import { wholeComplaint } from '../reports/complaints/schemas.js';
import { tellReporter } from '../reports/complaints/tellReporter.js';

/**
 * What reviewing needs to know of each kind of report. `fromRow` reads the
 * kind's own row for a list, and `reporterFields` are kept apart from the rest.
 */
export const KINDS = {
  complaint: {
    erase: eraseComplaints,
    find: findComplaint,
    fromRow: (row, { receivedAt }) => ({ ...row, createdAt: receivedAt }),
    noun: 'violation report',
    reporterFields: ['reporterName', 'reporterEmail', 'reporterPhone'],
    schema: wholeComplaint,
    tell: tellReporter,
  },
  breach: {
    find: findReport,
    fromRow: (row) => ({
      ...toReport(row),
      placeAddress: row.address,
      placeName: row.tradeName,
    }),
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
