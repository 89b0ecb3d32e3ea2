import { randomUUID } from 'node:crypto';
import { pageOf } from '../../platform/paging.js';

export const LINKED_HOLDER = { role: 'holder', state: 'linked' };
export const LINKED_EMPLOYEE = { role: 'employee', state: 'linked' };

export const NO_LETTER = {
  letterCodeHash: null,
  letterIssuedAt: null,
  letterTriesLeft: 0,
};

const linksWithAccounts = (db) =>
  db
    .selectFrom('permitLinks')
    .innerJoin('accounts', 'accounts.id', 'permitLinks.userId');

const oldestFirst = (query) =>
  query
    .selectAll('permitLinks')
    .select(['email', 'displayName', 'language'])
    .orderBy('seq');

const matching = (db, { id, ...columns }) =>
  oldestFirst(linksWithAccounts(db)).where((where) =>
    where.and({
      ...columns,
      ...(id !== undefined && { 'permitLinks.id': id }),
    }),
  );

/** The links whose columns have these values, with their accounts' names. */
export const findLinks = (db, columns) => matching(db, columns).execute();

export const findLink = (db, columns) =>
  matching(db, columns).limit(1).executeTakeFirst();

/** A permit's linked holders, each with `userId`, `email` and `language`. */
export const linkedHolders = (db, permitNumber) =>
  findLinks(db, { ...LINKED_HOLDER, permitNumber });

export const listLinks = (db, filters, page) =>
  pageOf(linksWithAccounts(db), filters, page, oldestFirst);

const asLinkedHolder = (db, columns) =>
  db
    .selectFrom('permitLinks')
    .where((where) => where.and({ ...columns, ...LINKED_HOLDER }));

/** link id -> its permit's code, for the linked holders among these links. */
export async function codesHeldBy(db, columns) {
  const rows = await asLinkedHolder(db, columns)
    .innerJoin(
      'authCodes',
      'authCodes.permitNumber',
      'permitLinks.permitNumber',
    )
    .select(['id', 'code'])
    .execute();
  return new Map(rows.map(({ code, id }) => [id, code]));
}

/** The employees of the linked holders among these links. */
export const employeesOfHolder = (db, columns) =>
  matching(db, LINKED_EMPLOYEE)
    .where(
      'permitNumber',
      'in',
      asLinkedHolder(db, columns).select('permitNumber'),
    )
    .execute();

export const updateLink = (db, id, columns) =>
  db.updateTable('permitLinks').set(columns).where('id', '=', id).execute();

export const deleteLinks = (db, columns) =>
  db
    .deleteFrom('permitLinks')
    .where((where) => where.and(columns))
    .execute();

/** Starts a new link in place of any that the account had in that role. */
export async function startLink(trx, { userId }, permit, { role, ...columns }) {
  const id = randomUUID();
  const place = { permitNumber: permit.number, role, userId };
  await deleteLinks(trx, place);
  await trx
    .insertInto('permitLinks')
    .values({
      ...place,
      ...columns,
      holderId: permit.holderId,
      id,
      requestedAt: new Date().toISOString(),
    })
    .execute();
  return findLink(trx, { id });
}
