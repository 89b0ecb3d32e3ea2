import * as z from 'zod';
import { PERMIT_STATUSES } from '../../../rules/businesses.js';
import {
  LETTER_STATES,
  LINK_ROLES,
  LINK_STATES,
} from '../../../rules/permitLinks.js';

const business = z.object({
  id: z.string(),
  tradeName: z.string(),
  ownerName: z.string().nullish(),
  address: z.string().nullish(),
  city: z.string().nullish(),
  state: z.string().nullish(),
  zip: z.string().nullish(),
  county: z.string().nullish(),
});

export const permitPreview = z.object({
  number: z.string(),
  legacyNumber: z.string().nullish(),
  class: z.string(),
  status: z.enum(PERMIT_STATUSES),
  expiresAt: z.string().nullish(),
  business,
});

export const link = z.object({
  id: z.string(),
  userId: z.string(),
  permitNumber: z.string(),
  role: z.enum(LINK_ROLES),
  state: z.enum(LINK_STATES),
  permitHolderId: z.string(),
  permitClass: z.string(),
  permitStatus: z.enum(PERMIT_STATUSES),
  takesReports: z.boolean(),
  permitExpiresAt: z.string().nullable(),
  business,
  letter: z.enum(LETTER_STATES).nullable().describe('While it is pending.'),
  letterIssuedAt: z.string().nullable(),
  revokedFor: z.string().nullable(),
});

const person = z.object({
  id: z.string().describe('The id of their link.'),
  displayName: z.string(),
  email: z.string(),
});
const fellow = person.extend({ permitNumber: z.string() });

const forHolders = (schema) =>
  schema.optional().describe('For a linked holder only.');

export const ownLink = link.extend({
  authCode: forHolders(z.string()),
  employees: forHolders(z.array(person)),
  holders: forHolders(z.array(fellow.extend({ removable: z.boolean() }))),
  claims: forHolders(z.array(fellow.extend({ revokedBefore: z.boolean() }))),
  unlinkedPermits: forHolders(z.int()),
  lastHolder: z
    .boolean()
    .optional()
    .describe('For a linked holder: whether the permit has no other.'),
});

export const ownLinks = z.object({ items: z.array(ownLink) });

export const reviewedLink = link.extend({
  email: z.string(),
  displayName: z.string(),
  language: z.string(),
  holderDomain: z.string().nullable(),
  mailingAddress: z.string().nullable(),
  proof: z
    .enum([
      'domain',
      'letter',
      'reviewer',
      'holder',
      'other_permit',
      'auth_code',
    ])
    .nullable()
    .describe('A holder’s further permits have the proof of the first.'),
  revokedBefore: z.boolean(),
  letterTriesLeft: z.int(),
  requestedAt: z.string(),
  linkedAt: z.string().nullable(),
});

export const letter = z.object({
  id: z.string().describe('The id of the claim.'),
  code: z.string(),
  from: z.string(),
  issuedAt: z.string(),
  recipient: z.string(),
  address: z.string(),
  body: z.string(),
  text: z.string().describe('The whole letter.'),
});
