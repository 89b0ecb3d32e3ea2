import { DAY_MS } from '../../../rules/time.js';
import OperatorError from '../../platform/OperatorError.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
// Permits run two years, so a two-digit year further ahead is last century's.
const YEARS_AHEAD = 8;

const TIME_OF_DAY = /(?:t|,? (?:at )?)\d\d?:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<year>\d{4})[- ](?<month>[a-z]{3,9})[- ](?<day>\d\d?)$/,
  /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[-,. ]+(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,9})[-. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-, ]+(?<year>\d{4}|\d\d)$/,
];
const DAY_FIRST =
  /^(?:(?:1[3-9]|2\d|3[01])[-/](?:0?[1-9]|1[0-2])[-/]|\d\d?\.\d\d?\.)\d{2,4}$/;

const isoDay = (time) => new Date(time).toISOString().slice(0, 10);

function fullYear(digits) {
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year > new Date().getFullYear() + YEARS_AHEAD ? year - 100 : year;
}

/**
 * A date as YYYY-MM-DD, or null if the cell holds none. Slashes mean month
 * first, as the regulator writes them. One date that puts the day first stops
 * the import, since the file's other dates would be misread without a sign.
 */
export function readDate(cell, row) {
  const text = cell.toLowerCase().replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  if (DAY_FIRST.test(text)) {
    throw new OperatorError(
      `Row ${row} has the date "${cell}", which seems to put the day first. Save the dates as YYYY-MM-DD or MM/DD/YYYY.`,
    );
  }
  if (/^\d{5}(?:\.\d+)?$/.test(text)) {
    return isoDay(SPREADSHEET_EPOCH + Math.floor(text) * DAY_MS);
  }
  const parts = SPELLINGS.find((form) => form.test(text))?.exec(text).groups;
  if (!parts) return null;
  const year = fullYear(parts.year);
  const month = /\d/.test(parts.month)
    ? parts.month - 1
    : MONTHS.indexOf(parts.month.slice(0, 3));
  const date = new Date(Date.UTC(year, month, parts.day));
  return year >= 1900 && date.getUTCMonth() === month ? isoDay(date) : null;
}
