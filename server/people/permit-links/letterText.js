import { fullAddress } from '../../../rules/businesses.js';
import { DEFAULT_LANGUAGE } from '../../../rules/messages/languages.js';
import { translator } from '../../../rules/messages/translator.js';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { formatMoment, zoneOfCounty } from '../../../rules/time.js';
import { tidyLine } from '../../../rules/typedText.js';

const when = (moment, language) =>
  formatMoment(moment, zoneOfCounty(), language);

function paragraphsIn(language, sender, { code, expiresAt, link, permit }) {
  const t = translator(language);
  const { business, number } = permit;
  const name = tidyLine(link.displayName);
  return [
    sender.trial && t(TRIAL_NOTICE),
    t('linkMail.letter.asked', {
      business: `${business.tradeName}, ${fullAddress(business)}`,
      number,
    }),
    `    ${t('common.email')}: ${link.email}\n    ${t('linkMail.typedName')}: ${name ? `“${name}”` : t('linkMail.noName')}`,
    t('linkMail.letter.ifYours'),
    `    ${code}`,
    t('linkMail.letter.until', { time: when(expiresAt, language) }),
    t('linkMail.letter.ifNot', sender),
  ].filter(Boolean);
}

/**
 * The letter that asks the holder on file whether a claimant acts for them. Its
 * reader need not be the claimant, so it always has the English too.
 */
export function writeLetter(sender, facts) {
  const { code, issuedAt, link, permit } = facts;
  const body = [...new Set([link.language, DEFAULT_LANGUAGE])]
    .flatMap((language) => paragraphsIn(language, sender, facts))
    .join('\n\n');
  const [from, address] = [sender.name, permit.mailingAddress];
  const recipient = permit.business.ownerName ?? permit.business.tradeName;
  const text = `${from}\n${when(issuedAt)}\n\n${recipient}\n${address}\n\n${body}`;
  return { address, body, code, from, id: link.id, issuedAt, recipient, text };
}
