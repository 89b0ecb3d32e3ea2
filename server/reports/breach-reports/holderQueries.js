import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';

// A report is `ofCurrentHolder` until its permit changes hands.

/**
 * Resolves to whether a link still stands, and keeps it so until the transaction
 * ends. An import that revokes it therefore finds every report made through it.
 */
export const holdLink = async (trx, { id }) =>
  Boolean(
    await trx
      .selectFrom('permitLinks')
      .select('id')
      .where((where) => where.and({ id, state: 'linked' }))
      .$if(isPostgres(trx), (query) => query.forShare())
      .executeTakeFirst(),
  );

export async function permitsWithReports(db) {
  const rows = await db
    .selectFrom('breachReports')
    .select('permitNumber')
    .distinct()
    .execute();
  return rows.map(({ permitNumber }) => permitNumber);
}

/** Leaves the permit's new holder only what was once filed under that holder. */
export const handOver = (trx, { business, holderId, number }) =>
  trx
    .updateTable('breachReports')
    .set({
      ofCurrentHolder: sql`case when holder_id = ${holderId} or owner_name = ${business.ownerName} then 1 else 0 end`,
    })
    .where('permitNumber', '=', number)
    .where('holderId', 'is not', null)
    .execute();

export const forgetHolders = (trx) =>
  trx
    .updateTable('breachReports')
    .set({ holderId: null, ofCurrentHolder: 0 })
    .execute();
