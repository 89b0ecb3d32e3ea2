import { actAs } from '../accounts/guards.js';
import { updateAccount } from '../accounts/queries.js';
import { linkEmployee, tryAuthCode } from './employees.js';
import { claimAsHolder } from './holders.js';
import { requirePermit } from './permits.js';
import { ownView } from './views.js';

/** Links an account to a permit, or leaves its claim pending. */
export async function requestLink(app, caller, request) {
  const { authCode, displayName, permitNumber, role } = request;
  const outcome = await actAs(app.db, caller, async (trx, account) => {
    const permit = await requirePermit(trx, permitNumber);
    if (role === 'employee') {
      const problem = await tryAuthCode(trx, app, account, permit, authCode);
      if (problem) return { problem };
    }
    if (displayName) await updateAccount(trx, account.userId, { displayName });
    const link =
      role === 'employee'
        ? await linkEmployee(trx, account, permit)
        : await claimAsHolder(trx, app, account, permit);
    return { link: await ownView(trx, link) };
  });
  if (outcome.problem) throw outcome.problem;
  return outcome.link;
}
