import { pageOf } from './paging.js';

/** Actors who have no account. Any other is named by e-mail address. */
export const OPERATOR = 'operator';
export const LICENSE_IMPORT = 'license import';

/** Records who did what, in the transaction that does it. */
export const audit = (trx, actor, action, subjectId, detail = null) =>
  trx
    .insertInto('auditRecord')
    .values({ action, actor, at: new Date().toISOString(), detail, subjectId })
    .execute();

export const listAudit = (db, { actor, page, subjectId }) =>
  pageOf(db.selectFrom('auditRecord'), { actor, subjectId }, page, (query) =>
    query.selectAll().orderBy('seq'),
  );
