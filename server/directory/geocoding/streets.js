// Address points are stored a street at a time: one row holds, for one street
// in one ZIP and city, its house numbers and their positions as 32-bit integers.
import { inBatches, writeBriefly } from '../files/batches.js';
import { publishedUploads } from '../files/Upload.js';

export const UNITS_PER_DEGREE = 1e6;

/** The ids of the published uploads, and of one that is being written. */
export async function streetUploads(db, ownUpload) {
  const published = await publishedUploads(db, 'streets').execute();
  return [...published, ...(ownUpload ? [ownUpload] : [])].map(({ id }) => id);
}

/** The rows that have one of these names, in these ZIPs, this city or neither. */
export const findStreets = (db, uploads, { city, names, zips }) =>
  db
    .selectFrom('streets')
    .selectAll()
    .where('upload', 'in', uploads)
    .where('name', 'in', names)
    .where((eb) =>
      eb.or([
        eb('zip', 'in', zips).and('zip', '!=', ''),
        eb('city', '=', city).and('city', '!=', ''),
        eb.and({ city: '', zip: '' }),
      ]),
    )
    .execute();

/** The points of a stored street whose numbers are within `reach` of `wanted`. */
export function pointsNear(street, wanted, reach) {
  const { numbers, positions } = street;
  const points = [];
  for (let at = 0; at < numbers.length; at += 4) {
    const number = numbers.readInt32LE(at);
    if (Math.abs(number - wanted) > reach) continue;
    points.push({
      lat: positions.readInt32LE(2 * at) / UNITS_PER_DEGREE,
      lon: positions.readInt32LE(2 * at + 4) / UNITS_PER_DEGREE,
      number,
      street,
    });
  }
  return points;
}

const SAME_POINTS = ['name', 'zip', 'city', 'direction', 'suffix', 'numbers'];

/** Deletes the earlier rows that a published upload has given again. */
export async function dropRepeatedStreets(db, upload) {
  const earlier = publishedUploads(db, 'streets').where('id', '<', upload.id);
  const names = await db
    .selectFrom('streets')
    .select('name')
    .distinct()
    .where('upload', 'in', earlier)
    .execute();
  const repeat = SAME_POINTS.reduce(
    (query, column) =>
      query.whereRef(`newer.${column}`, '=', `streets.${column}`),
    db
      .selectFrom('streets as newer')
      .select('newer.name')
      .where('newer.upload', '=', upload.id),
  );
  for (const batch of inBatches(
    names.map(({ name }) => name),
    100,
  )) {
    await writeBriefly(db, (trx) =>
      trx
        .deleteFrom('streets')
        .where('upload', 'in', earlier)
        .where('name', 'in', batch)
        .where((eb) => eb.exists(repeat))
        .execute(),
    );
  }
}
