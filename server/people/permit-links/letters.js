import { readCode } from '../../../rules/followUp.js';
import { LETTER_CODE_DAYS } from '../../../rules/permitLinks.js';
import { DAY_MS } from '../../../rules/time.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { digest } from '../../platform/digest.js';
import { spend } from '../../platform/limits/counters.js';
import { senderOf } from '../../platform/mail/compose.js';
import { Problem } from '../../platform/problems.js';
import { newRefCode } from '../../platform/randomCodes.js';
import { REQUESTS, requirePending } from './claims.js';
import { proveHolder } from './holders.js';
import { writeLetter } from './letterText.js';
import { updateLinks } from './queries.js';

// A letter's code and its tries belong to one account's claim. Nobody else can
// use the code, or use up the tries.
const TRIES = 5;

const hashOf = (secret, link, code) =>
  digest(secret, 'letter code', link.id, code);

const expiryOf = (issuedAt) => Date.parse(issuedAt) + LETTER_CODE_DAYS * DAY_MS;

const hasLiveLetter = ({ letterIssuedAt, letterTriesLeft }) =>
  letterTriesLeft > 0 && Date.now() < expiryOf(letterIssuedAt);

/** Where a pending claim's letter stands: one of `LETTER_STATES`. */
export function letterStateOf(link, { mailingAddress }) {
  if (hasLiveLetter(link) && !link.letterAskedAt) return 'issued';
  if (!mailingAddress) return 'no_address';
  return link.letterIssuedAt && !link.letterAskedAt ? 'expired' : 'due';
}

async function permitToWriteTo(trx, link) {
  requirePending(link);
  const permit = await findPermit(trx, link.permitNumber);
  if (!permit.mailingAddress) throw new Problem('no_mailing_address');
  return permit;
}

/** Replaces any earlier letter, and resolves to the new one. */
export async function issueLetter(trx, { secret, settings }, reviewer, link) {
  const permit = await permitToWriteTo(trx, link);
  const code = newRefCode();
  const issuedAt = new Date().toISOString();
  await updateLinks(
    trx,
    { id: link.id },
    {
      letterAskedAt: null,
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
  const expiresAt = expiryOf(issuedAt);
  const facts = { code, expiresAt, issuedAt, link, permit };
  return writeLetter(await senderOf(trx, settings), facts);
}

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
  const cause = { actor: link.email, proof: 'letter' };
  if (isRight) await proveHolder(trx, settings, link, cause);
  return isRight;
}
