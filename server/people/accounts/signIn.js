import { randomInt, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts.js';
import { translator } from '../../../rules/messages/translator.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { audit } from '../../platform/audit.js';
import { takeLock } from '../../platform/db/dialect.js';
import {
  refund,
  spend,
  untilTexasMidnight,
} from '../../platform/limits/counters.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { Problem } from '../../platform/problems.js';
import { digest } from '../../platform/digest.js';
import * as queries from './queries.js';
import { startSession } from './sessions.js';

// Anyone can ask for codes for an address and guess at them, so no limit here
// may lock its owner out. A new code cancels no older one; asking is refused
// only while the inbox holds codes that work; and each e-mail also has a code
// too long to guess, which no wrong try uses up.

const SHORT_DIGITS = 6;
const LONG_DIGITS = 15;
const TRIES = 5;
const MAX_LIVE_CODES = 5;

const WRONG_CODES = {
  max: 15,
  name: 'wrong sign-in codes',
  plain: true,
  problem: 'too_many_tries',
  title: 'account.useLongCode',
  // A window that began with the first try would tell the time of a sign-in.
  window: untilTexasMidnight,
};

const randomDigits = (length) =>
  Array.from({ length }, () => randomInt(10)).join('');

/** Runs `work(trx, { emailHash, hashOf, live })` alone for one address. */
function withCodes({ db, secret }, email, work) {
  const emailHash = digest(secret, 'address', email);
  const hashOf = (code) => digest(secret, 'sign-in code', email, code);
  return db.transaction().execute(async (trx) => {
    await takeLock(trx, `sign-in ${emailHash}`);
    const live = await queries.liveCodes(trx, emailHash);
    return work(trx, { emailHash, hashOf, live });
  });
}

const inboxIsFull = ([oldest]) =>
  new Problem('too_many_tries', {
    retryAfter: Math.max(
      1,
      Math.ceil((Date.parse(oldest.expiresAt) - Date.now()) / 1000),
    ),
    title: 'account.useNewestCode',
  });

function signInEmail(language, code, longCode) {
  const t = translator(language);
  const grouped = longCode.match(/.{5}/g).join('-');
  return {
    language,
    subject: t('account.mail.subject', { code }),
    heading: t('account.mail.heading'),
    blocks: [
      { code, label: t('account.mail.enter') },
      { paragraph: t('account.mail.once', { minutes: SIGN_IN_CODE_MINUTES }) },
      { paragraph: t('account.mail.longCode', { code: grouped }) },
      { paragraph: t('account.mail.ignore') },
    ],
  };
}

export async function sendSignInCode(app, { email, language }) {
  const id = randomUUID();
  const code = randomDigits(SHORT_DIGITS);
  const longCode = randomDigits(LONG_DIGITS);
  const sender = await senderOf(app.db, app.settings);
  await withCodes(app, email, (trx, { emailHash, hashOf, live }) => {
    if (live.length >= MAX_LIVE_CODES) throw inboxIsFull(live);
    const expiresAt = Date.now() + SIGN_IN_CODE_MINUTES * MINUTE_MS;
    return queries.insertCode(trx, {
      codeHash: hashOf(code),
      emailHash,
      expiresAt: new Date(expiresAt).toISOString(),
      id,
      longCodeHash: hashOf(longCode),
      triesLeft: TRIES,
    });
  });

  const message = compose(sender, email, signInEmail(language, code, longCode));
  if (!(await app.mail.send({ ...message, sendingId: id }))) {
    await queries.deleteCode(app.db, id);
    throw new Problem('mail_unavailable');
  }
}

async function isRightCode(trx, code, { emailHash, hashOf, live }) {
  const hash = hashOf(code);
  if (code.length === LONG_DIGITS || live.length === 0) {
    return live.some(({ longCodeHash }) => longCodeHash === hash);
  }
  const open = live.filter(({ triesLeft }) => triesLeft > 0);
  if (open.length === 0) {
    throw new Problem('wrong_sign_in_code', { title: 'account.useLongCode' });
  }
  await spend(trx, WRONG_CODES, emailHash);
  await queries.useOneTry(trx, emailHash);
  const isRight = open.some(({ codeHash }) => codeHash === hash);
  if (isRight) await refund(trx, WRONG_CODES, emailHash);
  return isRight;
}

/** Resolves to `{ token, account }`. The first sign-in makes the account. */
export async function signIn(app, { code, email, language }) {
  const session = await withCodes(app, email, async (trx, held) => {
    // Throwing here would undo the count of the wrong try.
    if (!(await isRightCode(trx, code, held))) return undefined;
    await queries.deleteCodesOf(trx, held.emailHash);
    const account = await queries.upsertAccount(trx, email, { language });
    if (account.reviewer) await audit(trx, email, 'reviewer_signed_in', email);
    return { account, token: await startSession(trx, account) };
  });
  if (!session) throw new Problem('wrong_sign_in_code');
  return session;
}
