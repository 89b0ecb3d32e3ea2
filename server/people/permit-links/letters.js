import { LETTER_CODE_DAYS } from '../../../rules/permitLinks.js';
import { DAY_MS } from '../../../rules/time.js';
import { digest } from '../../platform/digest.js';
import { actAs } from '../accounts/guards.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { senderOf } from '../../platform/mail/compose.js';
import { Problem } from '../../platform/problems.js';
import { newRefCode, readRefCode } from '../../platform/randomCodes.js';
import { audit } from '../../platform/audit.js';
import { proveHolder } from './holders.js';
import { letterText } from './letterText.js';
import { findLink, updateLink } from './queries.js';
import { ownView } from './views.js';

// A letter's code and its tries belong to one account's claim. Nobody else can
// use the code, or use up the tries.
const TRIES = 5;

const hashOf = (secret, link, code) =>
  digest(secret, 'letter code', link.id, code);

const expiryOf = (issuedAt) => Date.parse(issuedAt) + LETTER_CODE_DAYS * DAY_MS;

/** Replaces any earlier letter. Resolves to `{ code, address, text }`. */
export async function issueLetter(trx, { secret, settings }, reviewer, link) {
  const permit = await findPermit(trx, link.permitNumber);
  const address = permit.mailingAddress;
  if (!address) throw new Problem('no_mailing_address');
  const code = newRefCode();
  const issuedAt = new Date().toISOString();
  await updateLink(trx, link.id, {
    letterCodeHash: hashOf(secret, link, code),
    letterIssuedAt: issuedAt,
    letterTriesLeft: TRIES,
  });
  const detail = `${link.email}, permit ${permit.number}, sent to ${address}`;
  await audit(trx, reviewer.email, 'letter_issued', link.id, detail);
  const letter = {
    code,
    expiresAt: expiryOf(issuedAt),
    issuedAt,
    link,
    permit,
  };
  return {
    address,
    code,
    text: letterText(await senderOf(trx, settings), letter),
  };
}

function requireLiveLetter({ letterIssuedAt, letterTriesLeft }) {
  if (letterTriesLeft > 0 && Date.now() < expiryOf(letterIssuedAt)) return;
  throw new Problem('wrong_letter_code', {
    title: letterIssuedAt
      ? 'The letter’s code has expired or had too many wrong tries. Ask the regulator for a new letter.'
      : 'That code is wrong: no letter has been issued for this request yet.',
  });
}

/** Resolves to the link. Repeating it after a lost reply is harmless. */
export async function confirmLetter(app, caller, { code, permitNumber }) {
  const linked = await actAs(app.db, caller, async (trx, { email, userId }) => {
    const permit = await findPermit(trx, permitNumber);
    const link =
      permit &&
      (await findLink(trx, {
        permitNumber: permit.number,
        role: 'holder',
        userId,
      }));
    if (!link || link.state === 'revoked') throw new Problem('link_required');

    const typedHash = hashOf(app.secret, link, readRefCode(code));
    const isRight = typedHash === link.letterCodeHash;
    if (link.state === 'pending') {
      requireLiveLetter(link);
      const proof = { actor: email, proof: 'letter' };
      const letterTriesLeft = link.letterTriesLeft - 1;
      await updateLink(trx, link.id, { letterTriesLeft });
      if (isRight) await proveHolder(trx, app.settings, link, proof);
    }
    return isRight && ownView(trx, link);
  });
  if (!linked) throw new Problem('wrong_letter_code');
  return linked;
}
