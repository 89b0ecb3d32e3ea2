// A permit has one code for its employees, for as long as it has a linked holder.
import { newRefCode, readCode } from '../../../rules/followUp.js';
import { DAY_MS, HOUR_MS } from '../../../rules/time.js';
import { audit } from '../../platform/audit.js';
import { digest } from '../../platform/digest.js';
import { mailboxOf } from '../../platform/emailAddresses.js';
import { lasting, refund, spend } from '../../platform/limits/counters.js';
import { Problem } from '../../platform/problems.js';
import { bySeniority, permitsOf } from './access.js';
import * as notices from './notices.js';
import * as queries from './queries.js';

const CODE_LENGTH = 6;
const LONG_CODE_LENGTH = 16;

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

// Each one is an e-mail to the permit's holders.
const JOINS = {
  max: 100,
  name: 'links as an employee',
  problem: 'too_many_tries',
  window: lasting(DAY_MS),
};

/** A permit that has a code keeps it. */
export const ensureAuthCodes = (trx, permitNumbers) =>
  queries.addAuthCodes(
    trx,
    permitNumbers.map((permitNumber) => ({
      code: newRefCode().slice(0, CODE_LENGTH),
      permitNumber,
    })),
  );

/** Tells the permits' holders, since they may have handed the old codes out. */
export async function replaceAuthCodes(trx, settings, actor, permitNumbers) {
  await queries.deleteAuthCodes(trx, permitNumbers);
  const holders = await queries.linkedHolders(trx, permitNumbers);
  await ensureAuthCodes(trx, permitsOf(holders));
  const told = holders.filter(({ email }) => email !== actor);
  await notices.notify(trx, settings, told, notices.codeReplaced);
}

/** Too long to guess, and replaced along with the code that it stands for. */
const longAuthCode = (secret, { code, permitNumber }) =>
  digest(secret, 'long authorization code', permitNumber, code)
    .slice(0, LONG_CODE_LENGTH)
    .toUpperCase();

async function mailLongCodeOnce(trx, { secret, settings }, current) {
  if (current.longCodeMailed) return;
  const { permitNumber } = current;
  const links = await queries.linkedHolders(trx, permitNumber);
  const write = notices.codeGuessedAt(longAuthCode(secret, current));
  await notices.notify(trx, settings, links, write);
  await queries.noteLongCodeMailed(trx, permitNumber);
}

async function problemWithCode(trx, app, permitNumber, typed) {
  const wrong = new Problem('wrong_auth_code');
  const [current] = await queries.findAuthCodes(trx, [permitNumber]);
  if (!current) return wrong;
  // Comparing digests takes the same time however many characters are right.
  const is = (code) => digest(app.secret, code) === digest(app.secret, typed);
  if (typed.length === LONG_CODE_LENGTH) {
    return is(longAuthCode(app.secret, current)) ? undefined : wrong;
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
  const problem = await problemWithCode(
    trx,
    app,
    permit.number,
    readCode(typed),
  );
  if (problem?.code !== 'wrong_auth_code') {
    await refund(trx, GUESSES_BY_ACCOUNT, guesser);
  }
  return problem;
}

/** A holder stays a holder, and a pending claim to be one stays pending. */
export async function linkEmployee(trx, settings, account, permit) {
  const { email, userId } = account;
  const permitNumber = permit.number;
  const linked = { permitNumber, state: 'linked', userId };
  const earlier = await queries.findLink(trx, linked);
  if (earlier) return earlier;

  await spend(trx, JOINS, userId);
  const holders = await queries.linkedHolders(trx, permitNumber);
  const [{ provedFor, provedOwner }] = holders.sort(bySeniority);
  const [link] = await queries.saveLinks(trx, account, [permit], {
    ...queries.LINKED_EMPLOYEE,
    linkedAt: await queries.nextLinkedAt(trx, provedFor),
    proof: 'auth_code',
    provedFor,
    provedOwner,
  });
  await queries.addMailbox(trx, queries.EMPLOYED, link);
  await audit(trx, email, 'employee_linked', link.id, { email, permitNumber });
  await notices.notify(trx, settings, holders, notices.employeeLinked(link));
  return link;
}
