import * as z from 'zod';
import {
  BREACH_STATUSES,
  CONFIRMATION_STATES,
} from '../../../rules/breachReports.js';
import { LINK_ROLES } from '../../../rules/permitLinks.js';

const signature = {
  filerName: z.string(),
  filerRole: z.enum(LINK_ROLES),
  filerEmail: z.string(),
};

export const storedReport = z.object({
  id: z.string(),
  refCode: z.string(),
  userId: z.string(),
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
  confirmationEmailState: z.enum(CONFIRMATION_STATES),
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

export const wholeReport = storedReport.extend({ addenda: z.array(addendum) });

export const listedReport = storedReport.extend({ canResend: z.boolean() });

export const openedReport = wholeReport.extend({
  canAdd: z.boolean(),
  canResend: z.boolean(),
});

export const receipt = storedReport.omit({ status: true });
