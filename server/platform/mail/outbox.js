import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

/** The wait before each retry, counted from the start of the try before it. */
export const RETRY_SECONDS = [3, 10, 30, 60, 120];

/** How long a node's hold on a message outlives the node. */
export const HOLD_MS = 10_000;

const inMs = (ms) => new Date(Date.now() + ms).toISOString();

const update = (db, id, columns) =>
  db.updateTable('outbox').set(columns).where('id', '=', id);

const isReady = (where) =>
  where.and([
    where('state', '=', 'pending'),
    where('dueAt', '<=', inMs(0)),
    where('heldUntil', '<=', inMs(0)),
  ]);

/**
 * Queues a composed message, in the transaction that gives cause for it, and
 * resolves to its id. Unless `keep` is set, it is deleted once it is done with.
 */
export async function enqueue(trx, message, { keep = false } = {}) {
  const id = randomUUID();
  await trx
    .insertInto('outbox')
    .values({
      ...message,
      dueAt: inMs(0),
      heldUntil: '',
      id,
      keep: Number(keep),
      sendingId: id,
      state: 'pending',
    })
    .execute();
  return id;
}

/** Makes a kept message due now, with all its retries. It never queues two. */
export const requeue = (db, id) =>
  update(db, id, {
    dueAt: inMs(0),
    failures: 0,
    // A mailbox would drop a wanted second copy that had the first one's id.
    sendingId: sql`case when state = 'pending' then sending_id else ${randomUUID()} end`,
    state: 'pending',
  }).execute();

export const readyMessages = (db, limit) =>
  db
    .selectFrom('outbox')
    .select('id')
    .where(isReady)
    .orderBy('dueAt')
    .limit(limit)
    .execute();

/** Resolves to the message for exactly one of the nodes that ask. */
export const hold = (db, id) =>
  update(db, id, { heldUntil: inMs(HOLD_MS) })
    .where(isReady)
    .returningAll()
    .executeTakeFirst();

export const keepHolding = (db, id) =>
  update(db, id, { heldUntil: inMs(HOLD_MS) })
    .where('heldUntil', '!=', '')
    .execute();

function outcomeOf({ failures }, { startedAt, wasSent }) {
  if (wasSent) return { state: 'sent' };
  const wait = RETRY_SECONDS[failures];
  if (wait === undefined) return { failures: failures + 1, state: 'failed' };
  const dueAt = new Date(startedAt + wait * 1000).toISOString();
  return { dueAt, failures: failures + 1 };
}

/** Records how a try ended and lets go of the message. Safe to repeat. */
export const settle = (db, message, attempt) =>
  db.transaction().execute(async (trx) => {
    await update(trx, message.id, outcomeOf(message, attempt))
      // A resend during a failing try has started the count again.
      .$if(!attempt.wasSent, (query) =>
        query.where('failures', '=', message.failures),
      )
      .execute();
    await update(trx, message.id, { heldUntil: '' }).execute();
    await trx
      .deleteFrom('outbox')
      .where('id', '=', message.id)
      .where('keep', '=', 0)
      .where('state', '!=', 'pending')
      .execute();
  });
