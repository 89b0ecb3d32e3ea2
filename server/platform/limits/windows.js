import { HOUR_MS, texasDay } from '../../../rules/time.js';

// A window takes the time of a use and gives the time the count ends. It ends
// for everyone at once, so that a stored count does not date anybody's visit.

/** The clock's own hours, or days in UTC. */
export const lasting = (milliseconds) => (now) =>
  (Math.floor(now / milliseconds) + 1) * milliseconds;

export function untilTexasMidnight(now) {
  const today = texasDay(now);
  let hour = Math.floor(now / HOUR_MS) * HOUR_MS;
  while (texasDay(hour) === today) hour += HOUR_MS;
  return hour;
}
