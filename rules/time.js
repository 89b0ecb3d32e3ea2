import { DEFAULT_LANGUAGE, LANGUAGES } from './messages/languages.js';
import { withoutCountry } from './typedText.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CENTRAL = 'America/Chicago';
const MOUNTAIN = 'America/Denver';
const MOUNTAIN_COUNTIES = ['el paso', 'hudspeth'];

// The ZIP codes and towns of those two counties.
const MOUNTAIN_ZIP = /^(799|885|798(21|3[5-9]|4[79]|5[13]))/;
const MOUNTAIN_TOWN =
  /\b(el ?paso|anthony|canutillo|clint|dell city|fabens|f(or)?t\.? (bliss|hancock)|horizon city|san elizario|sierra blanca|socorro|tornillo|vinton)\W*(tx|te[xj]as)?\W*$/i;

export const zoneOfCounty = (county) =>
  MOUNTAIN_COUNTIES.includes(county?.toLowerCase()) ? MOUNTAIN : CENTRAL;

/** The zone of a typed address, or undefined if the way it ends does not tell. */
export function zoneOfAddress(typed) {
  const address = withoutCountry(typed);
  const [, zip] = /\b(\d{5})(-\d{4})?\s*$/.exec(address) ?? [];
  if (zip) return MOUNTAIN_ZIP.test(zip) ? MOUNTAIN : CENTRAL;
  return MOUNTAIN_TOWN.test(address) ? MOUNTAIN : undefined;
}

/** "Jan 5, 2027, 9:30 PM CST". With no zone, in the device's own. */
export const formatMoment = (moment, timeZone, language = DEFAULT_LANGUAGE) =>
  new Date(moment)
    .toLocaleString(LANGUAGES[language].locale, {
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      month: 'short',
      timeZone,
      timeZoneName: 'short',
      year: 'numeric',
    })
    .replace(/\s/g, ' ');

const texasCalendar = new Intl.DateTimeFormat('en-US', {
  day: '2-digit',
  month: '2-digit',
  timeZone: CENTRAL,
  year: 'numeric',
});

/** The day that daily limits count in, as YYYY-MM-DD. */
export function texasDay(moment) {
  const [month, day, year] = texasCalendar.format(moment).split('/');
  return `${year}-${month}-${day}`;
}
