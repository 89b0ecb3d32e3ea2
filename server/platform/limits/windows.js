import { HOUR_MS, texasDay } from '../../../rules/time.js';

// A window takes the time of the first use and gives the time the count ends.

export const lasting = (milliseconds) => (now) => now + milliseconds;

export function untilTexasMidnight(now) {
  const today = texasDay(now);
  let hour = Math.floor(now / HOUR_MS) * HOUR_MS;
  while (texasDay(hour) === today) hour += HOUR_MS;
  return hour;
}
