import { COMPLAINT_CATEGORIES } from '../../rules/complaints.js';
import { displayName } from '../../rules/licensedNames.js';
import { STATUSES_OF } from '../../rules/review.js';
import { HOUR_MS } from '../../rules/time.js';
import { formatNumber, t } from '../src/shared.js';

// The desk is only ever in English, so the catalog can be read once.
const named = (values, nameOf) =>
  Object.fromEntries(values.map((value) => [value, nameOf(value)]));

export const KINDS = {
  complaint: 'Violation report',
  breach: 'Breach of peace report',
};

export const CATEGORIES = {
  ...named(COMPLAINT_CATEGORIES, (category) =>
    t(`terms.categories.${category}`),
  ),
  other: 'Other',
  breach_of_peace: 'Breach of peace',
};

/** For a narrow column. */
export const SHORT_CATEGORIES = {
  ...CATEGORIES,
  breach_of_peace: 'Breach',
  drugs: 'Drugs',
  fight: 'Fight',
  human_trafficking: 'Trafficking',
  minor_served: 'Minor served',
  over_service: 'Over-service',
};

export const STATUSES = named(STATUSES_OF.complaint, (status) =>
  t(`terms.reportStatuses.${status}`),
);

export const PRIORITIES = { urgent: 'Urgent', high: 'High', normal: 'Normal' };

export const OUTCOMES = {
  action_taken: 'Action taken',
  no_violation_found: 'No violation found',
  not_enough_information: 'Not enough information',
  referred: 'Referred',
  duplicate: 'Duplicate',
  spam: 'Spam',
};

export const CHANNELS = {
  phone: 'Phone',
  email: 'E-mail',
  mail: 'Mail',
  in_person: 'In person',
};

export const counted = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export function formatHours(hours) {
  if (hours == null) return '–';
  if (hours < 1) return '<1 h';
  return hours < 48 ? `${Math.floor(hours)} h` : `${Math.floor(hours / 24)} d`;
}

export const ageOf = (moment) =>
  formatHours((Date.now() - Date.parse(moment)) / HOUR_MS);

/** "status_changed" and "permitNumber" as words. */
export const inWords = (name) =>
  name
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^./, (letter) => letter.toUpperCase());

/** What the audit record can be filtered by. */
export const AUDIT_ACTIONS = named(
  [
    'report_opened',
    'reporter_details_opened',
    'report_printed',
    'report_entered',
    'status_changed',
    'report_changed',
    'change_undone',
    'report_reopened',
    'note_added',
    'message_sent',
    'report_erased',
    'report_released',
    'reports_exported',
    'reporter_details_exported',
    'audit_exported',
    'violation_withdrawn',
    'letter_issued',
    'holder_linked',
    'employee_linked',
    'link_revoked',
    'domain_recorded',
    'domain_withdrawn',
    'reviewer_signed_in',
    'second_factor_set_up',
    'second_factor_passed',
    'second_factor_failed',
    'second_factor_reset',
    'reviewer_added',
    'reviewer_removed',
    'token_added',
    'token_removed',
    'key_saved',
    'database_restored',
  ],
  inWords,
);

/** The name of the place that a report now counts against. */
export const placeNameOf = ({ businessId, movedTo, placeName }) =>
  businessId ? displayName(movedTo?.name ?? placeName) : placeName;

/** Which reports a reviewer works. */
export function roleOf({ counties, supervisor }) {
  if (supervisor) return 'Supervisor';
  return counties.length > 0 ? counties.join(', ') : 'All counties';
}
