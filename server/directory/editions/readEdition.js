import { idsInStates, rowsAfter } from './queries.js';
import { EditionReplaced } from './writeEdition.js';

/**
 * Yields pages of an edition's rows in the table that is named as its kind is,
 * in the order of their `id`. Throws rather than give a part as the whole.
 */
export async function* readEdition(db, kind, edition, columns) {
  let after = '';
  for (;;) {
    const rows = await rowsAfter(db, kind.name, { after, columns, edition });
    if (rows.length === 0) break;
    after = rows.at(-1).id;
    yield rows;
  }
  const readable = await idsInStates(db, kind, ['current', 'previous']);
  if (!readable.includes(edition)) throw new EditionReplaced(kind);
}
