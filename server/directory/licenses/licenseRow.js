import { permitClassName } from '../../../rules/permitClasses.js';
import { wordsOf } from '../geocoding/capitalWords.js';
import { readDate, readId, remembering } from '../files/cells.js';
import { readStatus } from './statuses.js';

const CERTIFICATE_COLUMNS = { BP: 'brewpub', FB: 'food' };
const UNITED_STATES = /^(?:u\.?s\.?a?\.?|united states(?: of america)?)?$/i;

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** Five or nine digits, with the leading zeros that a spreadsheet drops. */
function zipDigits(cell) {
  const digits = /^\d{3,5}-?\d{0,4}$/.exec(cell.replace(/\.0+$/, ''))?.[0];
  if (!digits) return cell;
  const bare = digits.replace('-', '');
  return bare.padStart(bare.length > 5 ? 9 : 5, '0');
}

function mailingAddress(cells) {
  if (!cells.mailAddress) return null;
  const domestic = UNITED_STATES.test(cells.mailCountry ?? '');
  const zip = domestic
    ? zipDigits(cells.mailZip ?? '').replace(/^(\d{5})(\d{4})$/, '$1-$2')
    : cells.mailZip;
  return joined(
    '\n',
    cells.mailAddress,
    cells.mailAddress2,
    joined(', ', cells.mailCity, joined(' ', cells.mailState, zip)),
    !domestic && cells.mailCountry,
  );
}

const certificatesOf = (cells) =>
  Object.entries(CERTIFICATE_COLUMNS)
    .filter(
      ([code, column]) =>
        /^(?:[1-9]|y|t|x)/i.test(cells[column] ?? '') ||
        cells.subordinates?.toUpperCase().split(/\W+/).includes(code),
    )
    .map(([code]) => code)
    .join(' ');

/** Returns a function that turns one row's cells into a license, or nothing. */
export function licenseReader(tally) {
  const shared = remembering((text) => text);
  const dateOf = remembering(readDate);
  const classOf = remembering((cell) => wordsOf(cell).join('/'));
  const statusOf = remembering(readStatus);
  const date = (cell, row) => {
    const day = cell ? dateOf(cell, row) : null;
    if (cell && !day) tally.note(row, 'A date could not be read', cell);
    return day;
  };

  return (cells, row) => {
    const number = readId(cells.number, row).toUpperCase();
    if (!/^(?=.*\d)[A-Z\d]{1,20}$/.test(number)) {
      return tally.skip(row, 'It has no usable license id', cells.number);
    }
    if (!cells.tradeName && !cells.ownerName) {
      return tally.skip(row, 'It has neither a trade name nor an owner');
    }
    const statusText = shared(cells.licenseStatus || cells.primaryStatus || '');
    const status = statusOf(cells.primaryStatus || statusText);
    if (!status) {
      tally.note(row, 'The status is unknown, so not active', statusText);
    }
    const permitClass = classOf(cells.class);
    if (permitClassName(permitClass) === permitClass) {
      tally.note(row, 'The permit class is unknown', cells.class);
    }
    const domestic = UNITED_STATES.test(cells.country ?? '');
    const zip = cells.zip ?? '';
    return {
      address: joined(', ', cells.address, cells.address2),
      certificates: shared(certificatesOf(cells)),
      city: shared(cells.city),
      county: shared(cells.county ?? ''),
      domestic,
      holderId: readId(cells.holderId ?? '', row),
      mailingAddress: mailingAddress(cells),
      ownerName: cells.ownerName,
      permit: {
        number,
        legacyNumber:
          cells.legacyNumber?.replace(/\s/g, '').toUpperCase() || null,
        businessId: null,
        class: permitClass,
        status: status ?? 'expired',
        statusText,
        issuedAt: date(cells.issuedAt || cells.renewedAt, row),
        expiresAt: date(cells.expiresAt, row),
      },
      row,
      state: shared(cells.state?.toUpperCase() ?? ''),
      tradeName: cells.tradeName || cells.ownerName,
      zip: domestic ? zipDigits(zip).replace(/^(\d{5})\d{4}$/, '$1') : zip,
    };
  };
}
