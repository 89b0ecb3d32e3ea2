import { sql } from 'kysely';
import { inBatches } from '../../directory/files/batches.js';
import { isPostgres, takeLock } from '../../platform/db/dialect.js';
import { Problem } from '../../platform/problems.js';
import { newKey } from './keys.js';

// A case is the working state of one report, of either kind. It outlives a purge.

const casesOf = (db, kind) => db.selectFrom('cases').where('kind', '=', kind);

/** For `$call`: holds a query's cases until the transaction ends. */
export const locking = (trx) => (query) =>
  query.orderBy('key').$if(isPostgres(trx), (so) => so.forUpdate());

/** For `$call`: holds a query's rows, and passes over those that others hold. */
const skippingLocked = (trx) => (query) =>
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

/** Those of either kind whose `id` or `refCode` is one of `values`. */
export const findCasesBy = async (db, column, values) =>
  values.length === 0
    ? []
    : db
        .selectFrom('cases')
        .select(['id', 'kind', 'refCode'])
        .where(column, 'in', values)
        .execute();

/** Passes a case on, or throws the 404 or the 410. */
export function requireCase(record) {
  if (!record) throw new Problem('not_found');
  if (record.erased) throw new Problem('report_erased');
  return record;
}

/** Holds these reports, and no others, until the transaction ends. */
export const lockCases = (trx, kind, ids) =>
  casesOf(trx, kind)
    .selectAll()
    .where('id', 'in', ids)
    .$call(locking(trx))
    .execute();

export const lockCase = async (trx, kind, id) =>
  requireCase((await lockCases(trx, kind, [id]))[0]);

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
export const statusColumn = (kind, table) => (from) =>
  casesOf(from, kind)
    .select('cases.status')
    .whereRef('cases.id', '=', `${table}.id`)
    .as('status');

/** The reports' own rows, as they were filed. These two take an entry of KINDS. */
export const filedRows = (db, { table }, ids, columns) =>
  db
    .selectFrom(table)
    .$call((query) => (columns ? query.select(columns) : query.selectAll()))
    .where('id', 'in', ids)
    .execute();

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

// Announcing

/** Those that are new or added to. One that is being changed waits for the next time. */
export const lockUnannounced = (trx, urgencies) =>
  trx
    .selectFrom('cases')
    .select(['key', 'kind', 'id', 'refCode', 'category', 'county'])
    .select(['businessId', 'urgency', 'unread', 'status'])
    .where(sql`to_announce = 1`)
    .where('urgency', 'in', urgencies)
    .$call(skippingLocked(trx))
    .execute();

export async function markAnnounced(trx, records) {
  for (const keys of inBatches(records.map(({ key }) => key))) {
    await trx
      .updateTable('cases')
      .set({ toAnnounce: 0 })
      .where('key', 'in', keys)
      .execute();
  }
}

// The feed. A writer only marks its case `toFeed`. Positions are given out afterwards, to
// what is committed and by one reader at a time, so no change can turn up behind
// a cursor. They are given in the order of the keys, and so keep nothing of the
// order in which reports came between two readings.

const waiting = (db) =>
  db
    .selectFrom('cases')
    .select('key')
    .where(sql`to_feed = 1`);

/**
 * The positions given out lie after `start` and up to `position`. They are kept
 * apart from the cases, so that deleting one frees no position.
 */
export const feedRange = (db) =>
  db.selectFrom('feedEnd').selectAll().executeTakeFirstOrThrow();

/**
 * After a restore, an earlier cursor would skip changes unnoticed. So the feed
 * moves to positions that no copy of this database can have given out.
 */
export async function restartFeed(trx) {
  const start = Date.now() * 1000;
  const shift = start - (await feedRange(trx)).start;
  await trx
    .updateTable('cases')
    .set({ feedPosition: sql`feed_position + ${shift}` })
    .where('feedPosition', 'is not', null)
    .execute();
  await trx
    .updateTable('feedEnd')
    .set({ position: sql`position + ${shift}`, start })
    .execute();
}

/** Moves up to `limit` changed cases to the end of the feed. Resolves to whether any moved. */
export async function positionChanges(db, limit) {
  if (!(await waiting(db).limit(1).executeTakeFirst())) return false;
  return db.transaction().execute(async (trx) => {
    await takeLock(trx, 'feed');
    const next = waiting(trx)
      .orderBy('key')
      .limit(limit)
      .$call(skippingLocked(trx));
    const last = (await feedRange(trx)).position;
    const { numAffectedRows } = await sql`
      update cases
      set to_feed = 0, feed_position = cast(${last} as bigint) + numbered.place
      from (
        select key, row_number() over (order by key) as place from ${next} as due
      ) as numbered
      where cases.key = numbered.key`.execute(trx);
    await trx
      .updateTable('feedEnd')
      .set({ position: last + Number(numAffectedRows) })
      .execute();
    return numAffectedRows > 0;
  });
}

// Erasing

const erasable = (db, closedBefore) =>
  db
    .selectFrom('cases')
    .where('closedAt', '<', closedBefore)
    .where(sql`erased = 0`);

/** `[{ hold, count }]` of the reports that were closed before that time. */
export const countClosed = (db, closedBefore) =>
  erasable(db, closedBefore)
    .select(['hold', sql`count(*)`.as('count')])
    .groupBy('hold')
    .execute();

/** The next of those that are not on hold, past the key `after`. */
export const lockErasable = (trx, closedBefore, { after, limit }) =>
  erasable(trx, closedBefore)
    .select(['key', 'kind', 'id'])
    .where('hold', '=', 0)
    .where('key', '>', after)
    .limit(limit)
    .$call(locking(trx))
    .execute();

const ofBreachOnly = (column) =>
  sql`case when kind = 'breach' then ${sql.ref(column)} end`;

/** Leaves what the code's status and the statistics need. */
export const emptyCases = (trx, keys) =>
  trx
    .updateTable('cases')
    .set({
      assignee: null,
      // Or a fight that its holder did report would then count as unreported.
      businessId: ofBreachOnly('businessId'),
      caseNumber: null,
      duplicateOf: null,
      erased: 1,
      night: ofBreachOnly('night'),
      occurredAt: null,
      priorityRule: null,
      priorityWords: null,
      toFeed: 1,
      version: sql`version + 1`,
    })
    .where('key', 'in', keys)
    .execute();

/** For the sample's fictional reports, which no statistic should count. */
export const deleteCases = (trx, keys) =>
  trx.deleteFrom('cases').where('key', 'in', keys).execute();

export const isAnyErased = async (db, refCodes) =>
  Boolean(
    await db
      .selectFrom('cases')
      .select('key')
      .where('refCode', 'in', refCodes)
      .where('erased', '=', 1)
      .executeTakeFirst(),
  );
