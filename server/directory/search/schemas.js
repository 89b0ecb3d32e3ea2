import * as z from 'zod';
import {
  BUSINESS_TYPES,
  LOCATION_PRECISIONS,
  PERMIT_STATUSES,
} from '../../../rules/businesses.js';

const text = z.string().nullable();
const status = z.enum(PERMIT_STATUSES);

const permit = z.object({
  number: z.string(),
  legacyNumber: text,
  businessId: z.string(),
  class: text,
  status,
  statusText: text.describe("The regulator's own words."),
  issuedAt: text.describe('YYYY-MM-DD'),
  expiresAt: text.describe('YYYY-MM-DD'),
});

const place = z.object({
  id: z.string(),
  tradeName: z.string(),
  type: z.enum(BUSINESS_TYPES),
  address: text,
  city: text,
  county: text,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  status: status.describe("The best of its permits' statuses."),
  violationCount: z.int().describe('How many public cases it has.'),
  latestCase: z
    .object({
      date: z.string().describe('YYYY-MM-DD'),
      category: z.string(),
      formerHolder: z
        .literal(true)
        .optional()
        .describe('From before the permit changed hands.'),
    })
    .optional(),
});

const business = place.extend({
  aliases: z.array(z.string()).describe('Other names that it is known by.'),
  permitHolderId: text,
  ownerName: text,
  state: text,
  zip: text,
  updatedAt: text,
  permits: z.array(permit),
});

const closeMatch = z
  .literal(true)
  .optional()
  .describe('It has only some of the words. These follow the full matches.');

const reading = {
  matchedCity: text.describe('The city that is listed because q names it.'),
  matchedType: z
    .enum(BUSINESS_TYPES)
    .nullable()
    .describe(
      'The type that is listed because q names it, as in "Austin bars".',
    ),
};

const bounds = z.array(z.number()).length(4);

export const businessPage = z.object({
  items: z.array(
    business.extend({ distanceKm: z.number().optional(), closeMatch }),
  ),
  page: z.int(),
  total: z.int(),
  ...reading,
  violationsAsOf: text
    .optional()
    .describe(
      'With hasViolations. Null if violation records were never loaded.',
    ),
});

export const businessPins = z.object({
  items: z
    .array(
      place.extend({
        violationCount: z.int().describe('The sum for all that it stands for.'),
        count: z.int().describe('The results it stands for, itself included.'),
        bounds: bounds
          .optional()
          .describe('Theirs, if more than one. As a bbox, it lists them.'),
        closeMatch,
      }),
    )
    .describe(
      'At most 500, in 100 KB. When the results do not fit, a pin stands for those in a square of a grid; a smaller bbox parts them.',
    ),
  total: z.int().describe('All results, with or without a position.'),
  mappable: z.int().describe('The results that have a position.'),
  inView: z.int().describe('Those within bbox: the sum of the counts.'),
  bounds: bounds
    .nullable()
    .describe('West, south, east and north of them all.'),
  center: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  ...reading,
});

export const citySuggestions = z.object({
  items: z.array(
    z.object({
      value: z.string().describe('What to send as city.'),
      name: z.string(),
      state: z.string(),
      zip: text,
      lat: z.number().nullable(),
      lon: z.number().nullable(),
    }),
  ),
});

export const businessDetail = business.extend({
  listed: z.boolean().describe('False once it has left the license file.'),
  violations: z.array(
    z.object({
      id: z.string(),
      businessId: z.string(),
      date: z.string(),
      category: text,
      outcome: text,
      formerHolder: z
        .boolean()
        .describe('From before the permit changed hands.'),
    }),
  ),
  violationsAsOf: text.describe('Null if violation records were never loaded.'),
});
