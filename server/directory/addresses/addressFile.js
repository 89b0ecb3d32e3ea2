import { CUT_SHORT, peek } from '../files/readText.js';
import { readTable, tidy } from '../files/readTable.js';
import OperatorError from '../../platform/OperatorError.js';

const ADDRESS_FILE = {
  title: 'an address file',
  columns: {
    lon: ['LON', 'Longitude', 'Lng'],
    lat: ['LAT', 'Latitude'],
    number: ['NUMBER'],
    street: ['STREET', 'Address'],
    city: ['CITY'],
    zip: ['POSTCODE', 'Zip'],
  },
  required: ['lon', 'lat', 'street'],
};

const MAX_LINE_LENGTH = 100_000;
const NOT_A_POINT = 'It is not a GeoJSON point';

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function toRow(feature, row) {
  const { geometry, properties } = feature ?? {};
  if (geometry?.type !== 'Point' || !properties) {
    return { problem: NOT_A_POINT, row };
  }
  const text = (name) =>
    tidy(String(properties[name] ?? properties[name.toUpperCase()] ?? ''));
  const values = {
    city: text('city'),
    lat: geometry.coordinates?.[1],
    lon: geometry.coordinates?.[0],
    number: text('number'),
    street: text('street'),
    zip: text('postcode'),
  };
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

/** The rows of OpenAddresses CSV or line-delimited GeoJSON, as readTable's. */
export async function readAddressRows(text) {
  const { chunks, opening } = await peek(text);
  if (/^\s*\{/.test(opening) && opening.includes('"FeatureCollection"')) {
    await text.return();
    throw new OperatorError(
      'The file is one GeoJSON FeatureCollection. It must have one point on each line, as OpenAddresses publishes it.',
    );
  }
  return /^\s*\{/.test(opening) && opening.includes('"Feature"')
    ? geoJsonRows(chunks())
    : (await readTable(chunks(), ADDRESS_FILE)).rows;
}
