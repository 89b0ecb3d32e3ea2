import { randomUUID } from 'node:crypto';
import { message } from '../../../rules/messages/message.js';
import { MAX_MATCHES_PER_CHANGE } from '../../../rules/review.js';
import { inBatches, writeBriefly } from '../../directory/files/batches.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { audit } from '../../platform/audit.js';
import { invalidInput, Problem } from '../../platform/problems.js';
import { addWords } from '../../reports/cases/wordQueries.js';
import { findEvent, reportsChangedBy } from '../../reports/history/queries.js';
import { recordEvent, REOPENED } from '../../reports/history/recordEvent.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf, requireSupervisor } from '../access.js';
import {
  lockReport,
  lockReports,
  reportsWhere,
  requireVisible,
  wouldSee,
} from '../finding/queries.js';
import { notifyAssignee } from '../notices/notifyReviewers.js';
import { planChange, readChange, requireVersion } from './planChange.js';

const BATCH = 20;
// While a crowd is still writing, an exact count would never hold long enough.
const COUNT_TOLERANCE = 0.01;

const mapValues = (object, valueOf) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, valueOf(value, name)]),
  );

/** Runs `work(trx, batch)` in short transactions, and joins their results. */
async function inShortTransactions(db, items, work) {
  const results = [];
  for (const batch of inBatches(items, BATCH)) {
    results.push(await writeBriefly(db, (trx) => work(trx, batch)));
  }
  return results.flat();
}

/** The events of one act share its id, and keep the columns as they were `before`. */
async function applyChange(trx, act, record, { changes, columns }) {
  const actor = actorOf(act.account);
  const before = mapValues(columns, (_, name) => record[name]);
  const data = { ...changes, before };
  const event = { actor, data, id: act.id, type: 'changed' };
  const changed = await recordEvent(trx, record, event, columns);

  const { status, ...others } = changes;
  const fields = Object.keys(others);
  if (status) await audit(trx, actor, 'status_changed', record.id, status);
  if (fields.length > 0) {
    await audit(trx, actor, 'report_changed', record.id, { fields });
  }
  if (changes.businessId?.to) {
    const { tradeName } = await findBusiness(trx, changes.businessId.to);
    await addWords(trx, record, tradeName);
  }
  if (status?.to === 'closed') {
    await KINDS[record.kind].tell(trx, act.settings, record.id, 'closed');
  }
  return changed;
}

/** Resolves to `{ record, isAssigned, isChanged }` for each of `ids` that is not skipped. */
async function changeBatch(trx, act, ids) {
  const { account, hasRead, kind, skips, versions = {}, wanted } = act;
  const toLock = [...ids, wanted.duplicateOf ?? ids[0]];
  const locked = await lockReports(trx, account, kind, toLock);
  const byId = new Map(locked.map((record) => [record.id, record]));
  const original = byId.get(wanted.duplicateOf);

  const results = [];
  for (const id of ids) {
    const record = byId.get(id);
    let plan;
    try {
      requireVisible(record);
      const seen = versions[id];
      plan = await planChange(trx, record, wanted, { hasRead, original, seen });
    } catch (error) {
      if (skips && error instanceof Problem) continue;
      throw error;
    }
    const isChanged = Object.keys(plan.changes).length > 0;
    results.push({
      isChanged,
      isAssigned: Boolean(plan.changes.assignee),
      record: isChanged ? await applyChange(trx, act, record, plan) : record,
    });
  }
  return results;
}

/** `run(act)` makes the change in batches. */
async function perform(app, account, { fields, kind, ...options }, run) {
  const { db, settings } = app;
  const wanted = await readChange(db, account, kind, fields);
  const id = randomUUID();
  const results = await run({
    ...options,
    account,
    id,
    kind,
    settings,
    wanted,
  });
  const records = (fits) => results.filter(fits).map(({ record }) => record);
  if (wanted.assignee !== account.email) {
    const assigned = records(({ isAssigned }) => isAssigned);
    await notifyAssignee(app, wanted.assignee, assigned);
  }
  const count = records(({ isChanged }) => isChanged).length;
  return { count, records: records(Boolean), undoId: count > 0 ? id : null };
}

/**
 * Makes the same change to each report, or to none. `versions` maps an id to the
 * version that the reviewer saw, and one who `hasRead` it has seen its additions.
 * Resolves to `{ count, records, undoId }`.
 */
export const changeReports = (app, account, { ids, ...change }) =>
  perform(app, account, change, (act) =>
    app.db
      .transaction()
      .execute((trx) => changeBatch(trx, act, [...new Set(ids)])),
  );

/**
 * Makes the change to all that match and can take it, if they are about as many
 * as the `total` that the reviewer saw. Resolves to `{ count, skipped, undoId }`.
 */
export async function changeAll(app, account, { fields, filters, total }) {
  const matches = await reportsWhere(app.db, account, filters)
    .select('id')
    .execute();
  if (matches.length > MAX_MATCHES_PER_CHANGE) {
    const max = MAX_MATCHES_PER_CHANGE;
    throw invalidInput({ all: message('review.tooManyMatches', { max }) });
  }
  if (Math.abs(matches.length - total) > total * COUNT_TOLERANCE) {
    throw new Problem('changed_meanwhile', {
      title: 'review.otherTotal',
      total: matches.length,
    });
  }
  const ids = matches.map(({ id }) => id);
  const change = { fields, kind: filters.kind, skips: true };
  const { count, records, undoId } = await perform(
    app,
    account,
    change,
    (act) =>
      inShortTransactions(app.db, ids, (trx, batch) =>
        changeBatch(trx, act, batch),
      ),
  );
  return { count, skipped: matches.length - records.length, undoId };
}

/** Resolves to whether the change was still the last thing that happened to it. */
async function undoOn(trx, account, record, undoId) {
  const event = await findEvent(trx, record, undoId);
  if (!event?.data.before) return false;
  const actor = actorOf(account);
  if (event.actor !== actor) requireSupervisor(account);
  if (event.version !== record.version) return false;
  const { before, ...changes } = event.data;
  // The change itself may have taken it out of the account's sight.
  const isTheirs =
    record.visible || (await wouldSee(trx, account, { ...record, ...before }));
  if (!isTheirs) return false;

  const data = mapValues(changes, ({ from, to }) => ({ from: to, to: from }));
  await recordEvent(trx, record, { actor, data, type: 'undone' }, before);
  await audit(trx, actor, 'change_undone', record.id, {
    fields: Object.keys(changes),
  });
  return true;
}

export async function undoChange(db, account, undoId) {
  const ids = await reportsChangedBy(db, undoId);
  if (ids.length === 0) throw new Problem('not_found');
  const undone = await inShortTransactions(db, ids, async (trx, batch) => {
    const results = [];
    for (const record of await lockReports(trx, account, undefined, batch)) {
      results.push(await undoOn(trx, account, record, undoId));
    }
    return results;
  });
  const count = undone.filter(Boolean).length;
  return { count, skipped: ids.length - count };
}

export const reopenReport = (db, account, { id, kind, reason, version }) =>
  db.transaction().execute(async (trx) => {
    const record = await lockReport(trx, account, kind, id);
    requireVersion(record, version);
    if (record.status !== 'closed') {
      throw new Problem('report_state_conflict', { title: 'review.notClosed' });
    }
    const actor = actorOf(account);
    const status = KINDS[kind].reopenedStatus;
    const data = { reason, status: { from: 'closed', to: status } };
    await audit(trx, actor, 'report_reopened', id);
    const event = { actor, data, type: 'reopened' };
    return recordEvent(trx, record, event, { ...REOPENED, status });
  });
