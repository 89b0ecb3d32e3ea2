import * as z from 'zod';
import {
  BREACH_STATUSES,
  CONFIRMATION_STATES,
} from '../../../rules/breachReports.js';
import { LINK_ROLES } from '../../../rules/permitLinks.js';

export const storedReport = z.object({
  id: z.string(),
  refCode: z.string(),
  userId: z.string(),
  permitNumber: z.string(),
  occurredAt: z.string(),
  locationOnPremises: z.string(),
  description: z.string(),
  policeCalled: z.boolean(),
  policeCaseNo: z.string().nullable(),
  injuries: z.boolean(),
  personsInvolved: z.int(),
  serious: z.boolean().nullable(),
  policeAgency: z.string().nullable(),
  witnesses: z.string().nullable(),
  dueAt: z.string().nullable(),
  late: z.boolean().nullable(),
  contact: z.string().nullable(),
  status: z.enum(BREACH_STATUSES),
  confirmationEmailState: z.enum(CONFIRMATION_STATES),
  submittedAt: z.string(),
  tradeName: z.string(),
  ownerName: z.string().nullable(),
  address: z.string(),
  county: z.string().nullable(),
  timeZone: z.string(),
  filerName: z.string(),
  filerRole: z.enum(LINK_ROLES),
  filerEmail: z.string(),
  trial: z.boolean(),
});

export const listedReport = storedReport.extend({ canResend: z.boolean() });

export const receipt = storedReport.pick({
  confirmationEmailState: true,
  filerEmail: true,
  id: true,
  refCode: true,
  trial: true,
});
