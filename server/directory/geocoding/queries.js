import { STREETS } from '../editions/kinds.js';
import { currentEdition, currentIds } from '../editions/queries.js';
import { inBatches, writeBriefly } from '../files/batches.js';

/** The ids of the published editions, and of a draft's own. */
export async function streetEditions(db, draft) {
  const published = await currentIds(db, STREETS).execute();
  return [...published, ...(draft ? [draft] : [])].map(({ id }) => id);
}

/** When address points were last imported, or null. */
export const addressesAsOf = async (db) =>
  (await currentEdition(db, STREETS))?.touchedAt ?? null;

/** The rows that have one of these names, in these ZIPs, this city or neither. */
export const findStreets = (db, editions, { city, names, zips }) =>
  db
    .selectFrom('streets')
    .selectAll()
    .where('edition', 'in', editions)
    .where('name', 'in', names)
    .where((eb) =>
      eb.or([
        eb('zip', 'in', zips).and('zip', '!=', ''),
        eb('city', '=', city).and('city', '!=', ''),
        eb.and({ city: '', zip: '' }),
      ]),
    )
    .execute();

const SAME_POINTS = ['name', 'zip', 'city', 'direction', 'suffix', 'numbers'];

/** Deletes the earlier rows that a published edition has given again. */
export async function dropRepeatedStreets(db, edition) {
  const earlier = currentIds(db, STREETS).where('id', '<', edition.id);
  const names = await db
    .selectFrom('streets')
    .select('name')
    .distinct()
    .where('edition', 'in', earlier)
    .execute();
  const repeat = SAME_POINTS.reduce(
    (query, column) =>
      query.whereRef(`newer.${column}`, '=', `streets.${column}`),
    db
      .selectFrom('streets as newer')
      .select('newer.name')
      .where('newer.edition', '=', edition.id),
  );
  for (const batch of inBatches(
    names.map(({ name }) => name),
    100,
  )) {
    await writeBriefly(db, (trx) =>
      trx
        .deleteFrom('streets')
        .where('edition', 'in', earlier)
        .where('name', 'in', batch)
        .where((eb) => eb.exists(repeat))
        .execute(),
    );
  }
}
