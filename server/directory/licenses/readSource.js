import { stat } from 'node:fs/promises';
import { openTable } from '../files/readTable.js';
import { downloadTables, isUrl } from './download.js';
import { LICENSE_FILE, readLicenses } from './licenseFile.js';
import { byStatus } from './statuses.js';
import { tidyPlaces } from './tidyPlaces.js';

async function* fileTables(file) {
  const table = await openTable(file, LICENSE_FILE);
  yield { ...table, modifiedAt: (await stat(file)).mtime.getTime() };
}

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

/** What `readLicenses` gives for a path or a URL, with `licenses` by number. */
export async function readSource(source, tally, options) {
  const tables = isUrl(source)
    ? downloadTables(source, options)
    : fileTables(source);
  const file = await readLicenses(tables, tally);
  const licenses = byNumber(file.licenses, tally);
  tally.requireRows();
  tidyPlaces([...licenses.values()]);
  return { ...file, licenses };
}
