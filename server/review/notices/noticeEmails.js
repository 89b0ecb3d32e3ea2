import { translator } from '../../../rules/messages/translator.js';
import {
  BREACH_CATEGORY,
  CROWD_SIZE,
  PRIORITIES,
} from '../../../rules/review.js';
import { inBatches } from '../../directory/files/batches.js';
import { groupBy } from '../../directory/files/groupBy.js';
import { counted } from '../../directory/files/RowTally.js';

// These hold codes, categories, counties and links: never a report's text, place
// or reporter. Each function gives as many e-mails as it takes to name them all.

const LINES_PER_EMAIL = 500;
const t = translator();

const categoryOf = ({ category }) =>
  category === BREACH_CATEGORY
    ? 'Breach of peace'
    : t(`terms.categories.${category}`);

const byCode = (one, other) => (one.refCode < other.refCode ? -1 : 1);

function lineOf(reports, deskUrl) {
  const [first] = reports;
  const { county, id, kind, refCode, unread } = first;
  const what =
    reports.length > 1
      ? `and ${counted(reports.length - 1, 'more report')} about the same business`
      : categoryOf(first) + (unread ? ' (added to)' : '');
  return {
    label: refCode,
    text: county ? `${what}, ${county} County` : what,
    url: `${deskUrl}#/queue/${kind}/${id}`,
  };
}

/** A line for each crowd and each other report, in no order of arrival. */
function linesOf(reports, deskUrl) {
  const atBusiness = groupBy(
    reports.toSorted(byCode),
    ({ businessId, id, kind }) => (kind === 'complaint' && businessId) || id,
  );
  return [...atBusiness.values()]
    .flatMap((own) =>
      own.length > CROWD_SIZE ? [own] : own.map((one) => [one]),
    )
    .map((group) => lineOf(group, deskUrl));
}

/** `lists` maps a title to its reports. */
function emails({ deskUrl, footer = [], lists, subject }) {
  const lines = Object.entries(lists).flatMap(([title, reports]) =>
    linesOf(reports, deskUrl).map((link) => ({ link, title })),
  );
  const parts =
    lines.length > 0 ? [...inBatches(lines, LINES_PER_EMAIL)] : [[]];
  return parts.map((part, index) => {
    const heading =
      parts.length > 1
        ? `${subject} (${index + 1} of ${parts.length})`
        : subject;
    const sections = [...groupBy(part, ({ title }) => title)].map(
      ([title, own]) => ({ links: own.map(({ link }) => link), title }),
    );
    return {
      blocks: [...sections, ...footer, { paragraph: `The desk: ${deskUrl}` }],
      heading,
      subject: heading,
    };
  });
}

export const urgentEmails = (reports, deskUrl) =>
  emails({
    deskUrl,
    lists: { 'Read these now': reports },
    subject: counted(reports.length, 'urgent report'),
  });

export const assignedEmails = (reports, deskUrl) =>
  emails({
    deskUrl,
    lists: { 'Assigned to you': reports },
    subject: `${counted(reports.length, 'report')} assigned to you`,
  });

export function digestEmails(reports, { open, pendingClaims }, deskUrl) {
  const ranked = (priority) =>
    reports.filter(({ urgency }) => PRIORITIES[urgency] === priority);
  const claims =
    pendingClaims > 0 ? `, ${counted(pendingClaims, 'pending claim')}` : '';
  return emails({
    deskUrl,
    footer: [
      { paragraph: `In all: ${counted(open, 'open report')}${claims}.` },
    ],
    lists: {
      'High priority': ranked('high'),
      'Normal priority': ranked('normal'),
    },
    subject: `Daily digest: ${counted(reports.length, 'report')}${claims}`,
  });
}
