import { translator } from '../../../rules/messages/translator.js';
import { BREACH_CATEGORY, PRIORITIES } from '../../../rules/review.js';

// These hold codes, categories and a link: never a report's text, place or reporter.

const MOST_CODES = 500;
const t = translator();

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const factOf = ({ category, refCode, unread }) => [
  refCode,
  (category === BREACH_CATEGORY
    ? 'Breach of peace'
    : t(`terms.categories.${category}`)) + (unread ? ' (added to)' : ''),
];

/** By code, which says nothing of the order in which they came. */
function listOf(title, reports) {
  if (reports.length === 0) return [];
  const facts = reports.slice(0, MOST_CODES).map(factOf).sort();
  const rest = reports.length - facts.length;
  return [
    { facts, title },
    ...(rest > 0
      ? [{ paragraph: `And ${counted(rest, 'more report')}.` }]
      : []),
  ];
}

const email = (subject, blocks, deskUrl) => ({
  blocks: [...blocks, { paragraph: `Open the desk: ${deskUrl}` }],
  heading: subject,
  subject,
});

export const urgentEmail = (reports, deskUrl) =>
  email(
    counted(reports.length, 'urgent report'),
    listOf('Read these now', reports),
    deskUrl,
  );

export function digestEmail(reports, { open, pendingClaims }, deskUrl) {
  const ranked = (priority) =>
    reports.filter(({ urgency }) => PRIORITIES[urgency] === priority);
  const claims = counted(pendingClaims, 'pending claim');
  return email(
    `Daily digest: ${counted(reports.length, 'report')}, ${claims}`,
    [
      ...listOf('High priority', ranked('high')),
      ...listOf('Normal priority', ranked('normal')),
      { paragraph: `In all: ${counted(open, 'open report')}, and ${claims}.` },
    ],
    deskUrl,
  );
}
