// Every import writes an edition beside the current one, in short transactions,
// and one last transaction publishes it.
import { HOUR_MS } from '../../../rules/time.js';
import { takeLock } from '../../platform/db/dialect.js';
import { inBatches, writeBriefly } from '../files/batches.js';
import {
  deleteSomeRows,
  discardDraftsBefore,
  endEditions,
  idsInStates,
  insertDraft,
  insertRows,
  markSwept,
  rowsAfter,
  updateDraft,
} from './queries.js';

// A kind is `{name, tables, cumulative}`. `tables` maps each of its tables to the
// column that follows `edition` in that table's index. The editions of a
// cumulative kind add to each other; otherwise each replaces the last.

export const BUSINESSES = {
  name: 'businesses',
  tables: { businesses: 'id', permitKeys: 'key' },
};

export const ADDRESSES = {
  cumulative: true,
  name: 'addresses',
  tables: { addressPoints: 'name' },
};

export const STREETS = {
  cumulative: true,
  name: 'streets',
  tables: { addressRanges: 'zip', streetTiles: 'tile', streetFiles: 'file' },
};

export const VIOLATIONS = { name: 'violations', tables: { violations: 'id' } };

const ABANDONED_AFTER_MS = HOUR_MS;
const ROWS_PER_DELETE = 2000;

/** Newer imports replaced the edition that was being read or built on. */
export class EditionReplaced extends Error {
  constructor(kind) {
    super(`Another import replaced the ${kind.name}.`);
    this.kind = kind;
  }
}

class Draft {
  constructor(db, kind, { base, id }) {
    Object.assign(this, { base, db, id, kind });
  }

  async add(table, rows, rowsPerWrite) {
    for (const batch of inBatches(rows, rowsPerWrite)) {
      await writeBriefly(this.db, async (trx) => {
        await this.#update(trx, {});
        await insertRows(trx, table, this.id, batch);
      });
    }
  }

  /** Takes effect with `trx`. `facts` are further columns of `editions`. */
  async publish(trx, facts) {
    await takeLock(trx, 'editions');
    await this.#update(trx, { ...facts, state: 'current' });
    if (!this.kind.cumulative) await endEditions(trx, this.kind, this.id);
  }

  async #update(trx, values) {
    if (!(await updateDraft(trx, this.kind, this.id, values))) {
      throw new EditionReplaced(this.kind);
    }
  }
}

/** Deletes a kind's rows that have the values in `where`, a few at a time. */
export async function deleteRows(db, kind, where) {
  for (const [table, column] of Object.entries(kind.tables)) {
    const rows = { column, count: ROWS_PER_DELETE, table, where };
    while (await writeBriefly(db, (trx) => deleteSomeRows(trx, rows)));
  }
}

/** Deletes the rows of obsolete editions, and of drafts whose process died. */
async function sweep(db, kind) {
  const longAgo = new Date(Date.now() - ABANDONED_AFTER_MS).toISOString();
  await discardDraftsBefore(db, kind, longAgo);
  for (const edition of await idsInStates(db, kind, ['obsolete'])) {
    await deleteRows(db, kind, { edition });
    await markSwept(db, kind, edition);
  }
}

/**
 * Runs `write(draft)`, and deletes what it leaves unpublished. It runs again,
 * with a newer `draft.base`, if another import of the kind publishes first.
 */
export async function writeEdition(db, kind, write) {
  for (;;) {
    const opened = await writeBriefly(db, (trx) => insertDraft(trx, kind));
    try {
      return await write(new Draft(db, kind, opened));
    } catch (error) {
      if (!(error instanceof EditionReplaced && error.kind === kind)) {
        throw error;
      }
    } finally {
      await updateDraft(db, kind, opened.id, { state: 'obsolete' });
      await sweep(db, kind);
    }
  }
}

/**
 * Yields pages of an edition's rows in the table that is named as its kind is,
 * in the order of their `id`. Throws rather than give a part as the whole.
 */
export async function* readEdition(db, kind, edition, columns) {
  let after = '';
  for (;;) {
    const rows = await rowsAfter(db, kind.name, { after, columns, edition });
    if (rows.length === 0) break;
    after = rows.at(-1).id;
    yield rows;
  }
  const readable = await idsInStates(db, kind, ['current', 'previous']);
  if (!readable.includes(edition)) throw new EditionReplaced(kind);
}
