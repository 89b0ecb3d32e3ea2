// An edition's states: draft -> current -> previous -> obsolete -> swept.
import { takeLock } from '../../platform/db/dialect.js';

const now = () => new Date().toISOString();

const ofKind = (query, kind) => query.where('kind', '=', kind.name);
const selectEditions = (db, kind) => ofKind(db.selectFrom('editions'), kind);
const setState = (db, kind, state) =>
  ofKind(db.updateTable('editions'), kind).set({ state });

export const selectCurrent = (db, kind) =>
  selectEditions(db, kind).where('state', '=', 'current');

/** A subquery for the ids of the editions whose rows count. */
export const currentIds = (db, kind) => selectCurrent(db, kind).select('id');

/** The one published last, at `touchedAt`. Undefined if there is none. */
export const currentEdition = (db, kind) =>
  selectCurrent(db, kind).selectAll().orderBy('id', 'desc').executeTakeFirst();

export async function idsInStates(db, kind, states) {
  const rows = await selectEditions(db, kind)
    .select('id')
    .where('state', 'in', states)
    .execute();
  return rows.map(({ id }) => id);
}

/** Resolves to the new draft's `id`, and the `base` that it would follow. */
export async function insertDraft(trx, kind) {
  await takeLock(trx, 'editions');
  const { last } = await selectEditions(trx, kind)
    .select((eb) => eb.fn.max('id').as('last'))
    .executeTakeFirst();
  const id = (last ?? 0) + 1;
  await trx
    .insertInto('editions')
    .values({ id, kind: kind.name, state: 'draft', touchedAt: now() })
    .execute();
  return { base: await currentEdition(trx, kind), id };
}

/** False if it is no longer a draft. */
export async function updateDraft(db, kind, id, values) {
  const { numUpdatedRows } = await ofKind(db.updateTable('editions'), kind)
    .set({ touchedAt: now(), ...values })
    .where('id', '=', id)
    .where('state', '=', 'draft')
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/**
 * Ends every edition of a kind but `keptId`, drafts too. The one that was
 * current stays readable, for the servers that are partway through it.
 */
export async function endEditions(trx, kind, keptId = -1) {
  await setState(trx, kind, 'obsolete')
    .where('state', 'in', ['draft', 'previous'])
    .execute();
  await setState(trx, kind, 'previous')
    .where('state', '=', 'current')
    .where('id', '!=', keptId)
    .execute();
}

export const discardDraftsBefore = (db, kind, moment) =>
  setState(db, kind, 'obsolete')
    .where('state', '=', 'draft')
    .where('touchedAt', '<', moment)
    .execute();

export const markSwept = (db, kind, id) =>
  setState(db, kind, 'swept').where('id', '=', id).execute();

export const insertRows = (trx, table, edition, rows) =>
  trx
    .insertInto(table)
    .values(rows.map((row) => ({ ...row, edition })))
    .execute();

/**
 * Deletes about `count` of the rows that match, as a range of `column`: a range
 * needs the index however stale the planner's statistics are. Resolves to
 * whether more may be left.
 */
export async function deleteSomeRows(trx, { column, count, table, where }) {
  const bound = await trx
    .selectFrom(table)
    .select(column)
    .where((eb) => eb.and(where))
    .orderBy(column)
    .limit(1)
    .offset(count)
    .executeTakeFirst();
  const all = trx.deleteFrom(table).where((eb) => eb.and(where));
  await (bound ? all.where(column, '<=', bound[column]) : all).execute();
  return Boolean(bound);
}

export const rowsAfter = (db, table, { after, columns, edition }) =>
  db
    .selectFrom(table)
    .select(['id', ...columns])
    .where('edition', '=', edition)
    .where('id', '>', after)
    .orderBy('id')
    .limit(1000)
    .execute();
