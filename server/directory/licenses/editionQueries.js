import { fromRow } from './records.js';

const PAGE_ROWS = 1000;

/** Newer imports replaced the edition that was being read or built on. */
export class EditionReplaced extends Error {}

export const selectCurrent = (db) =>
  db.selectFrom('editions').where('state', '=', 'current');

export const currentEdition = (db) =>
  selectCurrent(db).selectAll().executeTakeFirstOrThrow();

export async function* pagesOf(db, edition, columns) {
  let rows = [{ id: '' }];
  while (rows.length > 0) {
    rows = await db
      .selectFrom('businesses')
      .select(['id', 'listed', ...columns])
      .where('edition', '=', edition)
      .where('id', '>', rows.at(-1).id)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    if (rows.length > 0) yield rows;
  }
  const { state } = await db
    .selectFrom('editions')
    .select('state')
    .where('id', '=', edition)
    .executeTakeFirstOrThrow();
  if (state !== 'current' && state !== 'previous') {
    throw new EditionReplaced('Two imports finished during one reading.');
  }
}

/** Yields arrays of an edition's businesses, with their private parts. */
export async function* storedBusinesses(db, edition) {
  const columns = ['publicRecord', 'privateRecord'];
  for await (const rows of pagesOf(db, edition, columns))
    yield rows.map(fromRow);
}
