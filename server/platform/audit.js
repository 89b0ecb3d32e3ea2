import { pageOf } from './paging.js';

/** Actors who have no account. Any other is named by e-mail address. */
export const OPERATOR = 'operator';
export const LICENSE_IMPORT = 'license import';

/**
 * Records who did what, in the transaction that does it. `detail` is an object.
 * The record outlives a purge, so nothing of a report's text belongs in it.
 */
export const audit = (trx, actor, action, subjectId, detail) =>
  trx
    .insertInto('auditRecord')
    .values({
      action,
      actor,
      at: new Date().toISOString(),
      detail: detail ? JSON.stringify(detail) : null,
      subjectId,
    })
    .execute();

export async function listAudit(db, { page, sort, ...filters }) {
  const found = await pageOf(
    db,
    db.selectFrom('auditRecord'),
    filters,
    page,
    (query) =>
      query.selectAll().orderBy('seq', sort === 'newest' ? 'desc' : 'asc'),
  );
  const items = found.items.map((entry) => ({
    ...entry,
    detail: JSON.parse(entry.detail),
  }));
  return { ...found, items };
}
