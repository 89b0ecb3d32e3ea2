// Each import writes a whole new edition of the businesses beside the current
// one, in short transactions, and one small transaction then makes it current.
// Its states: draft -> current -> previous -> obsolete -> swept. The previous
// edition is kept for the servers that are still reading it.
import { takeLock } from '../../platform/db/dialect.js';
import { deleteInBatches, inBatches, writeBriefly } from '../files/batches.js';
import { formatCount } from '../files/RowTally.js';
import PermitKeys from './PermitKeys.js';
import { currentEdition, EditionReplaced } from './editionQueries.js';
import { toRow } from './records.js';

const KEYS_PER_BATCH = 2000;

/** Rows that go in by the order of their key touch the fewest pages. */
export const inIdOrder = (businesses) =>
  inBatches(businesses.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

const setState = (db, state) => db.updateTable('editions').set({ state });

/** Writes only while `base` is current, so that no import undoes another. */
const writeOn = (db, base, write) =>
  writeBriefly(db, async (trx) => {
    await takeLock(trx, 'editions');
    if ((await currentEdition(trx)).id !== base.id) throw new EditionReplaced();
    return write(trx);
  });

async function openDraft(trx) {
  const nextId = trx
    .selectFrom('editions')
    .select((eb) => eb(eb.fn.max('id'), '+', 1).as('next'));
  const { id } = await trx
    .insertInto('editions')
    .values({ id: nextId, state: 'draft' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Resolves to how many businesses and permits are listed. */
async function fillDraft(db, base, edition, batches, onProgress) {
  const insert = (table, rows) =>
    writeOn(db, base, (trx) => trx.insertInto(table).values(rows).execute());
  const counts = { businesses: 0, permits: 0 };
  const keys = new PermitKeys();
  for await (const batch of batches) {
    for (const business of batch) {
      keys.add(business);
      if (!business.listed) continue;
      counts.businesses += 1;
      counts.permits += business.permits.length;
    }
    await insert(
      'businesses',
      batch.map((business) => toRow(edition, business)),
    );
    onProgress?.(`Saved ${formatCount(counts.businesses)} businesses`);
  }
  onProgress?.('Saving permit numbers');
  for (const rows of inBatches(keys.rows(edition), KEYS_PER_BATCH)) {
    await insert('permitKeys', rows);
  }
  return counts;
}

async function makeCurrent(trx, base, edition) {
  await setState(trx, 'obsolete')
    .where('state', 'in', ['draft', 'previous'])
    .execute();
  await setState(trx, 'previous').where('id', '=', base.id).execute();
  await trx
    .updateTable('editions')
    .set({ ...base, ...edition, state: 'current' })
    .where('id', '=', edition.id)
    .execute();
}

async function sweep(db) {
  const obsolete = await db
    .selectFrom('editions')
    .select('id')
    .where('state', '=', 'obsolete')
    .execute();
  for (const { id: edition } of obsolete) {
    await deleteInBatches(db, 'businesses', { edition }, 'id');
    await deleteInBatches(db, 'permitKeys', { edition }, 'key');
    await setState(db, 'swept').where('id', '=', edition).execute();
  }
}

/**
 * `draft(base)` returns `{batches, facts, onSwitch(trx)}`, or nothing to
 * leave things as they are. It is called again if another import finishes
 * first. Resolves to what `onSwitch` returned.
 */
export async function publishEdition(db, draft, onProgress) {
  for (;;) {
    const base = await currentEdition(db);
    try {
      const next = await draft(base);
      if (!next) return undefined;
      const id = await writeOn(db, base, openDraft);
      const counts = await fillDraft(db, base, id, next.batches, onProgress);
      const result = await writeOn(db, base, async (trx) => {
        await makeCurrent(trx, base, { ...next.facts, ...counts, id });
        return next.onSwitch(trx);
      });
      await sweep(db);
      return result;
    } catch (error) {
      if (!(error instanceof EditionReplaced)) throw error;
    }
  }
}
