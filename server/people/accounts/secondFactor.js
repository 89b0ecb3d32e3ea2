import { Secret, TOTP } from 'otpauth';
import { translator } from '../../../rules/messages/translator.js';
import { audit } from '../../platform/audit.js';
import {
  refund,
  spend,
  untilTexasMidnight,
} from '../../platform/limits/counters.js';
import { compose, senderName, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { Problem } from '../../platform/problems.js';
import { reviewerSessionOf, takeAccessLock } from './guards.js';
import * as queries from './queries.js';
import { recordSecondFactor, resumeSession } from './sessions.js';

// A reviewer's code from an authenticator app: TOTP, as RFC 6238 has it.

const WRONG_CODES = {
  max: 10,
  name: 'wrong second factors',
  problem: 'too_many_tries',
  title: 'account.secondFactor.tooMany',
  window: untilTexasMidnight,
};

const isConfirmed = (factor) => factor?.lastStep != null;

/** What a token's reviewer has yet to do: "setup", "code" or nothing, which is "done". */
export async function secondFactorStep(db, token) {
  const session = await resumeSession(db, token);
  if (!session) return undefined;
  if (session.hasSecondFactor) return 'done';
  const factor = await queries.findSecondFactor(db, session.account.userId);
  return isConfirmed(factor) ? 'code' : 'setup';
}

/** Runs `work(trx, account, factor)` in turn with whatever else changes access. */
const withFactor = (db, token, work) =>
  db.transaction().execute(async (trx) => {
    await takeAccessLock(trx);
    const { account } = await reviewerSessionOf(trx, token);
    const factor = await queries.findSecondFactor(trx, account.userId);
    return work(trx, account, factor);
  });

/**
 * Resolves to an `otpauth://` address. Each call makes a new key, so the one that
 * gets confirmed was shown to nobody else.
 */
export const setUpSecondFactor = ({ db, settings }, token) =>
  withFactor(db, token, async (trx, { email, userId }, factor) => {
    if (isConfirmed(factor)) throw new Problem('second_factor_exists');
    const secret = new Secret();
    await queries.deleteSecondFactor(trx, userId);
    await queries.insertSecondFactor(trx, { secret: secret.base32, userId });
    // A colon would end the issuer's name in the address.
    const issuer = senderName(settings).replaceAll(':', '');
    return new TOTP({ issuer, label: email, secret }).toString();
  });

async function announceSetup(trx, settings, { email, language }) {
  const t = translator(language);
  const heading = t('account.secondFactor.mail.heading');
  const blocks = ['done', 'notYou'].map((key) => ({
    paragraph: t(`account.secondFactor.mail.${key}`),
  }));
  const content = { blocks, heading, language, subject: heading };
  await enqueue(trx, compose(await senderOf(trx, settings), email, content));
  await audit(trx, email, 'second_factor_set_up', email);
}

/** The time step of a right code, if it is later than that of the last one. */
function stepOf(code, { lastStep, secret }) {
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const drift = totp.validate({
    afterCounter: lastStep,
    timestamp,
    token: code,
  });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

/** With a right code, the token opens /admin. The first one confirms the key. */
export async function passSecondFactor({ db, settings }, token, code) {
  const passed = await withFactor(db, token, async (trx, account, factor) => {
    const { email, userId } = account;
    if (!factor) {
      throw new Problem('second_factor_required', {
        title: 'account.secondFactor.notSetUp',
      });
    }
    // Counted by the key, so that a reset also ends the wait.
    await spend(trx, WRONG_CODES, factor.secret);
    const lastStep = stepOf(code, factor);
    // Throwing here would undo the count and the record of the wrong try.
    if (!lastStep) {
      await audit(trx, email, 'second_factor_failed', email);
      return false;
    }
    await refund(trx, WRONG_CODES, factor.secret);
    await queries.updateSecondFactor(trx, userId, { lastStep });
    await recordSecondFactor(trx, token);
    if (!isConfirmed(factor)) await announceSetup(trx, settings, account);
    await audit(trx, email, 'second_factor_passed', email);
    return true;
  });
  if (!passed) throw new Problem('wrong_second_factor');
}
