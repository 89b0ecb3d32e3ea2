import { translator } from '../../../rules/messages/translator.js';
import { encryptionOf } from '../../platform/db/encryption/EncryptionPlugin.js';
import { mailboxOf } from '../../platform/emailAddresses.js';
import {
  tryToSpend,
  untilTexasMidnight,
} from '../../platform/limits/counters.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { findComplaint } from './queries.js';

// Anyone can type another's address into a report. Receipts are counted apart,
// so that a flood of them does not keep the agency's questions from a reporter.
const RECEIPTS = { max: 5, name: 'receipts', window: untilTexasMidnight };
const NOTICES = { max: 10, name: 'notices', window: untilTexasMidnight };

// Some providers ignore dots too. Unkeyed, a count would confirm a guessed reporter.
const inboxOf = (db, email) =>
  encryptionOf(db).cipher.hash(mailboxOf(email).replaceAll('.', ''));

function emailOf(news, { language, refCode }) {
  const t = translator(language);
  return {
    language,
    subject: t(`reporterMail.subjects.${news}`, { refCode }),
    heading: t(`reporterMail.subjects.${news}`, { refCode }),
    blocks: [
      { code: refCode, label: t('common.referenceCode') },
      { paragraph: t(`reporterMail.bodies.${news}`) },
      { paragraph: t('reporterMail.why') },
    ],
  };
}

/**
 * Queues an e-mail to a named reporter who gave an address and wants mail. `news`
 * is receipt, message or closed. It holds the code, and nothing of the report.
 */
export async function tellReporter(trx, settings, complaintId, news) {
  const complaint = await findComplaint(trx, complaintId);
  const to = complaint?.sendMail && complaint.reporterEmail;
  const limit = news === 'receipt' ? RECEIPTS : NOTICES;
  if (!to || !(await tryToSpend(trx, limit, inboxOf(trx, to)))) return;
  const sender = await senderOf(trx, settings);
  await enqueue(trx, compose(sender, to, emailOf(news, complaint)), {
    reportId: complaintId,
  });
}
