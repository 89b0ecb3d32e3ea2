import { sql } from 'kysely';
import {
  casesWhere,
  casesWithKeys,
  countOf,
  foldCrowds,
  reportsWhere,
} from '../finding/queries.js';

const total = sql`count(*)`.as('total');

/** The counts of open reports, for each kind and urgency. */
export const openCounts = (db, account) =>
  reportsWhere(db, account, { open: true })
    .select([
      'kind',
      'urgency',
      total,
      sql`sum(unread)`.as('unread'),
      sql`sum(late)`.as('late'),
      sql`count(assignee)`.as('assigned'),
      sql`count(*) filter (where assignee = ${account.email ?? ''})`.as('mine'),
    ])
    .groupBy(['kind', 'urgency'])
    .execute();

const ON_ONE_NIGHT = {
  among: sql`kind = 'complaint'`,
  by: sql`night || category`,
  sort: 'priority',
};

/** A page of a business's rows, counted from the latest, in the order of time. */
export async function pageAtBusiness(db, account, businessId, page, pageSize) {
  const matching = reportsWhere(db, account, { businessId });
  const { hidden, rows, sizes } = await foldCrowds(matching, ON_ONE_NIGHT);
  const reportTotal = await countOf(matching);
  const keys = rows
    .select('key')
    .orderBy('occurredAt', 'desc')
    .orderBy('key', 'desc')
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  const records = await casesWithKeys(db, keys)
    .orderBy('occurredAt')
    .orderBy('key')
    .execute();
  for (const record of records) record.groupSize = sizes.get(record.key);
  return { records, reportTotal, total: reportTotal - hidden };
}

/** `[{ night, category }]` for which a business has more than one report. */
export const repeatedAt = (db, account, businessId) =>
  reportsWhere(db, account, { businessId })
    .select(['night', 'category'])
    .groupBy(['night', 'category'])
    .having(sql`count(*) > 1`)
    .execute();

// Spam does not count, or anyone could put a business first.
const COUNTED_AT = sql`case when erased = 0 and coalesce(outcome, '') <> 'spam' then business_id end`;

/** What the statistics count of the next `limit` cases, past the key `after`. */
export const factsAfter = (db, account, filters, { after, limit }) =>
  casesWhere(db, account, filters)
    .select(['key', 'category', 'county', 'outcome', 'hoursToClose'])
    .select(sql`substr(received_day, 1, 7)`.as('month'))
    .select(COUNTED_AT.as('businessId'))
    .where('key', '>', BigInt(after))
    .orderBy('key')
    .limit(limit)
    .execute();

export const openByAssignee = (db, account, filters) =>
  reportsWhere(db, account, { ...filters, open: true })
    .select([sql`min(assignee)`.as('assignee'), total])
    .groupBy(sql`lower(cases.assignee)`)
    .orderBy('total', 'desc')
    .execute();
