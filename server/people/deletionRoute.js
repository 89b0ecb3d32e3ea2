import * as z from 'zod';
import { audit } from '../platform/audit.js';
import {
  actAs,
  requireSignIn,
  reviewerOf,
  tokenOf,
} from './accounts/guards.js';
import {
  deleteSecondFactor,
  deleteSessionsOf,
  updateAccount,
} from './accounts/queries.js';
import { endAccountLinks } from './permit-links/removal.js';

// Filed reports refer to the account's row, so it stays, with nothing but its id.
const EMPTIED = { demo: 0, displayName: '', email: null, reviewer: 0 };

const deleteAccount = ({ db, settings }, caller, token) =>
  actAs(db, caller, async (trx, account) => {
    const { email, reviewer, userId } = account;
    if (reviewer) {
      // Else whoever had the mailbox could remove a reviewer.
      await reviewerOf(trx, token);
      await audit(trx, email, 'reviewer_removed', email);
    }
    await endAccountLinks(trx, settings, account);
    await deleteSessionsOf(trx, userId);
    await deleteSecondFactor(trx, userId);
    await updateAccount(trx, userId, EMPTIED);
  });

export default async function deletionRoute(app) {
  requireSignIn(app, 'Accounts');
  app.delete('/account', {
    schema: {
      summary: 'Delete the account',
      description:
        'Ends its links and sign-ins, replaces the employees’ codes that it knew, and erases its name and address. Filed breach reports and the audit record are the agency’s, and stay. A holder that removed or employed this address still knows it. A reviewer gives the second factor first.',
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await deleteAccount(app, request.account, tokenOf(request));
      return reply.code(204).send();
    },
  });
}
