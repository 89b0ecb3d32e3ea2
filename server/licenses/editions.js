// Each import writes a whole new edition of the businesses beside the current
// one, in short transactions, and one small transaction then makes it current.
// Its states: draft -> current -> previous -> obsolete -> swept. The previous
// edition is kept for the servers that are still reading it.
import { takeTurn } from '../db/dialect.js';
import {
  deleteInBatches,
  inBatches,
  writeBriefly,
} from '../imports/batches.js';
import { formatCount } from '../imports/RowTally.js';
import { permitsByKey } from './permitKeys.js';
import { currentEdition, EditionReplaced } from './queries.js';
import { toRow } from './records.js';

const setState = (db, state) => db.updateTable('editions').set({ state });

/** Writes only while `base` is current, so that no import undoes another. */
const writeOn = (db, base, write) =>
  writeBriefly(db, async (trx) => {
    await takeTurn(trx, 'editions');
    if ((await currentEdition(trx)).id !== base.id) throw new EditionReplaced();
    return write(trx);
  });

async function openDraft(trx, base, { businesses, facts }) {
  const listed = businesses.filter((business) => business.listed);
  const { id } = await trx
    .insertInto('editions')
    .values({
      ...base,
      ...facts,
      businesses: listed.length,
      id: trx
        .selectFrom('editions')
        .select((eb) => eb(eb.fn.max('id'), '+', 1).as('next')),
      permits: listed.reduce((sum, { permits }) => sum + permits.length, 0),
      state: 'draft',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

// Rows go in by the order of their keys, which touches the fewest pages.
async function fillDraft(db, base, edition, businesses, onProgress) {
  const insert = (table, rows) =>
    writeOn(db, base, (trx) => trx.insertInto(table).values(rows).execute());
  const sorted = businesses.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  let saved = 0;
  for (const batch of inBatches(sorted)) {
    const rows = batch.map((business) => toRow(edition, business));
    await insert('businesses', rows);
    saved += batch.length;
    onProgress?.(`Saved ${formatCount(saved)} businesses`);
  }
  onProgress?.('Saving permit numbers');
  const permits = permitsByKey(businesses);
  const holders = new Map(sorted.map((one) => [one.id, one.permitHolderId]));
  for (const keys of inBatches([...permits.keys()].sort(), 2000)) {
    const rows = keys.map((key) => {
      const { businessId, number } = permits.get(key);
      const holderId = holders.get(businessId);
      return { businessId, edition, holderId, key, number };
    });
    await insert('permitKeys', rows);
  }
}

async function makeCurrent(trx, base, edition) {
  await setState(trx, 'obsolete')
    .where('state', 'in', ['draft', 'previous'])
    .execute();
  await setState(trx, 'previous').where('id', '=', base.id).execute();
  await setState(trx, 'current').where('id', '=', edition).execute();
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
 * `draft(base)` returns `{businesses, facts, onSwitch(trx)}`, or nothing to
 * leave things as they are. It is called again if another import finishes
 * first. Resolves to what `onSwitch` returned.
 */
export async function publishEdition(db, draft, onProgress) {
  for (;;) {
    const base = await currentEdition(db);
    try {
      const next = await draft(base);
      if (!next) return undefined;
      const id = await writeOn(db, base, (trx) => openDraft(trx, base, next));
      await fillDraft(db, base, id, next.businesses, onProgress);
      const result = await writeOn(db, base, async (trx) => {
        await makeCurrent(trx, base, id);
        return next.onSwitch(trx);
      });
      await sweep(db);
      return result;
    } catch (error) {
      if (!(error instanceof EditionReplaced)) throw error;
    }
  }
}
