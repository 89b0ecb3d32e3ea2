import { sql } from 'kysely';
import { skippingLocked } from './queries.js';

/**
 * Marks as announced the reports of these urgencies that are new or added to,
 * and resolves to them. One that is being changed waits for the next time.
 */
export const takeUnannounced = (trx, urgencies) =>
  trx
    .updateTable('cases')
    .set({ toAnnounce: 0 })
    .where(
      'key',
      'in',
      trx
        .selectFrom('cases')
        .select('key')
        .where(sql`to_announce = 1`)
        .where('urgency', 'in', urgencies)
        .$call(skippingLocked(trx)),
    )
    .returning(['refCode', 'category', 'urgency', 'unread', 'status'])
    .execute();
