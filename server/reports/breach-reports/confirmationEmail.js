import {
  addendumBlocks,
  premisesBlock,
  reportBlocks,
} from '../../../rules/breachRecord.js';
import { DEFAULT_LANGUAGE } from '../../../rules/messages/languages.js';
import { translator } from '../../../rules/messages/translator.js';
import { formatMoment } from '../../../rules/time.js';
import { compose } from '../../platform/mail/compose.js';

// What a confirmation is about: the report, or its newest addendum.

export const aboutReport = (report) => ({
  blocks: (t) => reportBlocks(report, t),
  filed: report,
  heading: 'breach.record.name',
  receivedAt: report.submittedAt,
  report,
  statement: 'breachMail.statement',
  subject: 'breachMail.subject',
});

export const aboutAddendum = (report, addendum) => ({
  blocks: (t) => [
    ...addendumBlocks(report, addendum, t),
    premisesBlock(report, t),
  ],
  filed: addendum,
  heading: 'breachMail.addendumHeading',
  receivedAt: addendum.at,
  report,
  statement: 'breachMail.addendumStatement',
  subject: 'breachMail.addendumSubject',
});

function contentIn(language, sender, about, isCopy) {
  const t = translator(language);
  const { refCode, timeZone, tradeName } = about.report;
  const statement = sender.trial
    ? 'breachMail.trialStatement'
    : about.statement;
  const facts = {
    agency: sender.name,
    channel: sender.breachChannel,
    received: formatMoment(about.receivedAt, timeZone, t.language),
  };
  return {
    language: t.language,
    subject: t(about.subject, { refCode, tradeName }),
    heading: t(about.heading),
    blocks: [
      { code: refCode, label: t('common.referenceCode') },
      { paragraph: t(statement, facts) },
      ...(isCopy ? [{ paragraph: t('breachMail.copy') }] : []),
      ...about.blocks(t),
    ],
  };
}

/**
 * The proof, in the reader's language. One in another language carries the
 * English too, for whoever it is shown to.
 */
export function confirmationEmail(agency, about, { email, language, userId }) {
  // What was filed in a trial never passes for a real report.
  const sender = { ...agency, trial: agency.trial || about.report.trial };
  const isCopy = userId !== about.filed.userId;
  const content = contentIn(language, sender, about, isCopy);
  const translation =
    content.language !== DEFAULT_LANGUAGE &&
    contentIn(DEFAULT_LANGUAGE, sender, about, isCopy);
  return compose(sender, email, { ...content, translation });
}
