import { permitClassName } from '../../../rules/permitClasses.js';
import { wordsOf } from '../geocoding/capitalWords.js';
import { readId, readZip, remembering } from '../files/cells.js';
import { readDate } from '../files/dates.js';
import { guessStatus, readStatus } from './statuses.js';

const CERTIFICATE_COLUMNS = { BP: 'brewpub', FB: 'food' };
const UNITED_STATES = /^(?:u\.?s\.?a?\.?|united states(?: of america)?)?$/i;

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** With neither a state nor a country, an address may be a foreign one. */
const mayBeAbroad = (state, country) => state === '' && !country;

/** An American ZIP is read or reported; another country's code stays as it is. */
function postalCode(cell = '', state, country, unreadable) {
  if (!cell || !UNITED_STATES.test(country ?? '')) return cell;
  const zip = readZip(cell);
  if (zip || (mayBeAbroad(state, country) && !/e\+/i.test(cell)))
    return zip ?? cell;
  unreadable(cell);
  return '';
}

function mailingAddress(cells, unreadable) {
  if (!cells.mailAddress) return null;
  const domestic = UNITED_STATES.test(cells.mailCountry ?? '');
  const code = postalCode(
    cells.mailZip,
    cells.mailState,
    cells.mailCountry,
    unreadable,
  );
  const zip = domestic ? code.replace(/^(\d{5})(\d{4})$/, '$1-$2') : code;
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
    const statusWords = cells.primaryStatus || statusText;
    const status = statusOf(statusWords) ?? guessStatus(statusWords);
    if (!statusOf(statusWords)) {
      tally.note(
        row,
        `The status is unknown, and taken as ${status}`,
        statusText,
      );
    }
    const permitClass = classOf(cells.class);
    if (permitClassName(permitClass) === permitClass) {
      tally.note(row, 'The permit class is unknown', cells.class);
    }
    const domestic = UNITED_STATES.test(cells.country ?? '');
    const badZip = (cell) => tally.note(row, 'A ZIP could not be read', cell);
    const zip = postalCode(cells.zip, cells.state, cells.country, badZip);
    return {
      address: joined(', ', cells.address, cells.address2),
      certificates: shared(certificatesOf(cells)),
      city: shared(cells.city),
      county: shared(cells.county ?? ''),
      domestic,
      holderId: readId(cells.holderId ?? '', row),
      mailingAddress: mailingAddress(cells, badZip),
      mayBeAbroad: mayBeAbroad(cells.state, cells.country),
      ownerName: cells.ownerName,
      permit: {
        number,
        legacyNumber:
          cells.legacyNumber?.replace(/\s/g, '').toUpperCase() || null,
        businessId: null,
        class: permitClass,
        status,
        statusText,
        issuedAt: date(cells.issuedAt || cells.renewedAt, row),
        expiresAt: date(cells.expiresAt, row),
      },
      row,
      state: shared(cells.state?.toUpperCase() ?? ''),
      tradeName: cells.tradeName || cells.ownerName,
      zip: domestic ? zip.replace(/^(\d{5})\d{4}$/, '$1') : zip,
    };
  };
}
