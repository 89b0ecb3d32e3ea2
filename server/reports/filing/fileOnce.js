import { randomUUID } from 'node:crypto';
import { reportId } from '../../../rules/incidents.js';
import { takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { fingerprint } from './fingerprint.js';
import { newRefCode } from '../../platform/randomCodes.js';

const findBy = (db, table, column, value) =>
  db.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirst();

async function findRepeat(db, table, identity) {
  const row = await findBy(db, table, 'id', identity.id);
  if (row && row.fingerprint !== identity.fingerprint) {
    throw new Problem('id_reused', {
      refCode: row.refCode,
      trial: Boolean(row.trial),
    });
  }
  return row && { isRepeat: true, row };
}

async function unusedRefCode(trx, table) {
  const refCode = newRefCode();
  const isTaken = await findBy(trx, table, 'refCode', refCode);
  return isTaken ? unusedRefCode(trx, table) : refCode;
}

/**
 * Stores a report once, however often and to whichever node it is sent.
 * `table` has the columns id, refCode, fingerprint and trial.
 *
 * A repeat is recognized from `id` and `content` (the other fields, unchecked)
 * before any rule or limit. Otherwise `prepare()` does the checks and the slow
 * work, and `store(trx, { id, refCode, fingerprint }, prepared)` inserts the
 * row. Resolves to `{ isRepeat, row }` once that is committed.
 */
export async function fileOnce(db, { content, id, prepare, store, table }) {
  const identity = {
    fingerprint: fingerprint(content),
    id: reportId.safeParse(id).data ?? randomUUID(),
  };
  const repeat = await findRepeat(db, table, identity);
  if (repeat) return repeat;

  const prepared = await prepare();
  return db.transaction().execute(async (trx) => {
    await takeLock(trx, `${table} ${identity.id}`);
    const overtaken = await findRepeat(trx, table, identity);
    if (overtaken) return overtaken;

    const refCode = await unusedRefCode(trx, table);
    await store(trx, { ...identity, refCode }, prepared);
    return {
      isRepeat: false,
      row: await findBy(trx, table, 'id', identity.id),
    };
  });
}
