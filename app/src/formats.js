import dayjs from 'dayjs';
import { LANGUAGES } from '../../rules/messages/languages.js';
import { formatMoment as formatMomentIn } from '../../rules/time.js';
import { currentLanguage } from './i18n.js';

// Dates and numbers, as the current language writes them.

export const currentLocale = () => LANGUAGES[currentLanguage()].locale;

export const formatMoment = (moment, timeZone) =>
  formatMomentIn(moment, timeZone, currentLanguage());

export const formatDay = (day) =>
  dayjs(day).toDate().toLocaleDateString(currentLocale(), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

export const formatNumber = (number) => number.toLocaleString(currentLocale());

export const joined = (parts, separator = ', ') =>
  parts.filter(Boolean).join(separator);
