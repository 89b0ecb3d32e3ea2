import { COMPLAINTS_PER_DEVICE_PER_DAY } from '../../../../rules/complaints.js';
import { displayName } from '../../../../rules/licensedNames.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

// What is said of a complaint on this device.

export function placeOf({
  businessId,
  keepNothing,
  place,
  removedTooLate,
  status,
}) {
  if (keepNothing) return t('myReports.private');
  if (removedTooLate || status === 'cancelling') return t('myReports.removed');
  if (businessId) return displayName(place);
  return place ?? t('myReports.addedByCode');
}

function tagOf({ lost, status }) {
  if (lost) return { text: t('myReports.lost.tag'), tone: 'bad' };
  return status === 'cancelling'
    ? { icon: 'schedule', text: t('myReports.cancelling.tag'), tone: 'warning' }
    : reportTag(status);
}

export const summaryOf = (entry) => ({
  place: placeOf(entry),
  tag: tagOf(entry),
  what: joined(
    [
      entry.category && t(`terms.categories.${entry.category}`),
      entry.anonymous && entry.place && t('myReports.anonymous'),
    ],
    ' · ',
  ),
  when: formatMoment(entry.createdAt),
});

function reasonOf(entry, sender) {
  if (entry.status === 'failed') {
    return Object.keys(entry.errors).length > 0 ? 'refused' : 'edited';
  }
  if (sender.isKeptApart(entry)) return 'keptApart';
  return sender.troubleOf(entry) ?? 'sending';
}

/** `{ reason, text, title }` for a complaint or an addition that the server does not have. */
export function whyUnsent(entry, sender) {
  const reason = reasonOf(entry, sender);
  const text = t(`myReports.unsent.${reason}.text`, {
    max: COMPLAINTS_PER_DEVICE_PER_DAY,
    problems: Object.values(entry.errors ?? {})
      .map((problem) => t(problem))
      .join(' '),
  });
  return { reason, text, title: t(`myReports.unsent.${reason}.title`) };
}
