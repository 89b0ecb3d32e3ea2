import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { hasEnded } from '../clock.js';
import { LONGEST_WAIT_MS, NEVER, outcomeOf } from './retries.js';

/** How long a node's hold on a message outlives the node. */
export const HOLD_MS = 10_000;

const inMs = (ms) => new Date(Date.now() + ms).toISOString();

const update = (db, id, columns) =>
  db.updateTable('outbox').set(columns).where('id', '=', id);

const isReady = (where) =>
  where.and([
    where('state', 'in', ['pending', 'failed']),
    where('dueAt', '<', NEVER),
    hasEnded('dueAt', LONGEST_WAIT_MS)(where),
    hasEnded('holdEndsAt', HOLD_MS)(where),
  ]);

/**
 * Queues a composed message, in the transaction that gives cause for it, and
 * resolves to its id. Unless `keep` is set, it is deleted once it is done with.
 * One with a `reportId` is erased with that report.
 */
export async function enqueue(trx, message, { keep = false, reportId } = {}) {
  const id = randomUUID();
  await trx
    .insertInto('outbox')
    .values({
      ...message,
      dueAt: inMs(0),
      holdEndsAt: '',
      id,
      keep: Number(keep),
      reportId,
      sendingId: id,
      state: 'pending',
    })
    .execute();
  return id;
}

/**
 * Makes a kept message due now, with all its retries. Resolves to whether that
 * asks for one more copy, rather than hurrying one that was still owed.
 */
export async function requeue(db, id) {
  const due = {
    dueAt: inMs(0),
    failures: 0,
    refusedSince: null,
    state: 'pending',
  };
  // A mailbox would drop a wanted second copy that had the first one's id.
  const another = await update(db, id, { ...due, sendingId: randomUUID() })
    .where('state', '=', 'sent')
    .returning('id')
    .executeTakeFirst();
  if (!another)
    await update(db, id, due).where('state', '!=', 'sent').execute();
  return Boolean(another);
}

/**
 * A subquery: pending, sent or failed, for the kept message whose id is in
 * `column`. What was delivered once stays sent while another copy is on its way.
 */
export const deliveryState = (from, column) =>
  from
    .selectFrom('outbox')
    .select(sql`case when delivered = 1 then 'sent' else state end`.as('state'))
    .whereRef('outbox.id', '=', column);

export const eraseMailOf = (trx, reportIds) =>
  trx.deleteFrom('outbox').where('reportId', 'in', reportIds).execute();

/** New mail goes ahead of what an outage has left. */
export const readyMessages = (db, limit) =>
  db
    .selectFrom('outbox')
    .select('id')
    .where(isReady)
    .orderBy('state', 'desc')
    .orderBy('dueAt')
    .limit(limit)
    .execute();

const countUndelivered = async (db) =>
  (
    await db
      .selectFrom('outbox')
      .select(db.fn.countAll().as('count'))
      .where('state', 'in', ['pending', 'failed'])
      .where('dueAt', '<', NEVER)
      .where('failures', '>', 0)
      .executeTakeFirst()
  ).count;

/** Resolves to the message for exactly one of the nodes that ask. */
export const hold = (db, id) =>
  update(db, id, { holdEndsAt: inMs(HOLD_MS) })
    .where(isReady)
    .returningAll()
    .executeTakeFirst();

/** Only ever lengthens a hold, since renewals can arrive out of order. */
export function keepHolding(db, id) {
  const holdEndsAt = inMs(HOLD_MS);
  return update(db, id, { holdEndsAt })
    .where('holdEndsAt', '!=', '')
    .where('holdEndsAt', '<', holdEndsAt)
    .execute();
}

/** Records how a try ended and lets go of the message. Safe to repeat. */
export const settle = (db, message, attempt) =>
  db.transaction().execute(async (trx) => {
    await update(trx, message.id, outcomeOf(message, attempt))
      // A resend during a failing try has started the count again.
      .$if(Boolean(attempt.failure), (query) =>
        query.where('failures', '=', message.failures),
      )
      .execute();
    await update(trx, message.id, { holdEndsAt: '' }).execute();
    await trx
      .deleteFrom('outbox')
      .where('id', '=', message.id)
      .where('keep', '=', 0)
      .where('dueAt', '=', NEVER)
      .execute();
  });

export const noteFailure = (db, reason) =>
  db
    .insertInto('lastMailFailure')
    .values({ id: 1, reason })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ reason }))
    .execute();

const lastFailure = (db) =>
  db.selectFrom('lastMailFailure').select('reason').executeTakeFirst();

export async function noteSuccess(db) {
  if (await lastFailure(db)) await db.deleteFrom('lastMailFailure').execute();
}

/** Sentences for /health. */
export async function mailWarnings(db) {
  const failure = await lastFailure(db);
  const count = await countUndelivered(db);
  return [
    failure &&
      `Mail is failing: the last e-mail could not be sent (${failure.reason}).`,
    count > 0 &&
      `The mail server has not accepted ${count} ${count === 1 ? 'e-mail' : 'e-mails'} yet. They go out by themselves once it does.`,
  ].filter(Boolean);
}
