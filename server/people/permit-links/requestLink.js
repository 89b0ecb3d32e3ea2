import { Problem } from '../../platform/problems.js';
import { actAs } from '../accounts/guards.js';
import { updateAccount } from '../accounts/queries.js';
import { claimAsHolder } from './claims.js';
import { linkEmployee, tryAuthCode } from './employees.js';
import { tryLetterCode } from './letters.js';
import { findHolderLink, requirePermit } from './permits.js';
import { ownView } from './views.js';

// A wrong code is counted, so its problem is thrown only after the commit.
async function actCounting(app, caller, work) {
  const outcome = await actAs(app.db, caller, work);
  if (outcome instanceof Problem) throw outcome;
  return ownView(app.db, outcome);
}

/** Links an account to a permit, or leaves its claim pending. */
export const requestLink = (app, caller, request) =>
  actCounting(app, caller, async (trx, account) => {
    const { authCode, displayName, permitNumber, role } = request;
    const permit = await requirePermit(trx, permitNumber);
    if (role === 'employee') {
      const problem = await tryAuthCode(trx, app, account, permit, authCode);
      if (problem) return problem;
    }
    if (displayName) await updateAccount(trx, account.userId, { displayName });
    return role === 'employee'
      ? linkEmployee(trx, account, permit)
      : claimAsHolder(trx, app.settings, account, permit);
  });

export const confirmLetter = (app, caller, { code, permitNumber }) =>
  actCounting(app, caller, async (trx, account) => {
    const states = ['pending', 'linked'];
    const link = await findHolderLink(trx, account, permitNumber, states);
    if (!link) throw new Problem('link_required');
    return (await tryLetterCode(trx, app, link, code))
      ? link
      : new Problem('wrong_letter_code');
  });
