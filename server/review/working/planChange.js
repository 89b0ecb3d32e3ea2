import { email } from '../../../rules/fields.js';
import { readCode } from '../../../rules/followUp.js';
import { PRIORITIES, STATUSES_OF } from '../../../rules/review.js';
import { HOUR_MS } from '../../../rules/time.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { findAccountOf } from '../../people/accounts/queries.js';
import { invalidInput, Problem } from '../../platform/problems.js';
import { nightOf } from '../../reports/cases/openCase.js';
import { findFiled } from '../../reports/cases/queries.js';
import { BY_REVIEWER, urgencyOf } from '../../reports/cases/ranking.js';
import { KINDS } from '../../reports/kinds.js';
import { reportsWhere } from '../finding/queries.js';
import { viewOfCase } from '../views.js';

const LIKE_AN_ADDRESS = /@|^\S+\.[a-z]{2,}$/i;

const noOriginal = () => invalidInput({ duplicateOf: 'review.duplicateOf' });

/** The 409 for a reviewer who acts on a report that has changed under them. */
export function requireVersion({ refCode, version }, seen) {
  if (seen === undefined || seen === version) return;
  throw new Problem('changed_meanwhile', { refCode, version });
}

async function readAssignee(db, typed) {
  if (!LIKE_AN_ADDRESS.test(typed)) return typed;
  const address = email.safeParse(typed).data;
  const account = address && (await findAccountOf(db, address));
  if (!account?.reviewer) throw invalidInput({ assignee: 'review.noReviewer' });
  return account.email;
}

async function readBusinessId(db, typed) {
  const business = await findBusiness(db, typed);
  if (!business) throw invalidInput({ businessId: 'review.businessId' });
  return business.id;
}

async function readOriginal(db, account, kind, typed) {
  const find = (which) =>
    reportsWhere(db, account, { ...which, kind, open: true })
      .select('id')
      .executeTakeFirst();
  const original =
    (await find({ id: typed.toLowerCase() })) ??
    (await find({ refCode: readCode(typed) }));
  if (!original) throw noOriginal();
  return original.id;
}

/**
 * The values that a request's fields mean, or the 400. Naming an original gives
 * the outcome `duplicate`, and any outcome closes a report.
 */
export async function readChange(db, account, kind, fields) {
  const { assignee, businessId, duplicateOf } = fields;
  const outcome = fields.outcome ?? (duplicateOf ? 'duplicate' : undefined);
  if (outcome === 'duplicate' && !duplicateOf) throw noOriginal();
  if (outcome !== 'duplicate' && duplicateOf) {
    throw invalidInput({ outcome: 'review.duplicateOutcome' });
  }
  if (outcome && fields.status && fields.status !== 'closed') {
    throw invalidInput({ outcome: 'review.outcomeCloses' });
  }
  return {
    ...fields,
    assignee: assignee && (await readAssignee(db, assignee)),
    businessId: businessId && (await readBusinessId(db, businessId)),
    duplicateOf:
      duplicateOf && (await readOriginal(db, account, kind, duplicateOf)),
    outcome,
    status: outcome ? 'closed' : fields.status,
  };
}

/** `{ field: { from, to } }` for each wanted value that is new, or the 409. */
export function changesOf(record, wanted) {
  const now = viewOfCase(record);
  const changes = Object.fromEntries(
    Object.entries(wanted)
      .filter(([name, to]) => to !== undefined && to !== now[name])
      .map(([name, to]) => [name, { from: now[name], to }]),
  );
  const { duplicateOf, outcome, status } = changes;
  const { kind, refCode } = record;
  const step = (name) => STATUSES_OF[kind].indexOf(name);
  if (status && step(status.to) < step(status.from)) {
    throw new Problem('status_moves_forward', { refCode });
  }
  if (record.outcome && (outcome || duplicateOf?.from)) {
    throw new Problem('report_state_conflict', {
      refCode,
      title: 'review.hasOutcome',
    });
  }
  return changes;
}

/** Both are locked, so two reports cannot close each other. */
function requireOriginal(record, original) {
  const isFit =
    original?.kind === record.kind &&
    original.id !== record.id &&
    original.status !== 'closed';
  if (!isFit) throw noOriginal();
}

/** A report takes its business's county. Detached, it has its own again. */
async function placeColumns(trx, record, businessId) {
  const kind = KINDS[record.kind];
  const own = await kind.caseFacts(trx, await findFiled(trx, kind, record.id));
  if (record.kind === 'breach' && businessId !== own.businessId) {
    throw invalidInput({ businessId: 'review.breachStays' });
  }
  const place = businessId ? await findBusiness(trx, businessId) : own;
  const county = place.county || null;
  return {
    county,
    night: nightOf(record.occurredAt, county),
    // That county's reviewers have not heard of it.
    ...(county !== record.county && { toAnnounce: 1 }),
  };
}

function closing({ receivedAt }) {
  const now = Date.now();
  return {
    closedAt: new Date(now).toISOString(),
    hoursToClose: Math.max(0, now - Date.parse(receivedAt)) / HOUR_MS,
    unread: 0,
  };
}

const reranking = (priority) => ({
  priorityRule: BY_REVIEWER,
  priorityWords: null,
  urgency: urgencyOf(priority),
  ...(priority === PRIORITIES[0] && { toAnnounce: 1 }),
});

/**
 * The `changes` that `wanted` makes to a locked case, and the `columns` that they
 * set. It writes nothing, and throws if the report cannot take them.
 */
export async function planChange(trx, record, wanted, context) {
  const { hasRead, original, seen } = context;
  requireVersion(record, seen);
  const changes = changesOf(record, wanted);
  const { hold, priority, ...plain } = changes;
  const { businessId, duplicateOf, status } = plain;
  if (wanted.duplicateOf && (duplicateOf || status))
    requireOriginal(record, original);
  const columns = {
    ...Object.fromEntries(
      Object.entries(plain).map(([name, { to }]) => [name, to]),
    ),
    ...(hasRead && { unread: 0 }),
    ...(hold && { hold: Number(hold.to) }),
    ...(priority && reranking(priority.to)),
    ...(businessId && (await placeColumns(trx, record, businessId.to))),
    ...(status?.to === 'closed' && closing(record)),
    ...((status?.to ?? record.status) === 'closed' && { toAnnounce: 0 }),
  };
  return { changes, columns };
}
