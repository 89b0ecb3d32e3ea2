import { PRIORITIES, STATUSES_OF } from '../../../rules/review.js';
import { HOUR_MS } from '../../../rules/time.js';
import { invalidInput, Problem } from '../../platform/problems.js';
import { BY_REVIEWER, urgencyOf } from '../../reports/cases/ranking.js';
import { viewOfCase } from '../views.js';

/** The 409 for a reviewer who acts on a report that has changed under them. */
export function requireVersion({ refCode, version }, seen) {
  if (seen === undefined || seen === version) return;
  throw new Problem('changed_meanwhile', { refCode, version });
}

/** An outcome is how a report ends, so giving one closes it. */
export function withClosing(wanted) {
  if (!wanted.outcome) return wanted;
  if (wanted.status && wanted.status !== 'closed') {
    throw invalidInput({ outcome: 'review.outcomeCloses' });
  }
  return { ...wanted, status: 'closed' };
}

/** `{ field: { from, to } }` for each wanted value that is new, or the 409. */
export function movesOf(record, wanted) {
  const now = viewOfCase(record);
  const moves = Object.fromEntries(
    Object.entries(wanted)
      .filter(([name, to]) => to !== undefined && to !== now[name])
      .map(([name, to]) => [name, { from: now[name], to }]),
  );
  const { kind, refCode } = record;
  const step = (status) => STATUSES_OF[kind].indexOf(status);
  if (moves.status && step(moves.status.to) < step(moves.status.from)) {
    throw new Problem('status_moves_forward', { refCode });
  }
  if (moves.outcome?.from) {
    throw new Problem('report_state_conflict', {
      refCode,
      title: 'review.hasOutcome',
    });
  }
  return moves;
}

function closing({ receivedAt }) {
  const now = Date.now();
  return {
    closedAt: new Date(now).toISOString(),
    hoursToClose: (now - Date.parse(receivedAt)) / HOUR_MS,
    toAnnounce: 0,
  };
}

const reranking = (priority) => ({
  priorityRule: BY_REVIEWER,
  priorityWords: null,
  urgency: urgencyOf(priority),
  ...(priority === PRIORITIES[0] && { toAnnounce: 1 }),
});

/** The case's columns that these moves set. */
export function columnsOf(record, moves) {
  const { hold, priority, ...plain } = moves;
  return {
    ...Object.fromEntries(
      Object.entries(plain).map(([name, { to }]) => [name, to]),
    ),
    ...(hold && { hold: Number(hold.to) }),
    ...(priority && reranking(priority.to)),
    ...(moves.status?.to === 'closed' && closing(record)),
  };
}
