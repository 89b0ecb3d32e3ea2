import { fullAddress } from '../../../rules/businesses.js';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { formatMoment, zoneOfCounty } from '../../../rules/time.js';
import { asLine } from '../../platform/mail/compose.js';
import { translator } from '../../../rules/messages/translator.js';

const when = (moment) => formatMoment(moment, zoneOfCounty());

/** The letter that asks the holder on file whether a claimant acts for them. */
export function letterText(
  sender,
  { code, expiresAt, issuedAt, link, permit },
) {
  const { business } = permit;
  const name = asLine(link.displayName);
  return [
    `${sender.name}\n${when(issuedAt)}`,
    `${business.ownerName}\n${permit.mailingAddress}`,
    sender.trial && translator()(TRIAL_NOTICE),
    `Someone has asked to act as the holder of permit ${permit.number} (${business.tradeName}, ${fullAddress(business)}). They would be able to file and read its breach of peace reports, to let employees file them, and to do the same for your other permits.`,
    `    Their e-mail address: ${link.email}\n    Their name, as they typed it: ${name ? `“${name}”` : 'none given'}`,
    'If that e-mail address is yours, or belongs to someone who acts for you, enter this code under “My permits” in the app, or give it to them:',
    `    ${code}`,
    `It works only for that account, until ${when(expiresAt)}.`,
    `If you do not know the address, give this code to nobody and tell ${sender.breachChannel}. Without the code they get no access.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
