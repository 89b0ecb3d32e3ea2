import { setImmediate as nextTurn } from 'node:timers/promises';
import { fullAddress } from '../../../rules/businesses.js';
import { PRIORITIES, REPORT_KINDS } from '../../../rules/review.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { listLinks } from '../../people/permit-links/queries.js';
import { countOf, reportsWhere } from '../finding/queries.js';
import {
  middleHours,
  mostReported,
  openByAssignee,
  openCounts,
  tallyBy,
} from './queries.js';

export const MOST_REPORTED = 10;

const sumOf = (rows, valueOf) =>
  rows.reduce((sum, row) => sum + valueOf(row), 0);

const largestFirst = (one, other) => other.total - one.total;

/** Only a supervisor decides them. */
export const pendingClaims = async (db, { supervisor }) =>
  supervisor ? (await listLinks(db, { state: 'pending' })).total : 0;

/** What waits for this account. */
export async function queueCounts(db, account) {
  const fights = { open: true, unreportedFight: true };
  const [groups, unreportedFights] = await Promise.all([
    openCounts(db, account),
    countOf(reportsWhere(db, account, fights)),
  ]);
  const count = (fits) => sumOf(groups.filter(fits), (group) => group.total);
  const sum = (name) => sumOf(groups, (group) => group[name]);
  const each = (names, fits) =>
    Object.fromEntries(
      names.map((name) => [name, count((group) => fits(group, name))]),
    );
  return {
    byKind: each(REPORT_KINDS, (group, kind) => group.kind === kind),
    byPriority: each(
      PRIORITIES,
      (group, priority) => PRIORITIES[group.urgency] === priority,
    ),
    late: sum('late'),
    mine: sum('mine'),
    open: sum('total'),
    pendingClaims: await pendingClaims(db, account),
    unassigned: sum('total') - sum('assigned'),
    unread: sum('unread'),
    unreportedFights,
  };
}

async function withBusiness(db, row) {
  const business = await findBusiness(db, row.businessId);
  return {
    ...row,
    address: business ? fullAddress(business) : null,
    name: business?.tradeName ?? null,
  };
}

/** Counts of the reports received, erased ones too, and their time to close. */
export async function statistics(db, account, filters) {
  const by = {};
  for (const group of ['month', 'category', 'county', 'outcome']) {
    by[group] = await tallyBy(db, account, filters, group);
    await nextTurn();
  }
  const businesses = await mostReported(db, account, filters, MOST_REPORTED);
  await nextTurn();
  const total = sumOf(by.month, (row) => row.total);
  const closed = sumOf(by.month, (row) => row.closed);
  const middle =
    closed > 0 ? await middleHours(db, account, filters, closed) : [];
  const hours = sumOf(by.month, (row) => row.closed * row.meanHoursToClose);
  return {
    byBusiness: await Promise.all(
      businesses.map((row) => withBusiness(db, row)),
    ),
    byCategory: by.category.sort(largestFirst),
    byCounty: by.county.sort(largestFirst),
    byMonth: by.month.sort((one, other) => (one.month < other.month ? -1 : 1)),
    byOutcome: by.outcome
      .filter((row) => row.closed > 0)
      .map((row) => ({ ...row, total: row.closed }))
      .sort(largestFirst),
    closed,
    meanHoursToClose: closed > 0 ? hours / closed : null,
    medianHoursToClose:
      middle.length > 0
        ? sumOf(middle, (row) => row.hoursToClose) / middle.length
        : null,
    open: total - closed,
    openByAssignee: await openByAssignee(db, account, filters),
    total,
  };
}
