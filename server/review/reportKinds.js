import { tellFiler } from '../reports/breach-reports/notices.js';
import {
  eraseReports,
  findReport,
  findReports,
} from '../reports/breach-reports/queries.js';
import { storedReport } from '../reports/breach-reports/schemas.js';
import { filedRows } from '../reports/cases/queries.js';
import { eraseComplaints } from '../reports/complaints/erase.js';
import { findComplaint } from '../reports/complaints/queries.js';
import { wholeComplaint } from '../reports/complaints/schemas.js';
import { tellReporter } from '../reports/complaints/tellReporter.js';

/**
 * What reviewing needs to know of each kind of report. `findMany` gives enough
 * for a list, and `reporterFields` are kept apart from the rest.
 */
export const KINDS = {
  complaint: {
    additions: { field: 'additions', type: 'reporter_message' },
    erase: eraseComplaints,
    find: findComplaint,
    findMany: (db, ids) => filedRows(db, 'complaint', ids),
    noun: 'violation report',
    reporterFields: ['reporterName', 'reporterEmail', 'reporterPhone'],
    schema: wholeComplaint,
    tell: tellReporter,
  },
  breach: {
    additions: { field: 'addenda', type: 'addendum' },
    erase: eraseReports,
    find: findReport,
    findMany: findReports,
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
    tell: tellFiler,
  },
};
