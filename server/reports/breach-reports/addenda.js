import {
  ADDENDA_PER_REPORT_PER_DAY,
  checkAddendum,
} from '../../../rules/breachReports.js';
import { spend, untilTexasMidnight } from '../../platform/limits/counters.js';
import { senderOf } from '../../platform/mail/compose.js';
import { Problem, valid } from '../../platform/problems.js';
import { addOnce } from '../history/addOnce.js';
import { aboutAddendum } from './confirmationEmail.js';
import { confirm, otherHolders } from './confirmations.js';
import { BREACH } from './kind.js';
import { readReport, signatureOf, toAddendum } from './record.js';

const DAILY_LIMIT = {
  max: ADDENDA_PER_REPORT_PER_DAY,
  name: 'addenda',
  problem: 'too_many_additions',
  window: untilTexasMidnight,
};

async function store(trx, { account, settings }, { at, record }, fields) {
  const report = await readReport(trx, account, record.id);
  if (!report.canAdd) throw new Problem('link_required');
  await spend(trx, DAILY_LIMIT, report.id);
  const data = {
    ...signatureOf(report.link),
    number: report.addenda.length + 1,
    policeCaseNo: fields.policeCaseNo ?? null,
    text: fields.text ?? null,
  };
  const about = aboutAddendum(report, { ...data, at });
  const sender = await senderOf(trx, settings);
  for (const reader of [report.link, ...(await otherHolders(trx, about))]) {
    await confirm(trx, sender, about, reader);
  }
  return data;
}

/**
 * Stores an addendum and queues its confirmations, together and once. Resolves
 * to `{ addendum, isRepeat }`.
 */
export async function addAddendum({ db, settings }, request) {
  const { account, body, reportId } = request;
  const { id, policeCaseNo, text } = body;
  await readReport(db, account, reportId);
  const { event, isRepeat } = await addOnce(db, {
    content: { policeCaseNo, text, userId: account.userId },
    id,
    kind: BREACH,
    prepare: () => valid(checkAddendum(body)),
    reportId,
    store: (trx, place, fields) =>
      store(trx, { account, settings }, place, fields),
    type: 'addendum',
  });
  return { addendum: toAddendum(event), isRepeat };
}
