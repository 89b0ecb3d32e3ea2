import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';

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
    .orderBy('key')
    .limit(limit)
    .$if(isPostgres(trx), (query) => query.forUpdate())
    .execute();

/** Leaves what the code's status and the statistics need. */
export const emptyCases = (trx, keys) =>
  trx
    .updateTable('cases')
    .set({
      assignee: null,
      businessId: null,
      caseNumber: null,
      duplicateOf: null,
      erased: 1,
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
