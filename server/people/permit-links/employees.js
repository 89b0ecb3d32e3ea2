import { readCode } from '../../../rules/followUp.js';
import { DAY_MS, HOUR_MS } from '../../../rules/time.js';
import { mailboxOf } from '../../platform/emailAddresses.js';
import { digest } from '../../platform/digest.js';
import { refund, spend } from '../../platform/limits/counters.js';
import { lasting } from '../../platform/limits/windows.js';
import { Problem } from '../../platform/problems.js';
import { audit } from '../../platform/audit.js';
import { findAuthCodes, noteLongCodeMailed } from './authCodeQueries.js';
import * as authCodes from './authCodes.js';
import { codeGuessedAt } from './notices.js';
import { notify } from './notify.js';
import {
  findLink,
  LINKED_EMPLOYEE,
  linkedHolders,
  saveLinks,
} from './queries.js';

const GUESSES_BY_ACCOUNT = {
  max: 5,
  name: 'wrong authorization codes by account',
  problem: 'too_many_tries',
  window: lasting(HOUR_MS),
};

// Strangers can use this one up. The holders are then mailed a long code that it
// does not apply to, so that real employees can still link.
const GUESSES_AT_PERMIT = {
  max: 20,
  name: 'wrong authorization codes by permit',
  problem: 'too_many_tries',
  title: 'links.askForLongCode',
  window: lasting(DAY_MS),
};

async function mailLongCodeOnce(trx, { secret, settings }, current) {
  if (current.longCodeMailed) return;
  const { permitNumber } = current;
  const links = await linkedHolders(trx, permitNumber);
  const write = codeGuessedAt(authCodes.longAuthCode(secret, current));
  await notify(trx, settings, links, write);
  await noteLongCodeMailed(trx, permitNumber);
}

/** Resolves to the problem with a typed code, if it has one. */
async function judge(trx, app, permitNumber, typed) {
  const wrong = new Problem('wrong_auth_code');
  const [current] = await findAuthCodes(trx, [permitNumber]);
  if (!current) return wrong;
  // Comparing digests takes the same time however many characters are right.
  const is = (code) => digest(app.secret, code) === digest(app.secret, typed);
  if (typed.length === authCodes.LONG_LENGTH) {
    return is(authCodes.longAuthCode(app.secret, current)) ? undefined : wrong;
  }

  const subject = digest(app.secret, permitNumber, current.code);
  try {
    await spend(trx, GUESSES_AT_PERMIT, subject);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await mailLongCodeOnce(trx, app, current);
    return error;
  }
  if (!is(current.code)) return wrong;
  await refund(trx, GUESSES_AT_PERMIT, subject);
}

/**
 * Counts a guess at a permit's code. It resolves to any problem and does not
 * throw it, so that the caller can commit the count.
 */
export async function tryAuthCode(trx, app, { email }, permit, typed) {
  const guesser = digest(app.secret, mailboxOf(email));
  await spend(trx, GUESSES_BY_ACCOUNT, guesser);
  const problem = await judge(trx, app, permit.number, readCode(typed));
  if (problem?.code !== 'wrong_auth_code') {
    await refund(trx, GUESSES_BY_ACCOUNT, guesser);
  }
  return problem;
}

/** A holder stays a holder, and a pending claim to be one stays pending. */
export async function linkEmployee(trx, account, permit) {
  const earlier = await findLink(trx, {
    permitNumber: permit.number,
    state: 'linked',
    userId: account.userId,
  });
  if (earlier) return earlier;
  const [link] = await saveLinks(trx, account, [permit], {
    ...LINKED_EMPLOYEE,
    linkedAt: new Date().toISOString(),
    proof: 'auth_code',
  });
  const detail = { email: account.email, permitNumber: permit.number };
  await audit(trx, account.email, 'employee_linked', link.id, detail);
  return link;
}
