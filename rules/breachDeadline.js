import { DAY_MS, HOUR_MS } from './time.js';

export const CALENDAR_DAYS = 5;
const calendars = {};

/** The date in the zone, as a count of days. */
function dayNumber(moment, timeZone) {
  calendars[timeZone] ??= new Intl.DateTimeFormat('en-US', { timeZone });
  const [month, day, year] = calendars[timeZone].format(moment).split('/');
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** The last second of the fifth day after the incident's own. */
function endOfLastDay(incident, timeZone) {
  const dayAfter = dayNumber(incident, timeZone) + CALENDAR_DAYS + 1;
  let midnight = dayAfter * DAY_MS;
  while (dayNumber(midnight, timeZone) < dayAfter) midnight += HOUR_MS;
  return midnight - 1000;
}

/**
 * The deadline of 16 TAC §35.1, and whether `now` is past it: `{ dueAt, late }`.
 * Both are null unless it is known whether the incident was a serious one.
 */
export function breachDeadline({ occurredAt, serious, timeZone }, now) {
  const incident = Date.parse(occurredAt);
  if (typeof serious !== 'boolean' || Number.isNaN(incident)) {
    return { dueAt: null, late: null };
  }
  const due = serious ? incident + DAY_MS : endOfLastDay(incident, timeZone);
  return { dueAt: new Date(due).toISOString(), late: now > due };
}
