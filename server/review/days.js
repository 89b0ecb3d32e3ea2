import * as z from 'zod';
import { DAY_MS } from '../../rules/time.js';
import { untilTexasMidnight } from '../platform/limits/counters.js';

export const day = z.iso.date('review.day');

/** The instant at which a Texas day begins, and the one at which it is over. */
export const startOf = (date, daysLater = 0) =>
  new Date(
    untilTexasMidnight(Date.parse(date) + daysLater * DAY_MS),
  ).toISOString();
export const endOf = (date) => startOf(date, 1);
