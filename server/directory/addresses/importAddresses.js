import { readZip, remembering } from '../files/cells.js';
import RowTally, { counted, formatCount } from '../files/RowTally.js';
import { ADDRESSES, writeEdition } from '../editions/editions.js';
import { cityKey } from '../geocoding/cityNames.js';
import {
  normalizeAddress,
  normalizeStreet,
} from '../geocoding/normalizeAddress.js';
import { dropRepeatedPoints } from '../geocoding/queries.js';
import { isRough } from '../geocoding/addressPoints.js';
import { readAddressRows, streetIn } from './addressFile.js';
import { placeAgain } from './placeAgain.js';
import PointPacker from './PointPacker.js';

const ROWS_LISTED = 10;
const STREETS_REMEMBERED = 20_000;

const degrees = (cell) =>
  typeof cell === 'string'
    ? Number(cell.replace(',', '.').replace('−', '-'))
    : cell;

const isPosition = (lat, lon) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && lat && lon;

/** Returns a function from a row's cells to a point, or to why it is none. */
function pointReader(tally) {
  const streetOf = remembering(normalizeStreet, STREETS_REMEMBERED);
  const keyOf = remembering(cityKey);
  const zipOf = remembering((cell) => readZip(cell)?.slice(0, 5) ?? '');
  // A spreadsheet may write 2000 as "2,000".
  const numberOf = (cell) =>
    /^\d{1,6}$/.test(cell)
      ? Number(cell)
      : normalizeAddress(cell.replace(/^(\d\d?)[,. ](?=\d{3}$)/, '$1')).number;
  return (cells, row) => {
    const [lat, lon] = [degrees(cells.lat), degrees(cells.lon)];
    if (!isPosition(lat, lon)) return 'It has no usable position';
    if (isRough({ lat, lon }))
      return 'Its position has too few decimals to mark a door';
    const street = cells.number
      ? streetOf(streetIn(cells))
      : normalizeAddress(streetIn(cells));
    const number = cells.number ? numberOf(cells.number) : street.number;
    if (!number) return 'It has no house number';
    if (!street.name) return 'It has no street';
    const zip = cells.zip ? zipOf(cells.zip) : '';
    if (cells.zip && !zip)
      tally.note(row, 'A ZIP could not be read', cells.zip);
    return { city: keyOf(cells.city ?? ''), lat, lon, number, street, zip };
  };
}

async function storePoints(file, draft, tally) {
  const toPoint = pointReader(tally);
  const packer = new PointPacker();
  for await (const { problem, row, values } of await readAddressRows(file)) {
    tally.count();
    const point = problem ?? toPoint(values, row);
    if (typeof point === 'string') tally.skip(row, point);
    else packer.add(point);
    if (packer.isFull) await draft.add('addressPoints', packer.drain());
  }
  tally.requireRows();
  await draft.add('addressPoints', packer.drain());
}

/** Adds address points, and places the businesses again: all or nothing. */
export function importAddresses(db, file, { onProgress } = {}) {
  return writeEdition(db, ADDRESSES, async (draft) => {
    const tally = new RowTally({ listed: ROWS_LISTED, onProgress });
    await storePoints(file, draft, tally);
    const placement = await placeAgain(db, draft, onProgress);
    await dropRepeatedPoints(db, draft);
    return {
      points: tally.used,
      report: [
        `Read ${counted(tally.rows, 'row')}: imported ${counted(tally.used, 'address point')}, and left out ${formatCount(tally.skipped)}.`,
        ...tally.lines(),
        placement,
      ].join('\n'),
      rows: tally.rows,
      skipped: tally.skipped,
    };
  });
}
