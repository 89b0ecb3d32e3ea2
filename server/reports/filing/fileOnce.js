import { takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { newRefCode } from '../../../rules/followUp.js';
import { openCase } from '../cases/openCase.js';
import { findCase, findFiled } from '../cases/queries.js';
import { isSameContent } from './fingerprint.js';
import { storeOnce } from './storeOnce.js';

async function findRepeat(db, kind, { id }, content) {
  const record = await findCase(db, kind.name, { id });
  if (!record) return undefined;
  const row = await findFiled(db, kind, id);
  if (row && !isSameContent(row.fingerprint, content)) {
    throw new Problem('id_reused', {
      refCode: row.refCode,
      trial: Boolean(row.trial),
    });
  }
  return { row: row ?? { ...record, erased: 1 } };
}

async function unusedRefCode(trx, kind) {
  const refCode = newRefCode();
  const isTaken = await findCase(trx, kind.name, { refCode });
  return isTaken ? unusedRefCode(trx, kind) : refCode;
}

/**
 * Stores a report by `storeOnce`, and opens its case. `kind` is one of KINDS, whose
 * table has the columns id, refCode, fingerprint and trial.
 *
 * `store(trx, { id, refCode, fingerprint }, prepared)` inserts the row, and
 * `onOpened(trx, id)` may then work on its case. Resolves to `{ isRepeat, row }`.
 * For a report that a purge has erased, `row` is only
 * `{ id, refCode, trial, erased }`.
 */
export const fileOnce = (db, { content, id, kind, onOpened, prepare, store }) =>
  storeOnce(db, {
    content,
    find: (from, identity) => findRepeat(from, kind, identity, content),
    id,
    lock: (trx, identity) => takeLock(trx, `${kind.name} ${identity.id}`),
    prepare,
    async store(trx, identity, prepared) {
      const refCode = await unusedRefCode(trx, kind);
      await store(trx, { ...identity, refCode }, prepared);
      const row = await findFiled(trx, kind, identity.id);
      await openCase(trx, kind, row);
      await onOpened?.(trx, row.id);
      return { row };
    },
  });
