import * as z from 'zod';
import { breachReportSchema, checkBreachReport } from './breachReports.js';
import { checkComplaint, complaintSchema } from './complaints.js';
import { line } from './fields.js';
import { incidentFields, timeWindowErrors } from './incidents.js';
import { validate } from './validate.js';

// A report that reached the agency some other way, and that a reviewer types in.

export const CHANNELS = ['phone', 'email', 'mail', 'in_person'];

const arrival = {
  channel: z.enum(CHANNELS, 'review.channel'),
  receivedAt: incidentFields.occurredAt.describe('When it really came.'),
};

const RULES = {
  breach: {
    check: checkBreachReport,
    form: breachReportSchema,
    more: { ...arrival, filerName: line('review.filerName', 100) },
  },
  complaint: { check: checkComplaint, form: complaintSchema, more: arrival },
};

export const enteredReportSchema = (kind) =>
  RULES[kind].form.extend(RULES[kind].more);

/**
 * The form's own rules, as they stood when the report came, and those of its
 * arrival. Returns `{ value }` or `{ fields }`.
 */
export function checkEnteredReport(kind, input, now) {
  const { check, more } = RULES[kind];
  const window = timeWindowErrors({ occurredAt: input.receivedAt }, now);
  const came = validate(
    z.object(more),
    input,
    window.occurredAt && { receivedAt: window.occurredAt },
  );
  const report = check(
    input,
    came.fields?.receivedAt ? now : Date.parse(input.receivedAt),
  );
  if (report.fields?.occurredAt === 'fields.timeInFuture') {
    report.fields.occurredAt = 'review.afterReceipt';
  }
  return came.fields || report.fields
    ? { fields: { ...came.fields, ...report.fields } }
    : { value: { ...report.value, ...came.value } };
}
