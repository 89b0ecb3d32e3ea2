import { takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { findAccount } from './queries.js';
import { resumeSession } from './sessions.js';

export const tokenOf = ({ headers }) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

function mustBeSignedIn(account) {
  if (!account) throw new Problem('sign_in_required');
  return account;
}

function mustBeReviewer(account) {
  if (!mustBeSignedIn(account).reviewer) throw new Problem('reviewer_required');
  return account;
}

// Many clients name a content type on a POST that has no body.
function forgetTypeOfEmptyBody({ headers }) {
  const hasBody = headers['transfer-encoding'] || headers['content-length'] > 0;
  if (!hasBody) delete headers['content-type'];
}

/** Guards every route of a plugin, and gives its handlers `request.account`. */
const guard = (check) => (app, tag) => {
  app.decorateRequest('account', null);
  app.addHook('onRoute', (route) => {
    route.schema = { security: [{ bearer: [] }], tags: [tag], ...route.schema };
  });
  // As the route's own hook, the per-address limit would come after this one.
  app.addHook('preParsing', async (request) => {
    const token = tokenOf(request);
    request.account = check(token && (await resumeSession(app.db, token)));
    forgetTypeOfEmptyBody(request);
  });
};

export const requireSignIn = guard(mustBeSignedIn);
export const requireReviewer = guard(mustBeReviewer);

/**
 * Changes to who may do what are rare and depend on each other, so they take
 * turns, on every node and with imports.
 */
export const takeAccessLock = (trx) => takeLock(trx, 'access');

/**
 * Runs `work(trx, account)` in such a turn. The account is read again, since it
 * may have been closed or demoted while its request was still arriving.
 */
const acting =
  (check) =>
  (db, { userId }, work) =>
    db.transaction().execute(async (trx) => {
      await takeAccessLock(trx);
      return work(trx, check(await findAccount(trx, userId)));
    });

export const actAs = acting(mustBeSignedIn);
export const actAsReviewer = acting(mustBeReviewer);
