import { remembering } from '../files/cells.js';
import { nameKey } from '../files/findHeader.js';
import { CUT_SHORT, peek, readText } from '../files/readText.js';
import { readTable, tidy } from '../files/readTable.js';
import OperatorError from '../../platform/OperatorError.js';

// OpenAddresses' names come first, and those of the state's StratMap last.
const ADDRESS_FILE = {
  title: 'an address file',
  columns: {
    lon: ['LON', 'Longitude', 'Lng', 'Long', 'X'],
    lat: ['LAT', 'Latitude', 'Y'],
    number: ['NUMBER', 'Add_Number'],
    street: ['STREET', 'Address', 'St_Name'],
    city: ['CITY', 'Post_Comm'],
    zip: ['POSTCODE', 'Zip', 'Post_Code'],
    preModifier: ['St_PreMod'],
    preDirection: ['St_PreDir'],
    preType: ['St_PreTyp'],
    preSeparator: ['St_PreSep'],
    name: ['St_Name'],
    type: ['St_PosTyp'],
    direction: ['St_PosDir'],
    modifier: ['St_PosMod'],
  },
  required: ['lon', 'lat', 'street'],
};

const STREET_PARTS =
  'preModifier preDirection preType preSeparator name type direction modifier'.split(
    ' ',
  );

/** A row's street, which StratMap gives in parts. */
export const streetIn = (cells) =>
  cells.name
    ? STREET_PARTS.map((part) => cells[part])
        .filter(Boolean)
        .join(' ')
    : (cells.street ?? '');

/** The field that a GeoJSON property fills, or null. */
const fieldOf = remembering(
  (property) =>
    Object.entries(ADDRESS_FILE.columns).findLast(([, names]) =>
      names.some((name) => nameKey(name) === nameKey(property)),
    )?.[0] ?? null,
  1000,
);

const MAX_LINE_LENGTH = 100_000;
// RFC 8142 puts one before each feature, and so may ogr2ogr.
const RECORD_SEPARATOR = '\x1e';
const NOT_A_POINT = 'It is not a GeoJSON point';

function parseLine(line) {
  try {
    return JSON.parse(line[0] === RECORD_SEPARATOR ? line.slice(1) : line);
  } catch {
    return undefined;
  }
}

function toRow(feature, row) {
  const { geometry, properties } = feature ?? {};
  if (geometry?.type !== 'Point' || !properties) {
    return { problem: NOT_A_POINT, row };
  }
  const values = {};
  for (const property in properties) {
    const field = fieldOf(property);
    if (field) values[field] ||= tidy(String(properties[property] ?? ''));
  }
  values.lon = geometry.coordinates?.[0];
  values.lat = geometry.coordinates?.[1];
  return { row, values };
}

async function* geoJsonRows(chunks) {
  let rest = '';
  let row = 0;
  for await (const chunk of chunks) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop();
    for (const line of lines) {
      row += 1;
      if (line.trim()) yield toRow(parseLine(line), row);
    }
    if (rest.length > MAX_LINE_LENGTH) {
      throw new OperatorError(
        `Row ${row + 1} is over ${MAX_LINE_LENGTH / 1000} KB. The file must have one GeoJSON point on each line.`,
      );
    }
  }
  if (!rest.trim()) return;
  const last = parseLine(rest);
  if (!last) {
    throw new OperatorError(
      `${CUT_SHORT}: it ends partway through row ${row + 1}.`,
    );
  }
  yield toRow(last, row + 1);
}

/** The rows of CSV or line-delimited GeoJSON, as readTable's. */
export async function readAddressRows(file) {
  const text = readText(file, ADDRESS_FILE);
  const { chunks, opening } = await peek(text);
  const isJson = /^\s*\{/.test(opening.replace(RECORD_SEPARATOR, ''));
  if (isJson && opening.includes('"FeatureCollection"')) {
    await text.return();
    throw new OperatorError(
      'The file is one GeoJSON FeatureCollection. It must have one point on each line, as "ogr2ogr -f GeoJSONSeq" writes it.',
    );
  }
  return isJson && opening.includes('"Feature"')
    ? geoJsonRows(chunks())
    : (await readTable(chunks(), ADDRESS_FILE)).rows;
}
