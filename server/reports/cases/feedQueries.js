import { sql } from 'kysely';
import { takeLock } from '../../platform/db/dialect.js';
import { skippingLocked } from './queries.js';

// A writer only marks its case `toFeed`. Positions are given out afterwards, to
// what is committed and by one reader at a time, so no change can turn up behind
// a cursor. They are given in the order of the keys, and so keep nothing of the
// order in which reports came between two readings.

const waiting = (db) =>
  db
    .selectFrom('cases')
    .select('key')
    .where(sql`to_feed = 1`);

/** Kept apart from the cases, so that deleting one frees no position. */
export const lastPosition = async (db) =>
  (await db.selectFrom('feedEnd').select('position').executeTakeFirstOrThrow())
    .position;

/** Moves up to `limit` changed cases to the end of the feed. */
export async function positionChanges(db, limit) {
  if (!(await waiting(db).limit(1).executeTakeFirst())) return;
  await db.transaction().execute(async (trx) => {
    await takeLock(trx, 'feed');
    const next = waiting(trx)
      .orderBy('key')
      .limit(limit)
      .$call(skippingLocked(trx));
    const last = await lastPosition(trx);
    const { numAffectedRows } = await sql`
      update cases
      set to_feed = 0, feed_position = ${last} + numbered.place
      from (
        select key, row_number() over (order by key) as place from ${next} as due
      ) as numbered
      where cases.key = numbered.key`.execute(trx);
    await trx
      .updateTable('feedEnd')
      .set({ position: last + Number(numAffectedRows) })
      .execute();
  });
}

export const casesInFeed = (db, after, limit) =>
  db
    .selectFrom('cases')
    .selectAll()
    .where('feedPosition', '>', after)
    .orderBy('feedPosition')
    .limit(limit)
    .execute();
