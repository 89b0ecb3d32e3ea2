import { breachDeadline } from '../../../rules/breachDeadline.js';
import {
  BREACH_REPORTS_PER_PERMIT_PER_DAY,
  checkBreachReport,
} from '../../../rules/breachReports.js';
import { fullAddress } from '../../../rules/businesses.js';
import { message } from '../../../rules/messages/message.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { findLink } from '../../people/permit-links/queries.js';
import { spend, untilTexasMidnight } from '../../platform/limits/counters.js';
import { senderOf } from '../../platform/mail/compose.js';
import { Problem, valid } from '../../platform/problems.js';
import { fileOnce } from '../filing/fileOnce.js';
import { zoneOfPlace } from '../filing/premises.js';
import { confirmReport } from './confirmations.js';
import { BREACH } from './kind.js';
import { findReport, holdLink, insertReport } from './queries.js';
import { signatureOf } from './record.js';

const dailyLimit = ({ breachChannel }) => ({
  max: BREACH_REPORTS_PER_PERMIT_PER_DAY,
  name: 'breach reports',
  problem: 'daily_limit',
  title: message('breach.errors.dailyLimit', {
    channel: breachChannel,
    max: BREACH_REPORTS_PER_PERMIT_PER_DAY,
  }),
  window: untilTexasMidnight,
});

async function requireLinkedPermit(trx, { userId }, typedNumber) {
  const permit = await findPermit(trx, typedNumber);
  const link =
    permit &&
    (await findLink(trx, {
      permitNumber: permit.number,
      state: 'linked',
      userId,
    }));
  if (!link || !(await holdLink(trx, link))) throw new Problem('link_required');
  if (!permit.takesReports) throw new Problem('permit_not_active');
  return { link, permit };
}

/**
 * A report's row, but for its id, refCode and fingerprint. It keeps the premises
 * as they stand. `filer` is a signature, or only `{ filerName }` with no account.
 */
export function reportRow({ fields, filer, permit, receivedAt, trial }) {
  const { business } = permit;
  const received = new Date(receivedAt).getTime();
  // The few minutes allowed to a fast clock put no incident after its receipt.
  const incident = Math.min(Date.parse(fields.occurredAt), received);
  const row = {
    ...fields,
    ...filer,
    address: fullAddress(business),
    county: business.county,
    holderId: permit.holderId,
    legacyNumber: permit.legacyNumber,
    occurredAt: new Date(incident).toISOString(),
    ofCurrentHolder: 1,
    ownerName: business.ownerName,
    permitClass: permit.class,
    permitNumber: permit.number,
    submittedAt: new Date(received).toISOString(),
    timeZone: zoneOfPlace(business),
    tradeName: business.tradeName,
    trial,
  };
  return { ...row, ...breachDeadline(row, received) };
}

async function store(trx, { account, settings }, identity, fields) {
  // The link is read last: an import that lands between these reads has revoked
  // it, so a report for the sample or an old holder never passes as another.
  const sender = await senderOf(trx, settings);
  const { link, permit } = await requireLinkedPermit(
    trx,
    account,
    fields.permitNumber,
  );
  await spend(trx, dailyLimit(settings), permit.number);
  const filer = signatureOf(link);
  const { trial } = sender;
  const report = {
    ...reportRow({ fields, filer, permit, receivedAt: Date.now(), trial }),
    ...identity,
    // Halfway through a sale, the file names the buyer's id or the buyer.
    holderId: link.provedFor,
    provedOwner: link.provedOwner,
  };
  const confirmationId = await confirmReport(trx, sender, report, link);
  await insertReport(trx, { ...report, confirmationId });
}

/** A legal record goes by the server's clock, whatever the phone's says. */
function check(body) {
  const { fields, value } = checkBreachReport(body, Date.now());
  if (fields?.occurredAt === 'fields.timeInFuture') {
    fields.occurredAt = 'breach.errors.afterReceipt';
  }
  return valid({ fields, value });
}

/**
 * Stores a report and queues its confirmations, together and once. Resolves to
 * `{ isRepeat, row }`.
 */
export async function fileReport({ db, settings }, { account, body }) {
  const { id, ...fields } = body;
  try {
    const filed = await fileOnce(db, {
      content: { ...fields, userId: account.userId },
      id,
      kind: BREACH,
      prepare: () => check(body),
      store: (trx, identity, checked) =>
        store(trx, { account, settings }, identity, checked),
    });
    if (filed.row.erased) throw new Problem('report_erased');
    return filed;
  } catch (error) {
    if (error.code !== 'id_reused') throw error;
    // Another account's refCode is not this caller's to know.
    const first = await findReport(db, id.toLowerCase());
    throw first.userId === account.userId ? error : new Problem('id_reused');
  }
}
