import { STREETS } from '../editions/editions.js';
import { currentIds } from '../editions/queries.js';
import { isReplaced } from '../geocoding/queries.js';

const selectPublished = (db, table) =>
  db.selectFrom(table).where('edition', 'in', currentIds(db, STREETS));

/** Each county's part of a tile, as JSON. */
export async function tileParts(db, tile) {
  const rows = await selectPublished(db, 'streetTiles')
    .select('streets')
    .where('tile', '=', tile)
    .where((eb) =>
      eb.not(isReplaced(eb, 'streetTiles', currentIds(db, STREETS))),
    )
    .orderBy('file')
    .execute();
  return rows.map(({ streets }) => streets);
}

export async function importedFiles(db) {
  const rows = await selectPublished(db, 'streetFiles')
    .select('file')
    .execute();
  return new Set(rows.map(({ file }) => file));
}

/** The `{edition, file}` of each file that a later import has given again. */
export const replacedFiles = (db) =>
  selectPublished(db, 'streetFiles')
    .select(['edition', 'file'])
    .where((eb) => isReplaced(eb, 'streetFiles', currentIds(db, STREETS)))
    .execute();
