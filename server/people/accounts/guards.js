import { REVIEW_HOURS } from '../../../rules/accounts.js';
import { message } from '../../../rules/messages/message.js';
import { takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { findAccount } from './queries.js';
import { resumeSession } from './sessions.js';

export const tokenOf = ({ headers }) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

function mustExist(caller) {
  if (!caller) throw new Problem('sign_in_required');
  return caller;
}

function mustBeReviewer(account) {
  if (!account.reviewer) throw new Problem('reviewer_required');
  return account;
}

export function requireSupervisor(account) {
  mustBeReviewer(account);
  if (!account.supervisor) throw new Problem('supervisor_required');
}

const sessionOf = async (db, token) =>
  mustExist(token && (await resumeSession(db, token)));

/** The session of a reviewer who has signed in lately, or the 401 or 403. */
export async function reviewerSessionOf(db, token) {
  const session = await sessionOf(db, token);
  mustBeReviewer(session.account);
  if (session.mayReview) return session;
  throw new Problem('sign_in_required', {
    title: message('account.reviewingEnded', { hours: REVIEW_HOURS }),
  });
}

/** The reviewer whom a token lets in, with both factors, or the 401 or 403. */
export async function reviewerOf(db, token) {
  const { account, hasSecondFactor } = await reviewerSessionOf(db, token);
  if (!hasSecondFactor) throw new Problem('second_factor_required');
  return account;
}

// Many clients name a content type on a POST that has no body.
function forgetTypeOfEmptyBody({ headers }) {
  const hasBody = headers['transfer-encoding'] || headers['content-length'] > 0;
  if (!hasBody) delete headers['content-type'];
}

/**
 * Guards every route of a plugin. `identify(db, token, request)` throws the
 * refusal, or resolves to what the handlers get as `request.account`.
 */
export const guard = (identify) => (app, tag) => {
  app.decorateRequest('account', null);
  app.addHook('onRoute', (route) => {
    route.schema = { security: [{ bearer: [] }], tags: [tag], ...route.schema };
  });
  // As the route's own hook, the per-address limit would come after this one.
  app.addHook('preParsing', async (request) => {
    request.account = await identify(app.db, tokenOf(request), request);
    forgetTypeOfEmptyBody(request);
  });
};

export const requireSignIn = guard(
  async (db, token) => (await sessionOf(db, token)).account,
);

// An account may be closed or demoted while its request is still arriving, so a
// change reads it again.
const stillOpen = async (db, { userId }) =>
  mustExist(await findAccount(db, userId));

async function stillSupervisor(db, caller) {
  const account = await stillOpen(db, caller);
  requireSupervisor(account);
  return account;
}

/**
 * Changes to who may do what are rare and depend on each other, so they take
 * turns, on every node and with imports.
 */
export const takeAccessLock = (trx) => takeLock(trx, 'access');

/** Runs `work(trx, account)` in such a turn. */
const acting = (check) => (db, caller, work) =>
  db.transaction().execute(async (trx) => {
    await takeAccessLock(trx);
    return work(trx, await check(trx, caller));
  });

export const actAs = acting(stillOpen);
export const actAsSupervisor = acting(stillSupervisor);
