import { inBatches } from '../../directory/files/batches.js';

const ofPermits = (query, numbers) =>
  query.where(({ eb, or }) =>
    numbers.length > 0 ? eb('permitNumber', 'in', numbers) : or([]),
  );

export const findAuthCodes = (db, permitNumbers) =>
  ofPermits(db.selectFrom('authCodes').selectAll(), permitNumbers).execute();

/** A permit that has a code keeps it. */
export async function addAuthCodes(trx, codes) {
  for (const batch of inBatches(codes)) {
    await trx
      .insertInto('authCodes')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const deleteAuthCodes = (trx, permitNumbers) =>
  ofPermits(trx.deleteFrom('authCodes'), permitNumbers).execute();

export const noteLongCodeMailed = (trx, permitNumber) =>
  trx
    .updateTable('authCodes')
    .set({ longCodeMailed: 1 })
    .where('permitNumber', '=', permitNumber)
    .execute();
