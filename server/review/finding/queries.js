import { sql } from 'kysely';
import { pageOf } from '../../platform/paging.js';
import { urgencyOf } from '../../reports/cases/ranking.js';
import { keysWithWords } from '../../reports/cases/wordQueries.js';
import { endOf, startOf } from '../days.js';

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
  from: (day) => sql`received_at >= ${startOf(day)}`,
  hold: flag('hold'),
  kind: equal('kind'),
  late: flag('late'),
  open: (value) => (value ? sql`status <> 'closed'` : sql`status = 'closed'`),
  outcome: equal('outcome'),
  priority: (priority) => equal('urgency')(urgencyOf(priority)),
  q: (text, db) => sql`key in ${keysWithWords(db, text)}`,
  refCode: equal('refCode'),
  status: equal('status'),
  to: (day) => sql`received_at < ${endOf(day)}`,
  trial: flag('trial'),
  unread: flag('unread'),
};

/** The cases that fit every given filter, erased ones too. */
export const casesWhere = (db, filters) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (query, [name, value]) => query.where(CONDITIONS[name](value, db)),
      db.selectFrom('cases'),
    );

export const reportsWhere = (db, filters) =>
  casesWhere(db, filters).where(sql`erased = 0`);

const ORDERS = {
  newest: { columns: ['receivedAt', 'key'], direction: 'desc' },
  oldest: { columns: ['receivedAt', 'key'], direction: 'asc' },
  priority: { columns: ['urgency', 'receivedAt', 'key'], direction: 'asc' },
};

const ordered = (query, { columns, direction }) =>
  columns.reduce((so, name) => so.orderBy(name, direction), query.selectAll());

export const pageOfCases = (db, filters, { page, sort = 'oldest' }) =>
  pageOf(reportsWhere(db, filters), {}, page, (query) =>
    ordered(query, ORDERS[sort]),
  );

/** The next `limit` cases of a list, past the case `after`. */
export function casesAfter(db, filters, { after, limit, sort = 'oldest' }) {
  const { columns, direction } = ORDERS[sort];
  return ordered(reportsWhere(db, filters), ORDERS[sort])
    .$if(Boolean(after), (query) =>
      query.where((where) =>
        where(
          where.refTuple(...columns),
          direction === 'asc' ? '>' : '<',
          where.tuple(...columns.map((name) => after[name])),
        ),
      ),
    )
    .limit(limit)
    .execute();
}
