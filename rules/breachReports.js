import * as z from 'zod';
import {
  isBlank,
  line,
  optional,
  paragraphs,
  wholeNumberBetween,
} from './fields.js';
import {
  DESCRIPTION_LENGTH,
  incidentFields,
  reportId,
  timeWindowErrors,
} from './incidents.js';
import { permitNumber } from './permitNumbers.js';
import { validate } from './validate.js';

/** In order. */
export const BREACH_STATUSES = ['submitted', 'received', 'closed'];
export const CONFIRMATION_STATES = ['pending', 'sent', 'failed'];
export const BREACH_REPORTS_PER_PERMIT_PER_DAY = 20;
export const ADDENDA_PER_REPORT_PER_DAY = 20;

const NO_CASE_NUMBER = 'breach.errors.policeCaseNo';
const policeCaseNo = optional(line(NO_CASE_NUMBER, 100));
const longText = optional(paragraphs('fields.invalid', DESCRIPTION_LENGTH.max));

export const breachReportSchema = z.object({
  ...incidentFields,
  permitNumber,
  serious: optional(z.boolean('breach.errors.serious')),
  locationOnPremises: line('breach.errors.locationOnPremises'),
  policeCalled: z.boolean('breach.errors.policeCalled'),
  policeCaseNo,
  policeAgency: optional(line('fields.invalid', 500)),
  injuries: z.boolean('breach.errors.injuries'),
  personsInvolved: wholeNumberBetween(0, 99),
  witnesses: longText,
  contact: optional(line('fields.invalid')),
});

/** Every rule for a breach report's fields. Returns `{ value }` or `{ fields }`. */
export const checkBreachReport = (input, now) =>
  validate(breachReportSchema, input, {
    ...timeWindowErrors(input, now),
    ...(input.policeCalled === true &&
      isBlank(input.policeCaseNo) && { policeCaseNo: NO_CASE_NUMBER }),
  });

export const addendumSchema = z.object({
  id: optional(reportId),
  text: longText,
  policeCaseNo,
});

export const checkAddendum = (input) =>
  validate(
    addendumSchema,
    input,
    isBlank(input.text) && isBlank(input.policeCaseNo)
      ? { text: 'breach.errors.emptyAddendum' }
      : {},
  );
