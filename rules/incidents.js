import * as z from 'zod';
import { countCharacters, optional, paragraphs } from './fields.js';
import { message } from './messages/message.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

// What complaints and breach of peace reports have in common.

export const DESCRIPTION_LENGTH = { max: 2000, min: 20 };
export const MAX_AGE_DAYS = 365;
const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;

/** Carries the phone's clock as an ISO time. The server never stores it. */
export const CLIENT_TIME_HEADER = 'x-client-time';

const SHORT_DESCRIPTION = message('fields.shortDescription', {
  min: DESCRIPTION_LENGTH.min,
});

export const reportId = z.uuid('fields.uuid').toLowerCase();

export const incidentFields = {
  id: optional(reportId),
  occurredAt: z.iso.datetime({
    error: ({ input }) => (input ? 'fields.timeOffset' : 'fields.time'),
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
    return { occurredAt: 'fields.timeInFuture' };
  }
  if (age > MAX_AGE_DAYS * DAY_MS) {
    return { occurredAt: message('fields.timeTooOld', { days: MAX_AGE_DAYS }) };
  }
  return {};
}

/**
 * When clocks go back, a time on the device's clock happens twice. Gives the later
 * one that is not in the future.
 */
export function latestReading(date, now) {
  const readings = [-HOUR_MS, 0, HOUR_MS]
    .map((shift) => new Date(date.getTime() + shift))
    .filter((reading) => reading.getHours() === date.getHours());
  return readings.filter((reading) => reading <= now).pop() ?? readings[0];
}

/** "Now" is the phone's own, if its clock is within a day of the server's. */
export function reporterNow(clientTime, serverNow) {
  const phoneNow = Date.parse(clientTime);
  return Math.abs(phoneNow - serverNow) <= DAY_MS ? phoneNow : serverNow;
}
