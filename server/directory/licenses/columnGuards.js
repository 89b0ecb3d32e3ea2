// Refusals of a file in which one column has gone wrong.
import { formatCount } from '../files/RowTally.js';
import { wordsOf } from '../geocoding/capitalWords.js';
import { refusal } from './guards.js';
import { LICENSE_FILE } from './licenseFile.js';

const MAX_SHARE_CHANGED = 1 / 3;
// Fewer than this are not a pattern, however small the file.
const FEWEST_CHANGED = 6;
const MAX_SHARE_OF_BOXES = 0.05;
const PO_BOX = /^(?:p\.? ?o\.? ?|post office )?box\b/i;

const label = (field) => `"${LICENSE_FILE.columns[field][0]}"`;

const isWholesale = (changed, of) =>
  changed >= FEWEST_CHANGED && changed > of * MAX_SHARE_CHANGED;

export function refuseLostColumns(base, fields) {
  const lost = JSON.parse(base.fileColumns).filter(
    (field) => !fields.includes(field),
  );
  if (lost.length === 0) return;
  throw refusal(
    `The file has lost ${lost.length === 1 ? 'a column' : 'columns'} that the last one had: ${lost.map(label).join(', ')}.`,
  );
}

/** `filled` counts each field's cells with a value, and `base` is the last file. */
export function refuseEmptiedColumns(base, filled) {
  const rows = filled.number;
  const required = LICENSE_FILE.required.map((field) => [field, rows]);
  const before =
    JSON.parse(base?.filledColumns ?? null) ?? Object.fromEntries(required);
  for (const [field, count] of Object.entries(before)) {
    const expected = count * Math.min(1, rows / before.number);
    if (!isWholesale(expected - filled[field], expected)) continue;
    throw refusal(
      `The column ${label(field)} is blank in ${formatCount(rows - filled[field])} of the file's ${formatCount(rows)} rows.`,
    );
  }
}

/** A mailing address must not be published as the premises. */
export function refuseSwappedAddresses(licenses) {
  const boxesIn = (key) =>
    licenses.filter((one) => PO_BOX.test(one[key])).length;
  const boxes = boxesIn('address');
  const usual = Math.max(
    1,
    licenses.length * MAX_SHARE_OF_BOXES,
    boxesIn('mailingAddress'),
  );
  if (boxes <= usual) return;
  throw refusal(
    `The column "Address" holds ${formatCount(boxes)} post office boxes, so it seems to be swapped with "Mail Address".`,
  );
}

// field -> its value, given a license or a business, a permit and its mail.
const VALUES = {
  address: (one) => one.address,
  city: (one) => one.city,
  class: (_, permit) => permit.class,
  county: (one) => one.county,
  expiresAt: (_, permit) => permit.expiresAt,
  issuedAt: (_, permit) => permit.issuedAt,
  legacyNumber: (_, permit) => permit.legacyNumber,
  licenseStatus: (_, permit) => permit.status,
  mailAddress: (_, __, mail) => mail,
  ownerName: (one) => one.ownerName,
  state: (one) => one.state,
  tradeName: (one) => one.tradeName,
  zip: (one) => one.zip,
};

const differ = (a, b) =>
  a !== b && wordsOf(a).join('') !== wordsOf(b ?? '').join('');

/** Compares the listed permits with the file's `licenses` (by number). */
export function refuseRewrittenColumns(stored, licenses) {
  const columns = Object.entries(VALUES).map(([field, of]) => ({
    changed: 0,
    field,
    had: 0,
    of,
  }));
  for (const business of stored.filter(({ listed }) => listed)) {
    for (const [at, permit] of business.permits.entries()) {
      const now = licenses.get(permit.number);
      if (!now) continue;
      for (const column of columns) {
        const value = column.of(
          business,
          permit,
          business.mailingAddresses[at],
        );
        if (!value) continue;
        column.had += 1;
        if (differ(value, column.of(now, now.permit, now.mailingAddress)))
          column.changed += 1;
      }
    }
  }
  const rewritten = columns.filter(({ changed, had }) =>
    isWholesale(changed, had),
  );
  if (rewritten.length === 0) return;
  const effects = rewritten.map(
    ({ changed, field, had }) =>
      `${label(field)} for ${formatCount(changed)} of ${formatCount(had)} permits`,
  );
  throw refusal(`The file would rewrite ${effects.join(', and ')}.`);
}
