import { randomUUID } from 'node:crypto';
import { inBatches } from '../../directory/files/batches.js';
import { pageOf } from '../../platform/paging.js';

export const LINKED_HOLDER = { role: 'holder', state: 'linked' };
export const LINKED_EMPLOYEE = { role: 'employee', state: 'linked' };

// `which` picks links by their columns' values; a list stands for any in it.
const picking = (which) => (where) =>
  where.and(
    Object.entries(which)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => {
        const column = name === 'id' ? 'permitLinks.id' : name;
        if (!Array.isArray(value)) return where(column, '=', value);
        return value.length > 0 ? where(column, 'in', value) : where.or([]);
      }),
  );

const matching = (db, which) =>
  db
    .selectFrom('permitLinks')
    .innerJoin('accounts', 'accounts.id', 'permitLinks.userId')
    .where(picking(which));

const oldestFirst = (query) =>
  query
    .selectAll('permitLinks')
    .select(['email', 'displayName', 'language'])
    .orderBy('seq');

/** Links with their accounts' `email`, `displayName` and `language`. */
export const findLinks = (db, which) =>
  oldestFirst(matching(db, which)).execute();

export const findLink = (db, which) =>
  oldestFirst(matching(db, which)).limit(1).executeTakeFirst();

export const findOthersLinks = (db, userId, which) =>
  oldestFirst(matching(db, which).where('userId', '!=', userId)).execute();

export const linkedHolders = (db, permitNumber) =>
  findLinks(db, { ...LINKED_HOLDER, permitNumber });

export const listLinks = (db, which, page) =>
  pageOf(db, matching(db, which), {}, page, oldestFirst);

/** Each `{ permitNumber }` that has a link. */
export const linkedPermits = (db) =>
  db.selectFrom('permitLinks').select('permitNumber').distinct().execute();

export const updateLinks = (db, which, columns) =>
  db.updateTable('permitLinks').set(columns).where(picking(which)).execute();

export const deleteLinks = (db, which) =>
  db.deleteFrom('permitLinks').where(picking(which)).execute();

const NO_LETTER = {
  letterAskedAt: null,
  letterCodeHash: null,
  letterIssuedAt: null,
  letterTriesLeft: 0,
};

export const markRevoked = (db, id, revokedFor) =>
  updateLinks(db, { id }, { ...NO_LETTER, revokedFor, state: 'revoked' });

/**
 * Gives the account a link with these columns to each permit, and resolves to
 * those links. A pending one keeps its id; a revoked one gives way to a new one.
 */
export async function saveLinks(trx, { userId }, permits, columns) {
  const permitNumber = permits.map(({ number }) => number);
  const places = { permitNumber, role: columns.role, userId };
  await deleteLinks(trx, { ...places, state: 'revoked' });
  const rows = permits.map(({ holderId, number }) => ({
    holderId,
    id: randomUUID(),
    permitNumber: number,
    provedFor: holderId,
    requestedAt: new Date().toISOString(),
    userId,
    ...columns,
  }));
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto('permitLinks')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'permitNumber', 'role'])
          .doUpdateSet(columns),
      )
      .execute();
  }
  return findLinks(trx, places);
}
