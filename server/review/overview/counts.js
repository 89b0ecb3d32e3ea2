import { PRIORITIES, REPORT_KINDS } from '../../../rules/review.js';
import { listLinks } from '../../people/permit-links/queries.js';
import { countOf, reportsWhere } from '../finding/queries.js';
import { openCounts } from './queries.js';

const sumOf = (rows, valueOf) =>
  rows.reduce((sum, row) => sum + valueOf(row), 0);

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
