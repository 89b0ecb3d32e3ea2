import { readCode } from '../../../rules/followUp.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { invalidInput, Problem } from '../../platform/problems.js';
import { findCase, findFiled, lockCases } from '../../reports/cases/queries.js';
import { lockCase, requireCase } from '../../reports/cases/requireCase.js';
import { addWords } from '../../reports/cases/wordQueries.js';
import { recordEvent, REOPENED } from '../../reports/history/recordEvent.js';
import { KINDS } from '../reportKinds.js';
import {
  columnsOf,
  movesOf,
  requireVersion,
  withClosing,
} from './planChange.js';

const noOriginal = () => invalidInput({ duplicateOf: 'review.duplicateOf' });

async function originalId(db, kind, typed) {
  const original =
    (await findCase(db, kind, { id: typed.toLowerCase() })) ??
    (await findCase(db, kind, { refCode: readCode(typed) }));
  if (!original) throw noOriginal();
  return original.id;
}

/** A report takes its business's county and name. Detached, it has its own county. */
async function placeColumns(trx, record, businessId) {
  if (!businessId) {
    const { county } = await findFiled(trx, record.kind, record.id);
    return { county: county ?? null };
  }
  const business = await findBusiness(trx, businessId);
  if (!business) throw invalidInput({ businessId: 'review.businessId' });
  await addWords(trx, record, business.tradeName);
  return { county: business.county || null };
}

async function change(trx, { actor, settings }, record, wanted) {
  const moves = movesOf(record, wanted);
  const { status, ...others } = moves;
  if (Object.keys(moves).length === 0) return record;

  const columns = {
    ...columnsOf(record, moves),
    ...(moves.businessId &&
      (await placeColumns(trx, record, wanted.businessId))),
  };
  const event = { actor, data: moves, type: 'changed' };
  const changed = await recordEvent(trx, record, event, columns);
  if (status) await audit(trx, actor, 'status_changed', record.id, status);
  const fields = Object.keys(others);
  if (fields.length > 0) {
    await audit(trx, actor, 'report_changed', record.id, { fields });
  }
  if (status?.to === 'closed') {
    await KINDS[record.kind].tell?.(trx, settings, record.id, 'closed');
  }
  return changed;
}

/**
 * Makes the same change to each report, or to none. `versions` maps an id to the
 * version that the reviewer saw. Resolves to the cases.
 */
export async function changeReports(
  { db, settings },
  actor,
  { ids, kind, versions = {}, ...fields },
) {
  const wanted = withClosing(fields);
  const original =
    wanted.duplicateOf && (await originalId(db, kind, wanted.duplicateOf));

  return db.transaction().execute(async (trx) => {
    const locked = await lockCases(trx, kind, [...ids, original ?? ids[0]]);
    const byId = new Map(locked.map((record) => [record.id, record]));
    // So no report is its own original, directly or by way of others.
    if (ids.includes(original) || byId.get(original)?.duplicateOf) {
      throw noOriginal();
    }
    const changed = [];
    for (const id of new Set(ids)) {
      const record = requireCase(byId.get(id));
      requireVersion(record, versions[id]);
      changed.push(
        await change(trx, { actor, settings }, record, {
          ...wanted,
          duplicateOf: original,
        }),
      );
    }
    return changed;
  });
}

export const reopenReport = (db, actor, { id, kind, reason, version }) =>
  db.transaction().execute(async (trx) => {
    const record = await lockCase(trx, kind, id);
    requireVersion(record, version);
    if (record.status !== 'closed') {
      throw new Problem('report_state_conflict', { title: 'review.notClosed' });
    }
    const status = kind === 'complaint' ? 'under_review' : 'received';
    const data = { reason, status: { from: 'closed', to: status } };
    await audit(trx, actor, 'report_reopened', id);
    const event = { actor, data, type: 'reopened' };
    return recordEvent(trx, record, event, { ...REOPENED, status });
  });
