import { place } from '../geocoding/place.js';
import { readTable } from '../files/readTable.js';
import { readText } from '../files/readText.js';
import RowTally from '../files/RowTally.js';
import { discardUploads, sweepUploads } from '../files/Upload.js';
import { applyLicenseChanges } from '../../people/permit-links/licenseChanges.js';
import { businessesByPermit, carryOver, keepExactPins } from './carryOver.js';
import { downloadTables, isUrl } from './download.js';
import { inIdOrder, publishEdition } from './editions.js';
import { groupLicenses } from './groupLicenses.js';
import {
  countChanges,
  refuseGreatChange,
  refuseLostColumns,
} from './guards.js';
import { LICENSE_FILE, readLicenses } from './licenseFile.js';
import { storedBusinesses } from './editionQueries.js';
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

/** Imports the regulator's license file from a path or a URL, all or nothing. */
export async function importLicenses(db, source, options = {}) {
  const { force, onProgress } = options;
  const tally = new RowTally({ onProgress });
  const { fields, licenses } = await readSource(source, tally, options);

  async function draft(base) {
    onProgress?.('Grouping permits into businesses');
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
      (number) => byPermit.get(number)?.permitHolderId,
    );
    await place(db, keepExactPins(businesses, byPermit));
    const asOf = new Date().toISOString();
    return {
      batches: inIdOrder(carryOver(businesses, stored, byPermit, asOf)),
      facts: { asOf, fileColumns: JSON.stringify(fields), sample: 0 },
      async onSwitch(trx) {
        if (sampleRetired) {
          await discardUploads(trx).where('kind', '=', 'violations').execute();
        }
        const links = await applyLicenseChanges(trx, { sampleRetired });
        return { ...links, businesses, changes, sampleRetired };
      },
    };
  }

  const outcome = await publishEdition(db, draft, onProgress);
  await sweepUploads(db);
  return {
    businesses: outcome.businesses.length,
    permits: tally.used,
    report: licenseSummary({ ...outcome, tally }),
    rows: tally.rows,
    skipped: tally.skipped,
  };
}
