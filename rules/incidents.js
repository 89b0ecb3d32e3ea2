import * as z from 'zod';
import { countCharacters, optional, paragraphs } from './fields.js';
import { DAY_MS, MINUTE_MS } from './time.js';

// What complaints and breach of peace reports have in common.

export const DESCRIPTION_LENGTH = { max: 2000, min: 20 };
export const MAX_AGE_DAYS = 365;
const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;

/** Carries the phone's clock as an ISO time. The server never stores it. */
export const CLIENT_TIME_HEADER = 'x-client-time';

const SHORT_DESCRIPTION = `Describe what happened in at least ${DESCRIPTION_LENGTH.min} characters.`;

export const reportId = z.uuid('The id must be a UUID.').toLowerCase();

export const incidentFields = {
  id: optional(reportId),
  occurredAt: z.iso.datetime({
    error: ({ input }) =>
      input
        ? 'Give the date and time with a UTC offset, like 2027-01-05T21:30:00-06:00.'
        : 'Enter the date and time.',
    offset: true,
  }),
  description: paragraphs(SHORT_DESCRIPTION, DESCRIPTION_LENGTH.max).refine(
    (text) => countCharacters(text) >= DESCRIPTION_LENGTH.min,
    SHORT_DESCRIPTION,
  ),
};

export function timeWindowErrors({ occurredAt }, now) {
  const age = typeof occurredAt === 'string' ? now - Date.parse(occurredAt) : 0;
  if (age < -FUTURE_ALLOWANCE_MS) {
    return { occurredAt: 'The date and time cannot be in the future.' };
  }
  if (age > MAX_AGE_DAYS * DAY_MS) {
    return { occurredAt: `The date cannot be over ${MAX_AGE_DAYS} days ago.` };
  }
  return {};
}

/** "Now" is the phone's own, if its clock is within a day of the server's. */
export function reporterNow(clientTime, serverNow) {
  const phoneNow = Date.parse(clientTime);
  return Math.abs(phoneNow - serverNow) <= DAY_MS ? phoneNow : serverNow;
}
