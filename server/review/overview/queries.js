import { sql } from 'kysely';
import { casesWhere, reportsWhere } from '../finding/queries.js';

const count = sql`count(*)`;

/** How many open reports there are of each sort that the queue tells apart. */
export const openCounts = (db) =>
  reportsWhere(db, { open: true })
    .select(['kind', 'urgency', 'unread', 'late', count.as('count')])
    .select(sql`lower(assignee)`.as('assignee'))
    .groupBy(['kind', 'urgency', 'unread', 'late', sql`lower(assignee)`])
    .execute();

/** The latest `limit`, in the order in which they happened. */
export const casesAt = async (db, businessId, limit) =>
  (
    await reportsWhere(db, { businessId })
      .selectAll()
      .orderBy('occurredAt', 'desc')
      .orderBy('key', 'desc')
      .limit(limit)
      .execute()
  ).reverse();

export const countAt = async (db, businessId) =>
  (
    await reportsWhere(db, { businessId })
      .select(count.as('count'))
      .executeTakeFirst()
  ).count;

const GROUPS = {
  category: sql`category`,
  county: sql`county`,
  month: sql`substr(received_day, 1, 7)`,
  outcome: sql`outcome`,
};

/** Counts and mean hours to close, for each value of one of GROUPS. */
export const tallyBy = (db, filters, group) =>
  casesWhere(db, filters)
    .select([
      GROUPS[group].as(group),
      count.as('total'),
      sql`count(hours_to_close)`.as('closed'),
      // Or the order of the rows would show in the last digits.
      sql`round(avg(hours_to_close) * 1e6) / 1e6`.as('meanHoursToClose'),
    ])
    .groupBy(GROUPS[group])
    .execute();

/** The hours that the middle one or two of `closed` reports took. */
export const middleHours = (db, filters, closed) =>
  casesWhere(db, filters)
    .select('hoursToClose')
    .where('hoursToClose', 'is not', null)
    .orderBy('hoursToClose')
    .limit(2 - (closed % 2))
    .offset(Math.floor((closed - 1) / 2))
    .execute();
