// Small invented files for the importers' tests.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { listedBusinesses } from '../../directory/licenses/queries.js';

const folder = makeTempFolder();
process.on('exit', () => removeFolder(folder));
let written = 0;

export function fileOf(content, extension = 'csv') {
  written += 1;
  const file = path.join(folder, `${written}.${extension}`);
  writeFileSync(file, content);
  return file;
}

export function csvOf(rows, { columns, delimiter = ',' } = {}) {
  const names = columns ?? [...new Set(rows.flatMap(Object.keys))];
  const quote = (cell = '') => cell && `"${cell.replaceAll('"', '""')}"`;
  return [names, ...rows.map((row) => names.map((name) => row[name]))]
    .map((cells) => `${cells.map((cell) => quote(cell)).join(delimiter)}\n`)
    .join('');
}

/** Row `n` of a license file in the API's layout: a bar with its own holder. */
export const license = (n, changes) => ({
  master_file_id: `${7000 + n}.0`,
  license_type: 'MB',
  license_id: `${100_000 + n}.0`,
  license_status: 'Active',
  original_issue_date: '2015-03-09T00:00:00.000',
  expiration_date: '2029-03-08T00:00:00.000',
  trade_name: `TAVERN ${n}`,
  owner: `OWNER ${n} LLC`,
  subordinates: '',
  address: `${100 * n} ELM ST`,
  address_2: '',
  city: 'Austin',
  state: 'TX',
  zip: '787012412',
  county: 'Travis',
  country: 'United States',
  mail_address: `PO BOX ${n}`,
  mail_city: 'Austin',
  mail_state: 'TX',
  mail_zip: '787680001',
  legacy_clp: `MB${500 + n}`,
  ...changes,
});

export const licenses = (count, changesOf) =>
  Array.from({ length: count }, (_, at) =>
    license(at + 1, changesOf?.(at + 1)),
  );

export const licenseFile = (rows) => fileOf(csvOf(rows));

export async function allBusinesses(db) {
  const businesses = [];
  for await (const batch of listedBusinesses(db)) businesses.push(...batch);
  return businesses.sort((a, b) => (a.id < b.id ? -1 : 1));
}
