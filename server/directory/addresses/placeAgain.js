import { BUSINESSES, writeEdition } from '../editions/editions.js';
import { writeBriefly } from '../files/batches.js';
import { place } from '../geocoding/place.js';
import { storedBusinesses } from '../licenses/queries.js';
import { saveBusinesses } from '../licenses/saveBusinesses.js';
import { placementLine } from '../licenses/summary.js';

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

async function readSpots(batches) {
  const spots = [];
  for await (const batch of batches) {
    for (const { address, city, county, listed, state, zip } of batch) {
      spots.push({ address, city, county, listed, state, zip });
    }
  }
  return spots;
}

/**
 * Publishes a draft of address points or streets together with the businesses as it places them,
 * which are read twice so that only their spots are in memory. Resolves to a
 * sentence for the summary.
 */
export const placeAgain = (db, source, onProgress) =>
  writeEdition(db, BUSINESSES, async (draft) => {
    onProgress?.('Placing the businesses');
    const { base } = draft;
    const read = () => storedBusinesses(db, base.id);
    // The sample's streets are invented, so its pins stay as they are.
    const isReal = base.sample === 0;
    const spots = isReal ? await readSpots(read()) : [];
    await place(db, spots, source);
    const placed = isReal ? withPositions(read(), spots) : read();
    const counts = await saveBusinesses(draft, placed, onProgress);
    await writeBriefly(db, async (trx) => {
      await draft.publish(trx, { ...base, ...counts, id: draft.id });
      await source.publish(trx);
    });
    return isReal
      ? placementLine(spots.filter(({ listed }) => listed))
      : 'They will place the businesses of the next license import.';
  });
