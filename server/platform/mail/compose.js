import { tidyText } from '../../../rules/fields.js';
import { translator } from '../../../rules/messages/translator.js';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { isTrial } from '../trial.js';
import { renderHtml } from './html.js';
import { renderText } from './text.js';

export const senderName = ({ agencyName }) => agencyName ?? 'Liquor Search';

/** Who is writing: `{ name, trial, breachChannel }`. */
export const senderOf = async (db, settings) => ({
  breachChannel: settings.breachChannel,
  name: senderName(settings),
  trial: await isTrial(db, settings),
});

// Direction marks could reorder the words around a person's own, and any line
// break could pass their text off as one of our lines.
const asLines = (text) => tidyText(text).replace(/\p{Bidi_Control}/gu, '');
export const asLine = (text) => asLines(text).replace(/\s+/g, ' ');

function tidy(value, key) {
  if (typeof value === 'string') {
    return key === 'quotation' ? asLines(value) : asLine(value);
  }
  if (Array.isArray(value)) return value.map(tidy);
  return Object.fromEntries(
    Object.entries(value).map(([name, part]) => [name, tidy(part, name)]),
  );
}

/**
 * Lays out one e-mail as `{ recipient, subject, text, html }`. Its content is
 * `{ language, subject, heading, blocks }`, all plain text, and a block is one of
 * `{ paragraph }`, `{ label, code }`, `{ title, facts: [[label, value]] }` and
 * `{ title, quotation }`.
 */
export function compose(
  sender,
  recipient,
  { blocks, heading, language, subject },
) {
  const t = translator(language);
  const page = tidy({
    blocks: sender.trial ? [{ warning: t(TRIAL_NOTICE) }, ...blocks] : blocks,
    from: sender.name,
    heading,
    subject: sender.trial ? t('terms.trialSubject', { subject }) : subject,
  });
  return {
    html: renderHtml(page),
    recipient,
    subject: page.subject,
    text: renderText(page),
  };
}
