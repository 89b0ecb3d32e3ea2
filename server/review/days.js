import * as z from 'zod';
import { DAY_MS } from '../../rules/time.js';
import { untilTexasMidnight } from '../platform/limits/counters.js';

export const day = z.iso.date('review.day');

// Times are compared as text, and a later year is written with a sign.
const LAST_MOMENT = Date.parse('9999-12-31T23:59:59.999Z');

/** The instant at which a Texas day begins, and the one at which it is over. */
export const startOf = (date, daysLater = 0) =>
  new Date(
    Math.min(
      untilTexasMidnight(Date.parse(date) + daysLater * DAY_MS),
      LAST_MOMENT,
    ),
  ).toISOString();
export const endOf = (date) => startOf(date, 1);
