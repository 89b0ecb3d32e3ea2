import * as z from 'zod';
import { BREACH_STATUSES } from './breachReports.js';
import { COMPLAINT_CATEGORIES, COMPLAINT_STATUSES } from './complaints.js';
import { isBlank, line, oneOf, optional, paragraphs } from './fields.js';
import { reportId } from './incidents.js';

export const REPORT_KINDS = ['complaint', 'breach'];

/** By kind, in order. */
export const STATUSES_OF = {
  breach: BREACH_STATUSES,
  complaint: COMPLAINT_STATUSES,
};

/** Where each kind is, under /admin. */
export const PATH_OF = { breach: 'breach-reports', complaint: 'complaints' };

/** Every breach of peace report has this one. */
export const BREACH_CATEGORY = 'breach_of_peace';
export const REPORT_CATEGORIES = [...COMPLAINT_CATEGORIES, BREACH_CATEGORY];

/** Most pressing first. */
export const PRIORITIES = ['urgent', 'high', 'normal'];

export const OUTCOMES = [
  'action_taken',
  'no_violation_found',
  'not_enough_information',
  'referred',
  'duplicate',
  'spam',
];

export const SORTS = ['oldest', 'newest', 'priority'];

export const EVENT_TYPES = [
  'entered',
  'changed',
  'undone',
  'reopened',
  'note',
  'agency_message',
  'reporter_message',
  'addendum',
];

/** More reports than this about one business are shown and mailed as one. */
export const CROWD_SIZE = 20;
export const MAX_REPORTS_PER_CHANGE = 500;
const MAX_REPORTS_PER_RELEASE = 100;
export const MAX_MATCHES_PER_CHANGE = 50_000;
const MAX_NOTE_LENGTH = 5000;

/** Null or an empty text clears it. */
const clearable = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && isBlank(value) ? null : value),
      schema.nullable(),
    )
    .optional();

/** What a reviewer can set on a report of this kind. */
export const changeFields = (kind) => ({
  status: oneOf(STATUSES_OF[kind])
    .optional()
    .describe('It may skip ahead, and never moves back. The reporter sees it.'),
  outcome: oneOf(OUTCOMES)
    .optional()
    .describe(
      'Closes the report. To replace one, reopen it first. The reporter sees spam only as closed.',
    ),
  priority: oneOf(PRIORITIES).optional(),
  assignee: clearable(line('review.assignee', 254)).describe(
    'The address of a reviewer, who is e-mailed, or the name of an office.',
  ),
  caseNumber: clearable(line('review.caseNumber', 100)),
  businessId: clearable(line('review.businessId', 64)).describe(
    'Attaches a violation report to this business, and gives it that county.',
  ),
  duplicateOf: clearable(line('review.duplicateOf', 64)).describe(
    'Closes it as a duplicate of the open report of the same kind that has this id or code.',
  ),
  hold: z
    .boolean('fields.trueOrFalse')
    .optional()
    .describe('Keeps it from a purge.'),
});

export const version = z
  .int('review.version')
  .min(0, 'review.version')
  .describe(
    'The report’s version as it was last read. With an old one, a change is a 409, and a note or a message leaves the report unread.',
  );

/** A private note, or a message to the reporter. */
export const noteSchema = z.object({
  id: optional(reportId),
  text: paragraphs('review.text', MAX_NOTE_LENGTH),
  version: version.optional(),
});

export const reopenSchema = z.object({
  reason: paragraphs('review.reason', MAX_NOTE_LENGTH),
  version: version.optional(),
});

const included = (what) =>
  z.boolean('fields.trueOrFalse').default(false).describe(`Includes ${what}.`);

/** Which reports go to whom outside the agency, and with what. */
export const releaseSchema = z.strictObject({
  ids: z
    .array(reportId, 'review.releaseIds')
    .min(1, 'review.releaseIds')
    .max(MAX_REPORTS_PER_RELEASE, 'review.releaseIds'),
  recipient: line('review.recipient'),
  notes: included('private notes and the history of changes'),
  reporter: included('reporters, filers, witnesses and a phone’s position'),
  photos: included('the photos’ ids'),
});
