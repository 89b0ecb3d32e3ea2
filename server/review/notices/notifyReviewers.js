import { HOUR_MS, MINUTE_MS, texasDay } from '../../../rules/time.js';
import { listReviewers } from '../../people/accounts/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { lockUnannounced, markAnnounced } from '../../reports/cases/queries.js';
import { urgencyOf } from '../../reports/cases/ranking.js';
import { startOf } from '../days.js';
import { countOf, reportsWhere } from '../finding/queries.js';
import { pendingClaims } from '../overview/counts.js';
import { assignedEmails, digestEmails, urgentEmails } from './noticeEmails.js';
import { claimNotice, lastNotices, unannouncedKeys } from './queries.js';

const MARK_MS = 5 * MINUTE_MS;
const DIGEST_MS = 7 * HOUR_MS;

/** When each was last due, and its e-mails to one reviewer about their reports. */
const NOTICES = {
  digest: {
    dueAt: (now) => Date.parse(startOf(texasDay(now - DIGEST_MS))) + DIGEST_MS,
    priorities: ['high', 'normal'],
    async write(trx, reviewer, reports, deskUrl) {
      const claims = await pendingClaims(trx, reviewer);
      if (reports.length === 0 && claims === 0) return [];
      const open = await countOf(reportsWhere(trx, reviewer, { open: true }));
      return digestEmails(reports, { open, pendingClaims: claims }, deskUrl);
    },
  },
  // By the clock, so that a message's time does not date a report more closely.
  urgent: {
    dueAt: (now) => now - (now % MARK_MS),
    priorities: ['urgent'],
    write: (trx, reviewer, reports, deskUrl) =>
      reports.length > 0 ? urgentEmails(reports, deskUrl) : [],
  },
};

const deskUrlOf = ({ host, port, publicUrl = `http://${host}:${port}` }) =>
  `${publicUrl}/desk`;

async function send(trx, settings, recipient, emails) {
  for (const content of emails) {
    const sender = await senderOf(trx, settings);
    await enqueue(trx, compose(sender, recipient, content));
  }
}

/** A report that no reviewer sees waits until there is one who does. */
async function announce(trx, settings, { priorities, write }) {
  const waiting = await lockUnannounced(trx, priorities.map(urgencyOf));
  const open = waiting.filter(({ status }) => status !== 'closed');
  const announced = new Set(
    waiting.filter(({ status }) => status === 'closed'),
  );
  for (const reviewer of await listReviewers(trx)) {
    const keys = new Set(open[0] ? await unannouncedKeys(trx, reviewer) : []);
    const reports = open.filter(({ key }) => keys.has(key));
    const emails = await write(trx, reviewer, reports, deskUrlOf(settings));
    await send(trx, settings, reviewer.email, emails);
    for (const report of reports) announced.add(report);
  }
  await markAnnounced(trx, [...announced]);
}

/** Queues whichever notice has come due, once, however many nodes call this. */
export async function notifyReviewers({ db, settings }, now = Date.now()) {
  for (const last of await lastNotices(db)) {
    const notice = NOTICES[last.name];
    const dueAt = notice.dueAt(now);
    const lastDueAt = Date.parse(last.lastDueAt);
    // One that lies ahead was left by a clock that has since been put back.
    if (lastDueAt >= dueAt && lastDueAt <= now + MARK_MS) continue;
    await db.transaction().execute(async (trx) => {
      const isOurs = await claimNotice(
        trx,
        last,
        new Date(dueAt).toISOString(),
      );
      if (isOurs) await announce(trx, settings, notice);
    });
  }
}

/** An office has no address, and is not told. */
export async function notifyAssignee({ db, settings }, assignee, reports) {
  if (!assignee?.includes('@') || reports.length === 0) return;
  const emails = assignedEmails(reports, deskUrlOf(settings));
  await send(db, settings, assignee, emails);
}
