import { ADDRESSES } from '../editions/editions.js';
import { currentIds } from '../editions/queries.js';
import { inBatches, writeBriefly } from '../files/batches.js';

/** The ids of a kind's published editions, and of a draft if it is of that kind. */
export async function editionsInUse(db, kind, draft) {
  const published = await currentIds(db, kind).execute();
  return [...published, ...(draft?.kind === kind ? [draft] : [])].map(
    ({ id }) => id,
  );
}

/** A condition on a table of streets: a later one of `editions` has the row's file. */
export const isReplaced = (eb, table, editions) =>
  eb.exists(
    eb
      .selectFrom('streetFiles as later')
      .select('later.edition')
      .whereRef('later.file', '=', `${table}.file`)
      .whereRef('later.edition', '>', `${table}.edition`)
      .where('later.edition', 'in', editions),
  );

/** The streets in these ZIPs, of any name unless `names` are given. */
export const findRanges = (db, editions, { names, zips }) =>
  db
    .selectFrom('addressRanges')
    .select(['name', 'direction', 'suffix', 'zip', 'ranges'])
    .where('edition', 'in', editions)
    .where('zip', 'in', zips)
    .$if(Boolean(names), (query) => query.where('name', 'in', names))
    .where((eb) => eb.not(isReplaced(eb, 'addressRanges', editions)))
    .execute();

/** The rows that have one of these names, in these ZIPs, this city or neither. */
export const findPoints = (db, editions, { city, names, zips }) =>
  db
    .selectFrom('addressPoints')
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
export async function dropRepeatedPoints(db, edition) {
  const earlier = currentIds(db, ADDRESSES).where('id', '<', edition.id);
  const names = await db
    .selectFrom('addressPoints')
    .select('name')
    .distinct()
    .where('edition', 'in', earlier)
    .execute();
  const repeat = SAME_POINTS.reduce(
    (query, column) =>
      query.whereRef(`newer.${column}`, '=', `addressPoints.${column}`),
    db
      .selectFrom('addressPoints as newer')
      .select('newer.name')
      .where('newer.edition', '=', edition.id),
  );
  for (const batch of inBatches(
    names.map(({ name }) => name),
    100,
  )) {
    await writeBriefly(db, (trx) =>
      trx
        .deleteFrom('addressPoints')
        .where('edition', 'in', earlier)
        .where('name', 'in', batch)
        .where((eb) => eb.exists(repeat))
        .execute(),
    );
  }
}
