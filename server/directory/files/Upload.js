import { HOUR_MS } from '../../../rules/time.js';
import { takeLock } from '../../platform/db/dialect.js';
import OperatorError from '../../platform/OperatorError.js';
import { deleteInBatches, inBatches, writeBriefly } from './batches.js';

// An upload's kind is the table that it adds to: kind -> its indexed column.
const KINDS = { streets: 'name', violations: 'permitNumber' };
const ABANDONED_AFTER_MS = HOUR_MS;

const now = () => new Date().toISOString();

/** A subquery for the ids of the uploads whose rows count. */
export const publishedUploads = (db, kind) =>
  db
    .selectFrom('uploads')
    .select('id')
    .where('kind', '=', kind)
    .where('state', '=', 'published');

export const discardUploads = (db) =>
  db
    .updateTable('uploads')
    .set({ state: 'discarded' })
    .where('state', '!=', 'swept');

/** Deletes the rows of discarded uploads, and of those whose process died. */
export async function sweepUploads(db) {
  const longAgo = new Date(Date.now() - ABANDONED_AFTER_MS).toISOString();
  await discardUploads(db)
    .where('state', '=', 'writing')
    .where('touchedAt', '<', longAgo)
    .execute();
  const discarded = await db
    .selectFrom('uploads')
    .select(['id', 'kind'])
    .where('state', '=', 'discarded')
    .execute();
  for (const { id, kind } of discarded) {
    await deleteInBatches(db, kind, { upload: id }, KINDS[kind]);
    await db
      .updateTable('uploads')
      .set({ state: 'swept' })
      .where('id', '=', id)
      .execute();
  }
}

/** Rows that are written a few at a time, and then appear all at once. */
export default class Upload {
  /** Runs `fill(upload)`. What it leaves unpublished is deleted. */
  static async run(db, kind, fill) {
    const { id } = await db.transaction().execute(async (trx) => {
      await takeLock(trx, 'uploads');
      const { last } = await trx
        .selectFrom('uploads')
        .select((eb) => eb.fn.max('id').as('last'))
        .executeTakeFirst();
      return trx
        .insertInto('uploads')
        .values({ id: last + 1, kind, state: 'writing', touchedAt: now() })
        .returning('id')
        .executeTakeFirst();
    });
    try {
      return await fill(new Upload(db, kind, id));
    } finally {
      await discardUploads(db)
        .where('id', '=', id)
        .where('state', '=', 'writing')
        .execute();
      await sweepUploads(db);
    }
  }

  constructor(db, kind, id) {
    Object.assign(this, { db, id, kind });
  }

  async add(rows) {
    for (const batch of inBatches(rows)) {
      const values = batch.map((row) => ({ ...row, upload: this.id }));
      await writeBriefly(this.db, async (trx) => {
        await this.#touch(trx, 'writing');
        await trx.insertInto(this.kind).values(values).execute();
      });
    }
  }

  publish(trx = this.db) {
    return this.#touch(trx, 'published');
  }

  async #touch(trx, state) {
    const { numUpdatedRows } = await trx
      .updateTable('uploads')
      .set({ state, touchedAt: now() })
      .where('id', '=', this.id)
      .where('state', '=', 'writing')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      throw new OperatorError(
        'Another import canceled this one, and nothing was changed. Run it again.',
      );
    }
  }
}
