import { sql } from 'kysely';
import { CALENDAR_DAYS } from '../../../rules/breachDeadline.js';
import { PAGE_SIZE } from '../../../rules/businesses.js';
import { CROWD_SIZE, STATUSES_OF } from '../../../rules/review.js';
import { HOUR_MS, texasDay, zoneOfCounty } from '../../../rules/time.js';
import { countyNames } from '../../directory/geocoding/centers.js';
import { isPostgres } from '../../platform/db/dialect.js';
import { pageOf } from '../../platform/paging.js';
import { Problem } from '../../platform/problems.js';
import { firstKeyAt } from '../../reports/cases/keys.js';
import { locking, requireCase } from '../../reports/cases/queries.js';
import { urgencyOf } from '../../reports/cases/ranking.js';
import { casesWithWords } from '../../reports/cases/wordQueries.js';
import { scopeOf } from '../access.js';
import { endOf, startOf } from '../days.js';

const OPEN_STATUSES = STATUSES_OF.complaint.slice(0, -1);
const isOpen = sql`status in (${sql.join(OPEN_STATUSES)})`;

const MOUNTAIN_COUNTIES = countyNames().filter(
  (county) => zoneOfCounty(county) !== zoneOfCounty(),
);

/** A holder's deadline has passed for what happened before this, in Central time. */
const overdueBefore = (now) =>
  Date.parse(startOf(texasDay(now), -CALENDAR_DAYS));

// A citizen does not say whether a fight was serious, so the longer deadline holds.
function isUnreportedFight() {
  const now = Date.now();
  const central = new Date(overdueBefore(now)).toISOString();
  const mountain = new Date(
    overdueBefore(now - HOUR_MS) + HOUR_MS,
  ).toISOString();
  return sql`(
    cases.category = 'fight' and cases.business_id is not null
    and coalesce(cases.outcome, '') not in ('spam', 'duplicate')
    and cases.occurred_at < case when cases.county in (${sql.join(MOUNTAIN_COUNTIES)})
      then ${mountain} else ${central} end
    and not exists (
      select 1 from cases as breach where breach.kind = 'breach'
      and breach.business_id = cases.business_id and breach.night = cases.night))`;
}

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
  county: (names) =>
    sql`lower(county) in (${sql.join(names.map((name) => name.toLowerCase()))})`,
  from: (day) => sql`key >= ${firstKeyAt(startOf(day))}`,
  hold: flag('hold'),
  id: equal('id'),
  kind: equal('kind'),
  late: flag('late'),
  night: equal('night'),
  open: (value) => (value ? isOpen : sql`status = 'closed'`),
  outcome: equal('outcome'),
  priority: (priority) => equal('urgency')(urgencyOf(priority)),
  refCode: equal('refCode'),
  status: equal('status'),
  to: (day) => sql`key < ${firstKeyAt(endOf(day))}`,
  trial: flag('trial'),
  unread: flag('unread'),
  unreportedFight: (value) =>
    value ? isUnreportedFight() : sql`not ${isUnreportedFight()}`,
};

const visibleTo = (account) =>
  sql`(${sql.join(
    scopeOf(account).map(({ where }) => where),
    sql` or `,
  )})`;

const filtered = (query, filters) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((so, [name, value]) => so.where(CONDITIONS[name](value)), query);

/** The cases that the account sees and that fit every given filter, erased ones too. */
export const casesWhere = (db, account, filters) =>
  filtered(db.selectFrom('cases').where(visibleTo(account)), filters);

// A union, so that a reviewer's list costs only as much as their share of the
// reports. SQLite knows no shares, and has to be told the index.
function casesInScope(db, account, filters, columns) {
  const parts = scopeOf(account).map(({ index, where }) => {
    const hint = index && !isPostgres(db) ? `indexed by ${index}` : '';
    return filtered(db.selectFrom(sql`cases ${sql.raw(hint)}`), filters)
      .where(sql`${where} and erased = 0`)
      .select(columns);
  });
  const union = parts.reduce((so, part) => so.unionAll(part));
  return db.selectFrom(union.as('cases'));
}

/** These filters find fewer reports than any county has. */
const NARROW = ['businessId', 'caseNumber', 'id', 'refCode'];

/**
 * The same without the erased, and with only those that have the words of `q`. It
 * is quicker if told that only some `columns` will be used.
 */
export function reportsWhere(db, account, { q, ...filters }, columns = sql`*`) {
  if (!q && !NARROW.some((name) => filters[name])) {
    return casesInScope(db, account, filters, columns);
  }
  const cases = q ? casesWithWords(db, q) : db.selectFrom('cases');
  return filtered(cases.where(visibleTo(account)), filters).where(
    sql`erased = 0`,
  );
}

export const countOf = async (query) =>
  (await query.select(sql`count(*)`.as('count')).executeTakeFirst()).count;

/** For `$call`: a whole case, and what other cases say of it. */
const withFindings = (query) =>
  query.selectAll('cases').select([
    isUnreportedFight().as('unreportedFight'),
    sql`(select ref_code from cases as original
      where original.id = cases.duplicate_of and original.kind = cases.kind)`.as(
      'duplicateOfCode',
    ),
  ]);

export const casesWithKeys = (db, keys) =>
  db.selectFrom('cases').where('key', 'in', keys).$call(withFindings);

// One report, or a few

