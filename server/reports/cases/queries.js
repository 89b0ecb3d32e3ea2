import { inBatches } from '../../directory/files/batches.js';
import { isPostgres } from '../../platform/db/dialect.js';
import { newKey } from './keys.js';

// A case is the working state of one report, of either kind. It outlives a purge.

export const TABLE_OF = { breach: 'breachReports', complaint: 'complaints' };

const casesOf = (db, kind) => db.selectFrom('cases').where('kind', '=', kind);

/** For `$call`: holds a query's rows, and passes over those that others hold. */
export const skippingLocked = (trx) => (query) =>
  isPostgres(trx) ? query.forUpdate().skipLocked() : query;

/** Resolves to the new case's key. */
export async function insertCase(trx, record) {
  const inserted = await trx
    .insertInto('cases')
    .values({ ...record, key: newKey(record) })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('key')
    .executeTakeFirst();
  return inserted?.key ?? insertCase(trx, record);
}

/** `which` is `{ id }` or `{ refCode }`. */
export const findCase = (db, kind, which) =>
  casesOf(db, kind)
    .selectAll()
    .where((where) => where.and(which))
    .executeTakeFirst();

/** Holds these reports, and no others, until the transaction ends. */
export const lockCases = (trx, kind, ids) =>
  casesOf(trx, kind)
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('key')
    .$if(isPostgres(trx), (query) => query.forUpdate())
    .execute();

/** Whatever changes a case also puts it in the feed. Resolves to the case. */
export const updateCase = (trx, { key }, columns) =>
  trx
    .updateTable('cases')
    .set({ ...columns, toFeed: 1 })
    .where('key', '=', key)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Listens to license imports: when businesses become one, so do their reports. */
export async function followMergedBusinesses(trx, { mergedIds }) {
  for (const ids of inBatches(mergedIds.keys())) {
    const reported = await trx
      .selectFrom('cases')
      .select('businessId')
      .distinct()
      .where('businessId', 'in', ids)
      .execute();
    for (const { businessId } of reported) {
      await trx
        .updateTable('cases')
        .set({ businessId: mergedIds.get(businessId), toFeed: 1 })
        .where('businessId', '=', businessId)
        .execute();
    }
  }
}

/** `[{ refCode, status }]`, of erased reports too. */
export const statusesOf = (db, kind, refCodes) =>
  casesOf(db, kind)
    .select(['refCode', 'status'])
    .where('refCode', 'in', refCodes)
    .execute();

/** For the `select` of a query on that kind's own table: the report's status. */
export const statusColumn = (kind) => (from) =>
  casesOf(from, kind)
    .select('cases.status')
    .whereRef('cases.id', '=', `${TABLE_OF[kind]}.id`)
    .as('status');

/** The reports' own rows, as they were filed. */
export const filedRows = (db, kind, ids) =>
  db.selectFrom(TABLE_OF[kind]).selectAll().where('id', 'in', ids).execute();

export const findFiled = async (db, kind, id) =>
  (await filedRows(db, kind, [id]))[0];

export const lockUndescribedCases = (trx, limit) =>
  trx
    .selectFrom('cases')
    .selectAll()
    .where('receivedDay', 'is', null)
    .limit(limit)
    .$call(skippingLocked(trx))
    .execute();
