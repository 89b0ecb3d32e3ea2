import { fullAddress } from '../../../rules/businesses.js';
import { breachDeadline } from '../../../rules/breachDeadline.js';
import {
  BREACH_REPORTS_PER_PERMIT_PER_DAY,
  checkBreachReport,
} from '../../../rules/breachReports.js';
import { reporterNow } from '../../../rules/incidents.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { spend } from '../../platform/limits/counters.js';
import { untilTexasMidnight } from '../../platform/limits/windows.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { findLink } from '../../people/permit-links/queries.js';
import { Problem, valid } from '../../platform/problems.js';
import { fileOnce } from '../filing/fileOnce.js';
import { zoneOfPlace } from '../filing/premises.js';
import { confirmationEmail } from './confirmationEmail.js';
import { findReport, insertReport } from './queries.js';

const dailyLimit = ({ breachChannel }) => ({
  max: BREACH_REPORTS_PER_PERMIT_PER_DAY,
  name: 'breach reports',
  problem: 'daily_limit',
  title: `This permit has had its ${BREACH_REPORTS_PER_PERMIT_PER_DAY} reports for today, so this one was not filed. Send it to ${breachChannel}.`,
  window: untilTexasMidnight,
});

async function requireStanding(trx, { userId }, typedNumber) {
  const permit = await findPermit(trx, typedNumber);
  const link =
    permit &&
    (await findLink(trx, {
      permitNumber: permit.number,
      state: 'linked',
      userId,
    }));
  if (!link) throw new Problem('link_required');
  if (permit.status !== 'active') throw new Problem('permit_not_active');
  return { link, permit };
}

/** Who reports and for which premises, kept as they stand at this moment. */
const particulars = ({ link, permit: { business } }) => ({
  address: fullAddress(business),
  county: business.county,
  filerEmail: link.email,
  filerName: link.displayName || link.email,
  filerRole: link.role,
  holderId: link.holderId,
  ownerName: business.ownerName,
  permitNumber: link.permitNumber,
  timeZone: zoneOfPlace(business),
  tradeName: business.tradeName,
  userId: link.userId,
});

async function store(trx, { account, settings }, identity, fields) {
  // The link is read last: an import that lands between these reads has revoked
  // it, so a report for the sample or an old holder never passes as another.
  const sender = await senderOf(trx, settings);
  const standing = await requireStanding(trx, account, fields.permitNumber);
  await spend(trx, dailyLimit(settings), standing.permit.number);
  const stated = { ...fields, ...particulars(standing) };
  const report = {
    ...stated,
    ...breachDeadline(stated, Date.now()),
    ...identity,
    occurredAt: new Date(fields.occurredAt).toISOString(),
    status: 'submitted',
    submittedAt: new Date().toISOString(),
    trial: sender.trial,
  };
  const content = confirmationEmail(sender, report, standing.permit);
  const message = compose(sender, report.filerEmail, content);
  const confirmationId = await enqueue(trx, message, { keep: true });
  await insertReport(trx, { ...report, confirmationId });
}

/**
 * Stores a report and queues its confirmation, together and once. Resolves to
 * `{ isRepeat, row }`.
 */
export async function fileReport({ db, settings }, request) {
  const { account, body, clientTime } = request;
  const { id, ...fields } = body;
  try {
    return await fileOnce(db, {
      content: { ...fields, userId: account.userId },
      id,
      prepare: () =>
        valid(checkBreachReport(body, reporterNow(clientTime, Date.now()))),
      store: (trx, identity, checked) =>
        store(trx, { account, settings }, identity, checked),
      table: 'breachReports',
    });
  } catch (error) {
    if (error.code !== 'id_reused') throw error;
    // Another account's refCode is not this caller's to know.
    const first = await findReport(db, id.toLowerCase());
    throw first.userId === account.userId ? error : new Problem('id_reused');
  }
}
