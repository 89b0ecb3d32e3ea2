import { HOUR_MS } from '../../../rules/time.js';
import { linkedHolders } from '../../people/permit-links/queries.js';
import { lasting, spend } from '../../platform/limits/counters.js';
import { senderOf } from '../../platform/mail/compose.js';
import { enqueue, requeue } from '../../platform/mail/outbox.js';
import { Problem } from '../../platform/problems.js';
import { lockCase } from '../cases/queries.js';
import { aboutReport, confirmationEmail } from './confirmationEmail.js';
import { findCopy, insertCopy } from './queries.js';
import { readReport } from './record.js';

const RESENDS = {
  max: 3,
  name: 'resends',
  problem: 'too_many_tries',
  title: 'breach.errors.resends',
  window: lasting(HOUR_MS),
};

/** Resolves to the id of the message. */
export const confirm = (trx, sender, about, reader, { keep } = {}) =>
  enqueue(trx, confirmationEmail(sender, about, reader), {
    keep,
    reportId: about.report.id,
  });

/** The holders who see a report, apart from whoever has just written. */
export async function otherHolders(trx, { filed, report }) {
  if (!report.ofCurrentHolder) return [];
  const holders = await linkedHolders(trx, report.permitNumber);
  return holders.filter(({ userId }) => userId !== filed.userId);
}

async function sendCopy(trx, sender, about, holder) {
  await insertCopy(trx, {
    messageId: await confirm(trx, sender, about, holder, { keep: true }),
    reportId: about.report.id,
    userId: holder.userId,
  });
}

/** Queues a new report's e-mails. Resolves to the id of the filer's own. */
export async function confirmReport(trx, sender, report, filer) {
  const about = aboutReport(report);
  for (const holder of await otherHolders(trx, about)) {
    await sendCopy(trx, sender, about, holder);
  }
  return confirm(trx, sender, about, filer, { keep: true });
}

/**
 * Sends the caller their confirmation again, as first written. Hurrying one that
 * is still owed costs nothing. Resolves to the report.
 */
export const resendConfirmation = ({ db, settings }, account, id) =>
  db.transaction().execute(async (trx) => {
    await lockCase(trx, 'breach', id);
    const report = await readReport(trx, account, id);
    if (!report.canResend) throw new Problem('report_state_conflict');
    const messageId =
      report.userId === account.userId
        ? report.confirmationId
        : (await findCopy(trx, id, account.userId))?.messageId;
    if (!messageId) {
      const sender = await senderOf(trx, settings);
      await sendCopy(trx, sender, aboutReport(report), account);
    } else if (await requeue(trx, messageId)) {
      await spend(trx, RESENDS, messageId);
    }
    return readReport(trx, account, id);
  });
