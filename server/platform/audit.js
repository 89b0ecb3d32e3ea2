import { sql } from 'kysely';
import { pageOf } from './paging.js';

/** Actors who have no account. Any other is named by e-mail address. */
export const OPERATOR = 'operator';
export const LICENSE_IMPORT = 'license import';

/**
 * Records who did what, in the transaction that does it. Each entry is
 * `{ subjectId, detail }`, and `detail` is an object. The record outlives a purge,
 * so nothing of a report's text belongs in it.
 */
export async function auditAll(trx, actor, action, entries) {
  if (entries.length === 0) return;
  const at = new Date().toISOString();
  const rows = entries.map(({ detail, subjectId }) => ({
    action,
    actor,
    at,
    detail: detail ? JSON.stringify(detail) : null,
    subjectId,
  }));
  await trx.insertInto('auditRecord').values(rows).execute();
}

export const auditEach = (trx, actor, action, subjectIds, detail) =>
  auditAll(
    trx,
    actor,
    action,
    subjectIds.map((subjectId) => ({ detail, subjectId })),
  );

export const audit = (trx, actor, action, subjectId, detail) =>
  auditEach(trx, actor, action, [subjectId], detail);

const CONDITIONS = {
  action: (value) => ['action', '=', value],
  actor: (value) => ['actor', '=', value],
  before: (time) => ['at', '<', time],
  since: (time) => ['at', '>=', time],
  subjectId: (id) => ['subjectId', '=', id],
  subjectIds: (ids) => (ids[0] ? ['subjectId', 'in', ids] : [sql`1 = 0`]),
};

const entriesWhere = (db, filters) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (query, [name, value]) => query.where(...CONDITIONS[name](value)),
      db.selectFrom('auditRecord'),
    );

const inOrder = (query, sort) =>
  query.selectAll().orderBy('seq', sort === 'newest' ? 'desc' : 'asc');

const toEntry = (row) => ({ ...row, detail: JSON.parse(row.detail) });

export async function pageOfEntries(db, filters, { page, sort } = {}) {
  const found = await pageOf(db, entriesWhere(db, filters), {}, page, (query) =>
    inOrder(query, sort),
  );
  return { ...found, items: found.items.map(toEntry) };
}

/** The next `limit` entries past the `seq` that is `after`. */
export const entriesAfter = async (db, filters, { after, limit, sort }) =>
  (
    await inOrder(entriesWhere(db, filters), sort)
      .$if(after !== undefined, (query) =>
        query.where('seq', sort === 'newest' ? '<' : '>', after),
      )
      .limit(limit)
      .execute()
  ).map(toEntry);
