import { HOUR_MS } from '../../../rules/time.js';
import { spend } from '../../platform/limits/counters.js';
import { lasting } from '../../platform/limits/windows.js';
import { requeue } from '../../platform/mail/outbox.js';
import { Problem } from '../../platform/problems.js';
import { findReport } from './queries.js';

const RESENDS = {
  max: 3,
  name: 'resends',
  problem: 'too_many_tries',
  title:
    'The confirmation was resent several times already. The report is filed; try the e-mail again in an hour.',
  window: lasting(HOUR_MS),
};

/** The proof is the filer's, even after their link has ended. */
export const canResend = (account, report) => report.userId === account.userId;

/** Queues the confirmation again, as first written. Resolves to the report. */
export const resendConfirmation = (db, account, id) =>
  db.transaction().execute(async (trx) => {
    const report = await findReport(trx, id);
    if (!report) throw new Problem('not_found');
    if (!canResend(account, report)) {
      throw new Problem('link_required', {
        title: 'Only the person who filed a report can have it resent.',
      });
    }
    await spend(trx, RESENDS, id);
    await requeue(trx, report.confirmationId);
    return findReport(trx, id);
  });
