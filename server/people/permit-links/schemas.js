import * as z from 'zod';
import { PERMIT_STATUSES } from '../../../rules/businesses.js';
import { LINK_ROLES, LINK_STATES } from '../../../rules/permitLinks.js';

const business = z.object({
  id: z.string(),
  tradeName: z.string(),
  ownerName: z.string().nullish(),
  address: z.string().nullish(),
  city: z.string().nullish(),
  county: z.string().nullish(),
});

export const permitPreview = z.object({
  number: z.string(),
  legacyNumber: z.string().nullish(),
  class: z.string(),
  status: z.enum(PERMIT_STATUSES),
  business,
});

const link = z.object({
  id: z.string(),
  userId: z.string(),
  permitNumber: z.string(),
  role: z.enum(LINK_ROLES),
  state: z.enum(LINK_STATES),
  permitStatus: z.enum(PERMIT_STATUSES),
  business,
  letterIssuedAt: z.string().nullable(),
});

export const ownLink = link.extend({
  authCode: z.string().optional().describe('For a linked holder only.'),
  employees: z
    .array(
      z.object({ id: z.string(), displayName: z.string(), email: z.string() }),
    )
    .optional()
    .describe('For a linked holder only.'),
});

export const reviewedLink = link.extend({
  email: z.string(),
  displayName: z.string(),
  permitHolderId: z.string(),
  mailingAddress: z.string().nullable(),
  proof: z
    .enum(['domain', 'letter', 'reviewer', 'other_permit', 'auth_code'])
    .nullable(),
  revokedBefore: z.boolean(),
  letterTriesLeft: z.int(),
  requestedAt: z.string(),
  linkedAt: z.string().nullable(),
});
