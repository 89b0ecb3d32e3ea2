import { BUSINESSES, VIOLATIONS, writeEdition } from '../editions/editions.js';
import { endEditions } from '../editions/queries.js';
import { writeBriefly } from '../files/batches.js';
import RowTally from '../files/RowTally.js';
import { place } from '../geocoding/place.js';
import { businessesByPermit, carryOver, keepExactPins } from './carryOver.js';
import {
  refuseEmptiedColumns,
  refuseLostColumns,
  refuseRewrittenColumns,
  refuseSwappedAddresses,
} from './columnGuards.js';
import { groupLicenses } from './groupLicenses.js';
import { countChanges, refuseGreatChange } from './guards.js';
import { storedBusinesses } from './queries.js';
import { readSource } from './readSource.js';
import { inIdOrder, saveBusinesses } from './saveBusinesses.js';
import { licenseSummary } from './summary.js';

/** `last` is the last real import, `{base, changes, stored}`, if there was one. */
function refuseDoubtful({ fields, filled, licenses }, last) {
  if (last) refuseLostColumns(last.base, fields);
  refuseEmptiedColumns(last?.base, filled);
  refuseSwappedAddresses([...licenses.values()]);
  if (!last) return;
  refuseGreatChange(last.base, last.changes);
  refuseRewrittenColumns(last.stored, licenses);
}

const factsOf = ({ fields, filled, modifiedAt }) => ({
  asOf: new Date(modifiedAt).toISOString(),
  fileColumns: JSON.stringify(fields),
  filledColumns: JSON.stringify(filled),
  sample: 0,
});

async function readStored(db, edition) {
  const stored = [];
  for await (const batch of storedBusinesses(db, edition.id))
    stored.push(...batch);
  return stored;
}

/** Resolves to the listeners' sentences for the summary. */
async function announce(trx, listeners, changes) {
  const said = [];
  for (const listen of listeners) said.push(await listen(trx, changes));
  return said.flat();
}

/**
 * Imports the regulator's license file from a path or a URL, all or nothing.
 * `listeners` hear of its changes inside the transaction that publishes them.
 */
export async function importLicenses(db, source, options = {}) {
  const { force, listeners = [], onProgress } = options;
  const tally = new RowTally({ onProgress });
  const file = await readSource(source, tally, options);
  const { licenses } = file;

  const outcome = await writeEdition(db, BUSINESSES, async (draft) => {
    onProgress?.('Grouping permits into businesses');
    const { base } = draft;
    const sampleRetired = base.sample === 1;
    const follows = base.asOf !== null && !sampleRetired;
    const stored = follows ? await readStored(db, base) : [];
    const changes = follows && countChanges(stored, licenses);
    if (!force)
      refuseDoubtful(file, follows ? { base, changes, stored } : undefined);
    const byPermit = businessesByPermit(stored);
    const businesses = groupLicenses(
      [...licenses.values()],
      byPermit,
      draft.id,
    );
    await place(
      db,
      base.exactPins ? keepExactPins(businesses, byPermit) : businesses,
    );
    const now = new Date().toISOString();
    const { all, holders, mergedIds } = carryOver(
      businesses,
      stored,
      byPermit,
      now,
    );
    const counts = await saveBusinesses(draft, inIdOrder(all), onProgress);
    const effects = await writeBriefly(db, async (trx) => {
      await draft.publish(trx, { ...factsOf(file), ...counts });
      // No invented case may show on a real business.
      if (sampleRetired) await endEditions(trx, VIOLATIONS);
      return announce(trx, listeners, { ...holders, mergedIds, sampleRetired });
    });
    return { businesses, changes, effects, sampleRetired };
  });
  return {
    businesses: outcome.businesses.length,
    permits: tally.used,
    report: licenseSummary({ ...outcome, tally }),
    rows: tally.rows,
    skipped: tally.skipped,
  };
}
