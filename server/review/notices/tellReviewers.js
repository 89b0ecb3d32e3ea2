import { HOUR_MS, MINUTE_MS, texasDay } from '../../../rules/time.js';
import { listReviewers } from '../../people/accounts/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { takeUnannounced } from '../../reports/cases/announceQueries.js';
import { urgencyOf } from '../../reports/cases/ranking.js';
import { startOf } from '../days.js';
import { queueCounts } from '../overview/queueCounts.js';
import { digestEmail, urgentEmail } from './noticeEmails.js';
import { claimNotice, lastNotices } from './queries.js';

const MARK_MS = 5 * MINUTE_MS;
const DIGEST_MS = 7 * HOUR_MS;

const unannounced = async (trx, ...priorities) =>
  (await takeUnannounced(trx, priorities.map(urgencyOf))).filter(
    ({ status }) => status !== 'closed',
  );

/** When each was last due, and what it says: nothing, if there is nothing to say. */
const NOTICES = {
  digest: {
    dueAt: (now) => Date.parse(startOf(texasDay(now - DIGEST_MS))) + DIGEST_MS,
    async write(trx, deskUrl) {
      const reports = await unannounced(trx, 'high', 'normal');
      const counts = await queueCounts(trx);
      const hasNews = reports.length > 0 || counts.pendingClaims > 0;
      return hasNews && digestEmail(reports, counts, deskUrl);
    },
  },
  // By the clock, so that a message's time does not date a report more closely.
  urgent: {
    dueAt: (now) => now - (now % MARK_MS),
    async write(trx, deskUrl) {
      const reports = await unannounced(trx, 'urgent');
      return reports.length > 0 && urgentEmail(reports, deskUrl);
    },
  },
};

async function send(trx, settings, notice) {
  const reviewers = await listReviewers(trx);
  // With nobody to tell, the reports stay unannounced.
  if (reviewers.length === 0) return;
  const { host, port, publicUrl = `http://${host}:${port}` } = settings;
  const content = await notice.write(trx, `${publicUrl}/desk`);
  if (!content) return;
  const sender = await senderOf(trx, settings);
  for (const { email } of reviewers) {
    await enqueue(trx, compose(sender, email, content));
  }
}

/** Queues whichever notice has come due, once, however many nodes call this. */
export async function tellReviewers({ db, settings }, now = Date.now()) {
  for (const { lastDueAt, name } of await lastNotices(db)) {
    const dueAt = new Date(NOTICES[name].dueAt(now)).toISOString();
    if (dueAt <= lastDueAt) continue;
    await db.transaction().execute(async (trx) => {
      const isOurs = await claimNotice(trx, name, dueAt);
      if (isOurs) await send(trx, settings, NOTICES[name]);
    });
  }
}
