import { PRIORITIES, REPORT_KINDS } from '../../../rules/review.js';
import { listLinks } from '../../people/permit-links/queries.js';
import { openCounts } from './queries.js';
import { sumOf } from './statistics.js';

/** What waits for the reviewers. `mine` is what is assigned to `email`. */
export async function queueCounts(db, email) {
  const groups = await openCounts(db);
  const count = (fits) => sumOf(groups.filter(fits), (group) => group.count);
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
    late: count((group) => group.late),
    mine: count((group) => group.assignee === email),
    open: count(() => true),
    pendingClaims: (await listLinks(db, { state: 'pending' })).total,
    unassigned: count((group) => group.assignee === null),
    unread: count((group) => group.unread),
  };
}
