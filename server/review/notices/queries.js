import { sql } from 'kysely';
import { reportsWhere } from '../finding/queries.js';

export const lastNotices = (db) =>
  db.selectFrom('reviewerNotices').selectAll().execute();

/** True for exactly one of the nodes that read this `lastDueAt`. */
export const claimNotice = async (trx, { lastDueAt, name }, dueAt) =>
  Boolean(
    await trx
      .updateTable('reviewerNotices')
      .set({ lastDueAt: dueAt })
      .where('name', '=', name)
      .where('lastDueAt', '=', lastDueAt)
      .returning('name')
      .executeTakeFirst(),
  );

/** The keys of the reports that a reviewer sees and that wait to be announced. */
export const unannouncedKeys = async (db, reviewer) =>
  (
    await reportsWhere(db, reviewer, {})
      .select('key')
      .where(sql`key in (select key from cases where to_announce = 1)`)
      .execute()
  ).map(({ key }) => key);
