import { t } from '../i18n.js';

// The props of a Tag, for each status.

const PERMIT_LOOKS = {
  active: { tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'plain' },
  expired: { icon: 'event-busy', tone: 'plain' },
  suspended: { icon: 'pause-circle-filled', tone: 'bad' },
};

const REPORT_LOOKS = {
  closed: { icon: 'task-alt', tone: 'plain' },
  failed: { tone: 'bad' },
  queued: { icon: 'schedule', tone: 'warning' },
  received: { icon: 'inbox', tone: 'info' },
  // Nobody has read it yet, so it wears no tick.
  submitted: { icon: 'send', tone: 'plain' },
  under_review: { icon: 'find-in-page', tone: 'info' },
};

export const permitTag = (status) =>
  PERMIT_LOOKS[status] && {
    ...PERMIT_LOOKS[status],
    text: t(`terms.permitStatuses.${status}`),
  };

/** A newer server may know a status that this app does not. */
export const reportTag = (status) =>
  REPORT_LOOKS[status]
    ? { ...REPORT_LOOKS[status], text: t(`terms.reportStatuses.${status}`) }
    : { text: status, tone: 'plain' };
