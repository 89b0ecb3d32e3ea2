import * as z from 'zod';
import { isBlank, line, optional, wholeNumberBetween } from './fields.js';
import { incidentFields, timeWindowErrors } from './incidents.js';
import { permitNumber } from './permitNumbers.js';
import { validate } from './validate.js';

/** In order. */
export const BREACH_STATUSES = ['submitted', 'received', 'closed'];
export const CONFIRMATION_STATES = ['pending', 'sent', 'failed'];
export const BREACH_REPORTS_PER_PERMIT_PER_DAY = 20;

const NO_CASE_NUMBER = 'Enter the police case number, or “not issued yet”.';

export const breachReportSchema = z.object({
  ...incidentFields,
  permitNumber,
  locationOnPremises: line('Say where on the premises it happened.'),
  policeCalled: z.boolean('Say whether the police were called.'),
  policeCaseNo: optional(line(NO_CASE_NUMBER, 100)),
  injuries: z.boolean('Say whether anyone was injured.'),
  personsInvolved: wholeNumberBetween(0, 99),
  contact: optional(line('Enter a contact person and phone.')),
});

/** Every rule for a breach report's fields. Returns `{ value }` or `{ fields }`. */
export const checkBreachReport = (input, now) =>
  validate(breachReportSchema, input, {
    ...timeWindowErrors(input, now),
    ...(input.policeCalled === true &&
      isBlank(input.policeCaseNo) && { policeCaseNo: NO_CASE_NUMBER }),
  });
