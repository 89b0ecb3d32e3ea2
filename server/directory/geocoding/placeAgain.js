import { storedBusinesses } from '../licenses/editionQueries.js';
import { place } from './place.js';

async function* withPositions(batches, spots) {
  const updatedAt = new Date().toISOString();
  let at = 0;
  for await (const batch of batches) {
    for (const business of batch) {
      const { lat, locationPrecision, lon } = spots[at++];
      if (
        business.lat === lat &&
        business.lon === lon &&
        business.locationPrecision === locationPrecision
      )
        continue;
      Object.assign(business, { lat, locationPrecision, lon, updatedAt });
    }
    yield batch;
  }
}

/**
 * An edition's businesses, as `batches` placed with the help of a new upload of
 * address points. They are read twice, so that only their `spots` are in memory.
 */
export async function placeAgain(db, edition, upload) {
  const read = () => storedBusinesses(db, edition.id);
  // The sample's streets are invented, so its pins stay as they are.
  if (edition.sample) return { batches: read(), spots: [] };
  const spots = [];
  for await (const batch of read()) {
    for (const { address, city, listed, state, zip } of batch) {
      spots.push({ address, city, listed, state, zip });
    }
  }
  await place(db, spots, upload);
  return { batches: withPositions(read(), spots), spots };
}
