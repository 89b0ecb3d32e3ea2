import * as z from 'zod';
import {
  BREACH_STATUSES,
  CONFIRMATION_STATES,
} from '../../../rules/breachReports.js';
import { REPORTER_OUTCOMES } from '../../../rules/followUp.js';
import { LINK_ROLES } from '../../../rules/permitLinks.js';

const signature = {
  filerName: z.string(),
  filerRole: z.enum(LINK_ROLES).nullable(),
  filerEmail: z.string().nullable(),
};

export const storedReport = z.object({
  id: z.string(),
  refCode: z.string(),
  userId: z.string().nullable().describe('Null if a reviewer entered it.'),
  permitNumber: z.string(),
  occurredAt: z.string(),
  serious: z.boolean().nullable(),
  locationOnPremises: z.string(),
  description: z.string(),
  policeCalled: z.boolean(),
  policeCaseNo: z.string().nullable(),
  policeAgency: z.string().nullable(),
  injuries: z.boolean(),
  personsInvolved: z.int(),
  witnesses: z.string().nullable(),
  contact: z.string().nullable(),
  status: z.enum(BREACH_STATUSES),
  confirmationEmailState: z.enum(CONFIRMATION_STATES).nullable(),
  submittedAt: z.string(),
  dueAt: z.string().nullable(),
  late: z.boolean().nullable(),
  tradeName: z.string(),
  ownerName: z.string().nullable(),
  legacyNumber: z.string().nullable(),
  permitClass: z.string().nullable(),
  address: z.string(),
  county: z.string().nullable(),
  timeZone: z.string(),
  ...signature,
  trial: z.boolean(),
});

export const addendum = z.object({
  id: z.string(),
  number: z.int(),
  at: z.string(),
  text: z.string().nullable(),
  policeCaseNo: z.string().nullable(),
  ...signature,
});

export const listedReport = storedReport.extend({
  outcome: z.enum(REPORTER_OUTCOMES).nullable(),
  awaitsAnswer: z
    .boolean()
    .describe('The agency has written, and no addendum has followed.'),
  canResend: z.boolean(),
});

export const openedReport = listedReport.extend({
  addenda: z.array(addendum),
  messages: z.array(
    z.object({ from: z.literal('agency'), at: z.string(), text: z.string() }),
  ),
  canAdd: z.boolean(),
});

export const receipt = storedReport.omit({ status: true });
