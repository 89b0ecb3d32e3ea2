import { DEFAULT_LANGUAGE } from '../../../rules/messages/languages.js';
import { translator } from '../../../rules/messages/translator.js';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { tidyLine, tidyText } from '../../../rules/typedText.js';
import { isTrial } from '../trial.js';
import { renderHtml, renderText } from './render.js';

export const senderName = ({ agencyName }) => agencyName ?? 'Liquor Search';

/** Who is writing: `{ name, trial, breachChannel }`. */
export const senderOf = async (db, settings) => ({
  breachChannel: settings.breachChannel,
  name: senderName(settings),
  trial: await isTrial(db, settings),
});

// Any line break could pass a person's text off as one of our lines.
function tidy(value, key) {
  if (typeof value === 'string') {
    return key === 'quotation' ? tidyText(value) : tidyLine(value);
  }
  if (Array.isArray(value)) return value.map(tidy);
  return Object.fromEntries(
    Object.entries(value).map(([name, part]) => [name, tidy(part, name)]),
  );
}

function partOf(sender, { blocks, heading, language }) {
  const notice = { warning: translator(language)(TRIAL_NOTICE) };
  return {
    blocks: sender.trial ? [notice, ...blocks] : blocks,
    heading,
    language: language ?? DEFAULT_LANGUAGE,
  };
}

/**
 * Lays out one e-mail as `{ recipient, subject, text, html }`. Its content is
 * `{ language, subject, heading, blocks }`, all plain text, and a block is one of
 * `{ paragraph }`, `{ label, code }`, `{ title, facts: [[label, value]] }`,
 * `{ title, links: [{ label, text, url }] }` and
 * `{ title, quotation }`. A `translation`, `{ language, heading, blocks }`,
 * follows it in the same e-mail.
 */
export function compose(sender, recipient, content) {
  const { language, subject, translation } = content;
  const t = translator(language);
  const page = tidy({
    from: sender.name,
    parts: [content, translation]
      .filter(Boolean)
      .map((part) => partOf(sender, part)),
    subject: sender.trial ? t('terms.trialSubject', { subject }) : subject,
  });
  return {
    html: renderHtml(page),
    recipient,
    subject: page.subject,
    text: renderText(page),
  };
}
