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

const pin = z.object({
  id: z.string(),
  tradeName: z.string(),
  type: z.enum(BUSINESS_TYPES),
  address: text,
  city: text,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  status: status.describe("The best of its permits' statuses."),
});

const business = pin.extend({
  permitHolderId: text,
  ownerName: text,
  state: text,
  zip: text,
  county: text,
  updatedAt: text,
  permits: z.array(permit),
});

const matchedCity = text.describe(
  'The city that is listed because q is its name.',
);

export const businessPage = z.object({
  items: z.array(business.extend({ distanceKm: z.number().optional() })),
  page: z.int(),
  total: z.int(),
  matchedCity,
});

export const businessPins = z.object({
  items: z.array(pin),
  total: z.int().describe('All results, with or without a position.'),
  mappable: z.int().describe('The results that have a position.'),
  center: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  matchedCity,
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
    }),
  ),
  violationsAsOf: text.describe('Null if violation records were never loaded.'),
});
