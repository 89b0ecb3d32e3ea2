import { currentLocale } from '../../formats.js';
import { t } from '../../i18n.js';

const TIME = {
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};
const DAY = { day: 'numeric', month: 'short', year: 'numeric' };

/** "Due by Tue 2:10 AM CST (Jan 12, 2027)". */
export default function dueBy({ dueAt, timeZone }) {
  const written = (parts) =>
    new Date(dueAt)
      .toLocaleString(currentLocale(), { ...parts, timeZone })
      .replace(/\s/g, ' ');
  return t('breach.deadline.dueBy', {
    day: written(DAY).replaceAll(' ', '\u00a0'),
    time: written(TIME),
    weekday: written({ weekday: 'short' }),
  });
}
