import * as z from 'zod';
import { LOCATION_PRECISIONS } from '../../../rules/businesses.js';
import {
  COMPLAINT_CATEGORIES,
  COMPLAINT_STATUSES,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
} from '../../../rules/complaints.js';
import { REPORTER_OUTCOMES } from '../../../rules/followUp.js';

const status = z.enum(COMPLAINT_STATUSES);

const listedComplaint = z.object({
  id: z.string(),
  refCode: z.string(),
  businessId: z.string().nullable(),
  placeName: z.string(),
  placeAddress: z.string(),
  category: z.enum(COMPLAINT_CATEGORIES),
  occurredAt: z.string(),
  timeZone: z.string(),
  status,
  createdAt: z.string(),
  anonymous: z.boolean(),
  trial: z.boolean(),
});

export const wholeComplaint = listedComplaint.extend({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  locationPrecision: z.enum(['device', ...LOCATION_PRECISIONS]),
  description: z.string(),
  photoIds: z.array(z.string()),
  canBeAsked: z
    .boolean()
    .describe('False if its reporter has no key to read a message with.'),
  reporterName: z.string().optional(),
  reporterEmail: z.string().nullish(),
  reporterPhone: z.string().nullish(),
});

export const receipt = listedComplaint.pick({
  id: true,
  refCode: true,
  status: true,
  trial: true,
});

export const statusList = z.object({
  items: z.array(z.object({ refCode: z.string(), status })),
});

export const photosField = z
  .array(z.file().max(MAX_PHOTO_BYTES))
  .max(MAX_PHOTOS)
  .optional()
  .describe('JPEG or HEIC.');

export const thread = listedComplaint
  .pick({ anonymous: true, createdAt: true, trial: true })
  .extend({
    status,
    statuses: z
      .array(status)
      .describe('Those that it has had, up to the present one.'),
    outcome: z.enum(REPORTER_OUTCOMES).nullable(),
    additionIds: z
      .array(z.string())
      .describe("The ids of the reporter's additions."),
    messages: z.array(
      z.object({
        from: z.enum(['agency', 'reporter']),
        at: z.string(),
        text: z.string().optional(),
      }),
    ),
  });

export const threadList = z.object({
  items: z.array(thread.extend({ refCode: z.string(), erased: z.boolean() })),
});
