import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { Problem } from '../problems.js';

// A limit is `{ name, max, window, problem, title? }`: `max` uses for each
// subject within a window from windows.js, then the 429 whose code is `problem`.

const keyOf = (limit, subject) =>
  createHash('sha256').update(`${limit.name}\n${subject}`).digest('hex');

async function refusal(db, { problem, title }, key, now) {
  const counter = await db
    .selectFrom('counters')
    .select('expiresAt')
    .where('key', '=', key)
    .executeTakeFirst();
  const waitMs = counter ? Date.parse(counter.expiresAt) - now : 0;
  return new Problem(problem, {
    ...(title && { title }),
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

/**
 * Counts one use, or throws the limit's 429. It is one statement, so it is
 * exact across nodes; inside a transaction it is undone with the rest.
 */
export async function spend(db, limit, subject, now = Date.now()) {
  const key = keyOf(limit, subject);
  const expiresAt = new Date(limit.window(now)).toISOString();
  const hasEnded = sql`counters.expires_at <= ${new Date(now).toISOString()}`;
  const counted = await db
    .insertInto('counters')
    .values({ count: 1, expiresAt, key })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          count: sql`case when ${hasEnded} then 1 else counters.count + 1 end`,
          expiresAt: sql`case when ${hasEnded} then ${expiresAt} else counters.expires_at end`,
        })
        .where(sql`(${hasEnded} or counters.count < ${limit.max})`),
    )
    .returning('count')
    .executeTakeFirst();
  if (!counted) throw await refusal(db, limit, key, now);
}

/** Gives one use back, such as for a right guess. A count of none leaves no row. */
export async function refund(db, limit, subject) {
  const key = keyOf(limit, subject);
  await db
    .updateTable('counters')
    .set({ count: sql`count - 1` })
    .where('key', '=', key)
    .execute();
  await db
    .deleteFrom('counters')
    .where('key', '=', key)
    .where('count', '<=', 0)
    .execute();
}
