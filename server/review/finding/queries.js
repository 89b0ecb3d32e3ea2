import { sql } from 'kysely';
import { STATUSES_OF } from '../../../rules/review.js';
import { pageOf } from '../../platform/paging.js';
import { firstKeyAt } from '../../reports/cases/keys.js';
import { urgencyOf } from '../../reports/cases/ranking.js';
import { casesWithWords } from '../../reports/cases/wordQueries.js';
import { endOf, startOf } from '../days.js';

const OPEN_STATUSES = STATUSES_OF.complaint.slice(0, -1);

const equal = (column) => (value) => sql`${sql.ref(column)} = ${value}`;
const flag = (column) => (value) =>
  sql`${sql.ref(column)} = ${sql.lit(Number(value))}`;
const inAnyCase = (column) => (value) =>
  sql`lower(${sql.ref(column)}) = lower(${value})`;

const CONDITIONS = {
  assigned: (value) =>
    value ? sql`assignee is not null` : sql`assignee is null`,
  assignee: inAnyCase('assignee'),
  businessId: equal('businessId'),
  caseNumber: inAnyCase('caseNumber'),
  category: equal('category'),
  county: (name) => inAnyCase('county')(name.replace(/ county$/i, '')),
  from: (day) => sql`key >= ${firstKeyAt(startOf(day))}`,
  hold: flag('hold'),
  kind: equal('kind'),
  late: flag('late'),
  open: (value) =>
    value
      ? sql`status in (${sql.join(OPEN_STATUSES)})`
      : sql`status = 'closed'`,
  outcome: equal('outcome'),
  priority: (priority) => equal('urgency')(urgencyOf(priority)),
  refCode: equal('refCode'),
  status: equal('status'),
  to: (day) => sql`key < ${firstKeyAt(endOf(day))}`,
  trial: flag('trial'),
  unread: flag('unread'),
};

/** The cases that fit every given filter, erased ones too. */
export const casesWhere = (db, { q, ...filters }) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (query, [name, value]) => query.where(CONDITIONS[name](value)),
      q ? casesWithWords(db, q) : db.selectFrom('cases'),
    );

export const reportsWhere = (db, filters) =>
  casesWhere(db, filters).where(sql`erased = 0`);

// The word index gives its rows in order only if asked by its own name for the key.
const keyOf = ({ q }) => (q ? 'caseWords.rowid' : 'key');

const ordered = (query, filters, sort) =>
  query
    .$if(sort === 'priority', (so) => so.orderBy('urgency'))
    .orderBy(keyOf(filters), sort === 'newest' ? 'desc' : 'asc');

/** Finds the page's keys first, which an index alone can do. */
export async function pageOfCases(db, filters, { page, sort }) {
  const found = await pageOf(db, reportsWhere(db, filters), {}, page, (query) =>
    ordered(query, filters, sort).select('key'),
  );
  const keys = found.items.map(({ key }) => key);
  if (keys.length === 0) return found;
  const rows = db.selectFrom('cases').selectAll().where('key', 'in', keys);
  return { ...found, items: await ordered(rows, {}, sort).execute() };
}

/** The next `limit` cases by age, past the key `after`. */
export const casesAfter = (db, filters, { after, limit, sort }) =>
  ordered(reportsWhere(db, filters), filters, sort)
    .selectAll('cases')
    .$if(after !== undefined, (query) =>
      query.where(keyOf(filters), sort === 'newest' ? '<' : '>', BigInt(after)),
    )
    .limit(limit)
    .execute();
