import { formatCount } from '../files/RowTally.js';
import OperatorError from '../../platform/OperatorError.js';
import { licenseReader } from './licenseRow.js';

const MAX_ROWS = 1_500_000;

// The portal's labels. The API's names differ only in case and spacing.
export const LICENSE_FILE = {
  title: 'a license file',
  columns: {
    number: ['License ID'],
    class: ['License Type'],
    licenseStatus: ['License Status', 'Primary Status'],
    primaryStatus: ['Primary Status'],
    holderId: ['Master File ID'],
    legacyNumber: ['Legacy CLP'],
    tradeName: ['Trade Name'],
    ownerName: ['Owner'],
    issuedAt: ['Original Issue Date'],
    renewedAt: ['Current Issued Date'],
    expiresAt: ['Expiration Date'],
    subordinates: ['Subordinates'],
    brewpub: ['BP'],
    food: ['FB'],
    address: ['Address'],
    address2: ['Address 2'],
    city: ['City'],
    state: ['State'],
    zip: ['Zip'],
    county: ['County'],
    country: ['Country'],
    mailAddress: ['Mail Address'],
    mailAddress2: ['Mail Address 2'],
    mailCity: ['Mail City'],
    mailState: ['Mail State'],
    mailZip: ['Mail Zip'],
    mailCountry: ['Mail Country'],
  },
  required: [
    'number',
    'class',
    'licenseStatus',
    'tradeName',
    'ownerName',
    'address',
    'city',
  ],
};

export function refuseTooManyRows(rows) {
  if (rows <= MAX_ROWS) return;
  throw new OperatorError(
    `The file has over ${formatCount(MAX_ROWS)} rows, which is the limit.`,
  );
}

/**
 * Reads the file's tables (one, or its pages) into `licenses`, with its `fields`,
 * how many cells of each are `filled`, and when it was `modifiedAt`.
 */
export async function readLicenses(tables, tally) {
  const toLicense = licenseReader(tally);
  const licenses = [];
  const filled = Object.fromEntries(
    Object.keys(LICENSE_FILE.columns).map((field) => [field, 0]),
  );
  let fields;
  let modifiedAt = Date.now();
  for await (const table of tables) {
    fields = table.fields.filter((field) => fields?.includes(field) ?? true);
    if (table.modifiedAt < modifiedAt) ({ modifiedAt } = table);
    for await (const { problem, row, values } of table.rows) {
      tally.count();
      refuseTooManyRows(tally.rows);
      const license = problem
        ? tally.skip(row, problem)
        : toLicense(values, row);
      if (!license) continue;
      licenses.push(license);
      for (const field of fields) if (values[field]) filled[field] += 1;
    }
  }
  return { fields, filled, licenses, modifiedAt };
}
