import { randomUUID } from 'node:crypto';
import { reportId } from '../../../rules/incidents.js';
import { takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { newRefCode } from '../../platform/randomCodes.js';
import { openCase } from '../cases/openCase.js';
import { findCase, findFiled } from '../cases/queries.js';
import { fingerprint, isSameContent } from './fingerprint.js';

async function findRepeat(db, kind, { id }, content) {
  const record = await findCase(db, kind, { id });
  if (!record) return undefined;
  const row = await findFiled(db, kind, id);
  if (row && !isSameContent(row.fingerprint, content)) {
    throw new Problem('id_reused', {
      refCode: row.refCode,
      trial: Boolean(row.trial),
    });
  }
  return { isRepeat: true, row: row ?? { ...record, erased: 1 } };
}

async function unusedRefCode(trx, kind) {
  const refCode = newRefCode();
  const isTaken = await findCase(trx, kind, { refCode });
  return isTaken ? unusedRefCode(trx, kind) : refCode;
}

/**
 * Stores a report once, however often and to whichever node it is sent, and
 * opens its case. Its table has the columns id, refCode, fingerprint and trial.
 *
 * A repeat is recognized from `id` and `content` (the other fields, unchecked)
 * before any rule or limit. Otherwise `prepare()` does the checks and the slow
 * work, and `store(trx, { id, refCode, fingerprint }, prepared)` inserts the
 * row. Resolves to `{ isRepeat, row }` once that is committed. For a report that
 * a purge has erased, `row` is only `{ id, refCode, trial, erased }`.
 */
export async function fileOnce(db, { content, id, kind, prepare, store }) {
  const identity = {
    fingerprint: fingerprint(content),
    id: reportId.safeParse(id).data ?? randomUUID(),
  };
  const repeat = await findRepeat(db, kind, identity, content);
  if (repeat) return repeat;

  const prepared = await prepare();
  return db.transaction().execute(async (trx) => {
    await takeLock(trx, `${kind} ${identity.id}`);
    const overtaken = await findRepeat(trx, kind, identity, content);
    if (overtaken) return overtaken;

    const refCode = await unusedRefCode(trx, kind);
    await store(trx, { ...identity, refCode }, prepared);
    const row = await findFiled(trx, kind, identity.id);
    await openCase(trx, kind, row);
    return { isRepeat: false, row };
  });
}
