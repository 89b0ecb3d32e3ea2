import { place } from '../geocoding/place.js';
import { readTable } from '../files/readTable.js';
import { readText } from '../files/readText.js';
import RowTally from '../files/RowTally.js';
import { writeEdition } from '../editions/writeEdition.js';
import { writeBriefly } from '../files/batches.js';
import { businessesByPermit, carryOver, keepExactPins } from './carryOver.js';
import { downloadTables, isUrl } from './download.js';
import { groupLicenses } from './groupLicenses.js';
import {
  countChanges,
  refuseGreatChange,
  refuseLostColumns,
} from './guards.js';
import { LICENSE_FILE, readLicenses } from './licenseFile.js';
import { BUSINESSES, storedBusinesses } from './queries.js';
import { inIdOrder, saveBusinesses } from './saveBusinesses.js';
import { byStatus } from './statuses.js';
import { licenseSummary } from './summary.js';
import { tidyPlaces } from './tidyPlaces.js';

/** Of rows with one license id, keeps the first that has the best status. */
function byNumber(licenses, tally) {
  const kept = new Map();
  for (const license of licenses) {
    const { number } = license.permit;
    const rival = kept.get(number);
    const wins = !rival || byStatus(license.permit, rival.permit) < 0;
    if (wins) kept.set(number, license);
    if (!rival) continue;
    const { row } = wins ? rival : license;
    tally.skip(row, 'Another row has the same license id', number);
  }
  return kept;
}

async function readSource(source, tally, options) {
  const tables = isUrl(source)
    ? downloadTables(source, options)
    : [await readTable(readText(source), LICENSE_FILE)];
  const { fields, licenses } = await readLicenses(tables, tally);
  const kept = byNumber(licenses, tally);
  tally.requireRows();
  tidyPlaces([...kept.values()]);
  return { fields, licenses: kept };
}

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
  const { fields, licenses } = await readSource(source, tally, options);

  const outcome = await writeEdition(db, BUSINESSES, async (draft) => {
    onProgress?.('Grouping permits into businesses');
    const { base } = draft;
    const sampleRetired = base.sample === 1;
    const follows = base.asOf !== null && !sampleRetired;
    const stored = follows ? await readStored(db, base) : [];
    const changes = follows && countChanges(stored, licenses);
    if (follows && !force) {
      refuseLostColumns(base, fields);
      refuseGreatChange(base, changes);
    }
    const byPermit = businessesByPermit(stored);
    const businesses = groupLicenses(
      [...licenses.values()],
      byPermit,
      draft.id,
    );
    await place(db, keepExactPins(businesses, byPermit));
    const asOf = new Date().toISOString();
    const { all, holders } = carryOver(businesses, stored, byPermit, asOf);
    const counts = await saveBusinesses(draft, inIdOrder(all), onProgress);
    const facts = {
      ...counts,
      asOf,
      fileColumns: JSON.stringify(fields),
      sample: 0,
    };
    const effects = await writeBriefly(db, async (trx) => {
      await draft.publish(trx, facts);
      return announce(trx, listeners, { ...holders, sampleRetired });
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
