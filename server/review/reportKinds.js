import { oneOf } from '../../rules/fields.js';
import { BREACH_STATUSES } from '../../rules/breachReports.js';
import {
  COMPLAINT_CATEGORIES,
  COMPLAINT_STATUSES,
} from '../../rules/complaints.js';
import * as breachReports from '../reports/breach-reports/queries.js';
import { storedReport } from '../reports/breach-reports/schemas.js';
import * as complaints from '../reports/complaints/queries.js';
import {
  listedComplaint,
  wholeComplaint,
} from '../reports/complaints/schemas.js';

export const REPORT_KINDS = [
  {
    filters: { category: oneOf(COMPLAINT_CATEGORIES) },
    find: complaints.findComplaint,
    list: complaints.listComplaints,
    listed: listedComplaint,
    noun: 'violation report',
    path: '/admin/complaints',
    setStatus: complaints.setComplaintStatus,
    statuses: COMPLAINT_STATUSES,
    whole: wholeComplaint,
  },
  {
    filters: {},
    find: breachReports.findReport,
    list: breachReports.listReports,
    listed: storedReport,
    noun: 'breach of peace report',
    path: '/admin/breach-reports',
    setStatus: breachReports.setReportStatus,
    statuses: BREACH_STATUSES,
    whole: storedReport,
  },
];
