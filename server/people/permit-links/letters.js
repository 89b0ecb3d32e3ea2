import { fullAddress } from '../../../rules/businesses.js';
import { newRefCode, readCode } from '../../../rules/followUp.js';
import { DEFAULT_LANGUAGE } from '../../../rules/messages/languages.js';
import { translator } from '../../../rules/messages/translator.js';
import { LETTER_CODE_DAYS } from '../../../rules/permitLinks.js';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { DAY_MS, formatMoment, zoneOfCounty } from '../../../rules/time.js';
import { tidyLine } from '../../../rules/typedText.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { isRecent } from '../../platform/clock.js';
import { digest } from '../../platform/digest.js';
import { spend } from '../../platform/limits/counters.js';
import { senderOf } from '../../platform/mail/compose.js';
import { Problem } from '../../platform/problems.js';
import { requireState } from './access.js';
import { approveClaim, REQUESTS } from './holders.js';
import { updateLinks } from './queries.js';

// A letter's code and its tries belong to one account's claim. Nobody else can
// use the code, or use up the tries.
const TRIES = 5;
const LASTS_MS = LETTER_CODE_DAYS * DAY_MS;

const hashOf = (secret, link, code) =>
  digest(secret, 'letter code', link.id, code);

const hasLiveLetter = ({ letterIssuedAt, letterTriesLeft }) =>
  letterTriesLeft > 0 && isRecent(letterIssuedAt, LASTS_MS);

/** Where a pending claim's letter stands: one of `LETTER_STATES`. */
export function letterStateOf(link, { mailingAddress }) {
  if (hasLiveLetter(link) && !link.letterAskedAt) return 'issued';
  if (!mailingAddress) return 'no_address';
  return link.letterIssuedAt && !link.letterAskedAt ? 'expired' : 'due';
}

const when = (moment, language) =>
  formatMoment(moment, zoneOfCounty(), language);

function paragraphsIn(language, sender, facts) {
  const { appAddress, code, expiresAt, link, permit } = facts;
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
    appAddress && t('linkMail.letter.appAddress', { appAddress }),
    t('linkMail.letter.until', { time: when(expiresAt, language) }),
    t('linkMail.letter.ifNot', sender),
  ].filter(Boolean);
}

/**
 * The letter that asks the holder on file whether a claimant acts for them. Its
 * reader need not be the claimant, so it always has the English too.
 */
function writeLetter(sender, facts) {
  const { code, issuedAt, link, permit } = facts;
  const body = [...new Set([link.language, DEFAULT_LANGUAGE])]
    .flatMap((language) => paragraphsIn(language, sender, facts))
    .join('\n\n');
  const [from, address] = [sender.name, permit.mailingAddress];
  const recipient = permit.business.ownerName ?? permit.business.tradeName;
  const text = `${from}\n${when(issuedAt)}\n\n${recipient}\n${address}\n\n${body}`;
  return { address, body, code, from, id: link.id, issuedAt, recipient, text };
}

async function permitToWriteTo(trx, link) {
  requireState(link, 'pending');
  const permit = await findPermit(trx, link.permitNumber);
  if (!permit.mailingAddress) throw new Problem('no_mailing_address');
  return permit;
}

/**
 * Replaces any earlier letter, and resolves to the new one. Its code works at
 * once, and it stays due until `markPrinted`.
 */
export async function issueLetter(trx, { secret, settings }, reviewer, link) {
  const permit = await permitToWriteTo(trx, link);
  const code = newRefCode();
  const issuedAt = new Date().toISOString();
  await updateLinks(
    trx,
    { id: link.id },
    {
      letterAskedAt: issuedAt,
      letterCodeHash: hashOf(secret, link, code),
      letterIssuedAt: issuedAt,
      letterTriesLeft: TRIES,
    },
  );
  await audit(trx, reviewer.email, 'letter_issued', link.id, {
    address: permit.mailingAddress,
    email: link.email,
    permitNumber: permit.number,
  });
  return writeLetter(await senderOf(trx, settings), {
    appAddress: settings.publicUrl,
    code,
    expiresAt: Date.parse(issuedAt) + LASTS_MS,
    issuedAt,
    link,
    permit,
  });
}

export const markPrinted = (trx, ids) =>
  updateLinks(trx, { id: ids }, { letterAskedAt: null });

/** The earlier letter's code works on until a reviewer issues the new one. */
export async function askForLetter(trx, link) {
  const permit = await permitToWriteTo(trx, link);
  if (letterStateOf(link, permit) === 'due') return;
  await spend(trx, REQUESTS, link.userId);
  const letterAskedAt = new Date().toISOString();
  await updateLinks(trx, { id: link.id }, { letterAskedAt });
}

/** Uses one try, and resolves to whether the code was right. Safe to repeat. */
export async function tryLetterCode(trx, { secret, settings }, link, code) {
  const isRight = hashOf(secret, link, readCode(code)) === link.letterCodeHash;
  if (link.state === 'linked') return isRight;
  if (!hasLiveLetter(link)) {
    throw new Problem('wrong_letter_code', {
      title: link.letterIssuedAt ? 'links.letter.expired' : 'links.noLetterYet',
    });
  }
  const letterTriesLeft = link.letterTriesLeft - 1;
  await updateLinks(trx, { id: link.id }, { letterTriesLeft });
  if (isRight) {
    await approveClaim(trx, settings, link.email, link, { proof: 'letter' });
  }
  return isRight;
}