/** The cases of these ids, each with `visible`, for `requireVisible`. */
const casesWithIds = (db, account, kind, ids) =>
  db
    .selectFrom('cases')
    .selectAll()
    .select(visibleTo(account).as('visible'))
    .where('id', 'in', ids)
    .$if(Boolean(kind), (query) => query.where('kind', '=', kind));

/** Whether the account would see a report that had this assignee and county. */
export async function wouldSee(db, account, { assignee, county }) {
  const cases = sql`(select
    cast(${assignee} as text) as assignee, cast(${county} as text) as county)`;
  const query = db.selectFrom(cases.as('cases')).where(visibleTo(account));
  return (await countOf(query)) > 0;
}

/** Passes a case on, or throws the 403, 404 or 410. */
export function requireVisible(record) {
  if (record && !record.visible) throw new Problem('outside_counties');
  return requireCase(record);
}

export const requireReport = async (db, account, kind, id) =>
  requireVisible(
    await casesWithIds(db, account, kind, [id]).executeTakeFirst(),
  );

export const lockReports = (trx, account, kind, ids) =>
  casesWithIds(trx, account, kind, ids).$call(locking(trx)).execute();

export const lockReport = async (trx, account, kind, id) =>
  requireVisible((await lockReports(trx, account, kind, [id]))[0]);

// Lists

// The word index gives its rows in order only if asked by its own name for the key.
const keyOf = ({ q }) => (q ? 'caseWords.rowid' : 'key');

const ordered = (query, filters, sort) =>
  query
    .$if(sort === 'priority', (so) => so.orderBy('urgency'))
    .orderBy(keyOf(filters), sort === 'newest' ? 'desc' : 'asc');

const ABOVE_KEYS = sql.raw(String(2n ** 60n));
const FIRST_KEY = {
  newest: sql`max(key)`,
  oldest: sql`min(key)`,
  priority: sql`min(urgency * ${ABOVE_KEYS} + key) % ${ABOVE_KEYS}`,
};

/**
 * A crowd is more than CROWD_SIZE of the reports in `matching` that meet `among`
 * and have one value of `by`. Resolves to `rows`, which is `matching` with only the
 * first of each crowd, `sizes` by that one's key, and the number `hidden`.
 */
export async function foldCrowds(matching, { among, by, sort = 'oldest' }) {
  const crowds = await matching
    .where(among)
    .select([by.as('label'), FIRST_KEY[sort].as('first')])
    .select(sql`count(*)`.as('size'))
    .groupBy(by)
    .having(sql`count(*) > ${CROWD_SIZE}`)
    .execute();
  const all = (name) => sql.join(crowds.map((crowd) => crowd[name]));
  return {
    hidden: crowds.reduce((sum, { size }) => sum + size - 1, 0),
    rows: matching.$if(crowds.length > 0, (query) =>
      query.where(
        sql`(not (${among} and ${by} in (${all('label')})) or key in (${all('first')}))`,
      ),
    ),
    sizes: new Map(crowds.map(({ first, size }) => [first, size])),
  };
}

const AT_ONE_BUSINESS = {
  among: sql`${isOpen} and kind = 'complaint' and business_id is not null`,
  by: sql`business_id`,
};

/** Finds the page's keys first, which an index alone can do. */
async function pageOfKeys(db, matching, filters, { group, page = 1, sort }) {
  const keysOf = (query) => ordered(query, filters, sort).select('key');
  const crowds =
    group && (await foldCrowds(matching, { ...AT_ONE_BUSINESS, sort }));
  if (!crowds?.hidden) {
    const found = await pageOf(db, matching, {}, page, keysOf);
    return { ...found, reportTotal: found.total };
  }
  const [items, reportTotal] = await Promise.all([
    keysOf(crowds.rows)
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE)
      .execute(),
    countOf(matching),
  ]);
  const { hidden, sizes } = crowds;
  return { items, page, reportTotal, sizes, total: reportTotal - hidden };
}

/** What a page is ordered and folded by. */
const PAGING_COLUMNS = ['key', 'urgency', 'status', 'kind', 'businessId'];

// Every match of a word is looked up among the cases, so a search of the open ones
// passes the years before them. The plus keeps this to the index of statuses.
const OLDEST_OPEN_KEY = sql`(select min(+key) from cases where ${isOpen} and erased = 0)`;

export async function pageOfCases(db, account, filters, options) {
  const matching = reportsWhere(db, account, filters, PAGING_COLUMNS).$if(
    Boolean(filters.q && filters.open),
    (query) => query.where(keyOf(filters), '>=', OLDEST_OPEN_KEY),
  );
  const { sizes, ...found } = await pageOfKeys(db, matching, filters, options);
  if (found.items.length === 0) return found;
  const keys = found.items.map(({ key }) => key);
  const records = await ordered(
    casesWithKeys(db, keys),
    {},
    options.sort,
  ).execute();
  for (const record of records) record.groupSize = sizes?.get(record.key);
  return { ...found, items: records };
}

/** The next `limit` cases by age, past the key `after`. */
export const casesAfter = (db, account, filters, { after, limit, sort }) =>
  ordered(reportsWhere(db, account, filters), filters, sort)
    .$call(withFindings)
    .$if(after !== undefined, (query) =>
      query.where(keyOf(filters), sort === 'newest' ? '<' : '>', BigInt(after)),
    )
    .limit(limit)
    .execute();

export const casesInFeed = (db, account, after, limit) =>
  casesWhere(db, account, {})
    .selectAll()
    .where('feedPosition', '>', after)
    .orderBy('feedPosition')
    .limit(limit)
    .execute();
