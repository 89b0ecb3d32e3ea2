import { sql } from 'kysely';

export const findCounter = (db, key) =>
  db
    .selectFrom('counters')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();

/** Adds one unless a running count is at `max`, and resolves to whether it did. */
export async function countUp(db, { expiresAt, key, max, now }) {
  const hasEnded = sql`counters.expires_at <= ${now}`;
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
        .where(sql`(${hasEnded} or counters.count < ${max})`),
    )
    .returning('count')
    .executeTakeFirst();
  return Boolean(counted);
}

/** A count of none leaves no row. */
export async function countDown(db, key) {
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
