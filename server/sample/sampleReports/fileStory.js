import { breachDeadline } from '../../../rules/breachDeadline.js';
import { DAY_MS, HOUR_MS, texasDay } from '../../../rules/time.js';
import { upsertAccount } from '../../people/accounts/queries.js';
import { enqueue, hold } from '../../platform/mail/outbox.js';
import { newRefCode } from '../../../rules/followUp.js';
import { insertReport } from '../../reports/breach-reports/queries.js';
import { openCase } from '../../reports/cases/openCase.js';
import { findFiled } from '../../reports/cases/queries.js';
import { placeOf } from '../../reports/complaints/place.js';
import { insertComplaint } from '../../reports/complaints/queries.js';
import { fingerprint } from '../../reports/filing/fingerprint.js';
import { KINDS } from '../../reports/kinds.js';
import { startOf } from '../../review/days.js';

const FILER = 'manager@sample.example';
const FICTION = 'This is a fictional report of the sample.';

const iso = (moment) => new Date(moment).toISOString();

async function storeComplaint(trx, fields, { place, receivedAt }) {
  await insertComplaint(trx, {
    ...fields,
    ...place,
    anonymous: !fields.reporterName,
    createdAt: iso(receivedAt),
    // No key opens it, but a reviewer can try asking its reporter.
    followUpKeyHash: 'sample',
  });
}

async function storeBreach(trx, fields, { permit, place, receivedAt }) {
  const { userId } = await upsertAccount(trx, FILER, { demo: 1 });
  const confirmationId = await enqueue(
    trx,
    { html: FICTION, recipient: FILER, subject: FICTION, text: FICTION },
    { keep: true, reportId: fields.id },
  );
  const report = {
    ...fields,
    address: place.placeAddress,
    confirmationId,
    county: place.county,
    filerEmail: FILER,
    filerName: 'Morgan Madeup',
    filerRole: 'employee',
    // Whoever links this permit in a trial is not shown it.
    ofCurrentHolder: 0,
    ownerName: permit.business.ownerName,
    permitNumber: permit.number,
    submittedAt: iso(receivedAt),
    timeZone: place.timeZone,
    tradeName: place.placeName,
    userId,
  };
  await insertReport(trx, { ...report, ...breachDeadline(report, receivedAt) });
  return hold(trx, confirmationId);
}

/**
 * Stores a story as a report of its day. A breach report must have a confirmation:
 * this resolves to it, held from the courier, for the caller to settle unsent.
 */
export async function fileStory(trx, story, permit) {
  const { at, daysAgo, filedAfterDays = 0, kind, then, ...fields } = story;
  const midnight = Date.parse(startOf(texasDay(Date.now() - daysAgo * DAY_MS)));
  const receivedAt = midnight + 9 * HOUR_MS + filedAfterDays * DAY_MS;
  const place = await placeOf(
    trx,
    permit
      ? { businessId: permit.business.id }
      : { placeAddress: at[1], placeName: at[0] },
  );
  const row = {
    ...fields,
    description: `${fields.description}\n\n${FICTION}`,
    fingerprint: fingerprint(fields),
    occurredAt: iso(midnight - 2 * HOUR_MS),
    refCode: newRefCode(),
    trial: true,
  };
  const store = kind === 'breach' ? storeBreach : storeComplaint;
  const confirmation = await store(trx, row, { permit, place, receivedAt });
  await openCase(trx, KINDS[kind], await findFiled(trx, KINDS[kind], row.id));
  return confirmation;
}
