import { line, oneOf, yesOrNo } from '../../../rules/fields.js';
import {
  OUTCOMES,
  PRIORITIES,
  REPORT_CATEGORIES,
  REPORT_KINDS,
  SORTS,
  STATUSES_OF,
} from '../../../rules/review.js';
import { listQuery } from '../../platform/http/listSchemas.js';
import { day } from '../days.js';

const text = line('fields.invalid', 254);

/** The query string of one kind's list or, with no kind, of the list of both. */
export const reportQuery = (kind) =>
  listQuery({
    ...(!kind && { kind: oneOf(REPORT_KINDS) }),
    status: oneOf(STATUSES_OF[kind ?? 'complaint']),
    open: yesOrNo.describe('Any status but closed.'),
    category: oneOf(REPORT_CATEGORIES),
    q: text.describe('Words, all of which must occur, or a reference code.'),
    refCode: text,
    businessId: text,
    county: text,
    from: day.describe('The first day received, in Central time.'),
    to: day.describe('The last.'),
    priority: oneOf(PRIORITIES),
    assignee: text,
    assigned: yesOrNo,
    caseNumber: text,
    outcome: oneOf(OUTCOMES),
    late: yesOrNo.describe('A breach report that came after its deadline.'),
    hold: yesOrNo,
    unread: yesOrNo,
    trial: yesOrNo,
    sort: oneOf(SORTS),
    format: oneOf(['json', 'csv']),
    reporter: yesOrNo.describe('Puts the reporters in a CSV file.'),
  });
