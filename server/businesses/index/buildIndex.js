import { BUSINESS_TYPES } from '../../../rules/businesses.js';
import { cityKey } from '../text/cityKey.js';
import { plainText } from '../text/words.js';
import { buildCells } from './cells.js';
import Column from './Column.js';
import { groupRows } from './groups.js';
import PhraseList from './PhraseList.js';
import { JsonWriter, withStatus } from './rowJson.js';
import { pointAt } from './sphere.js';

export const TYPES = Object.keys(BUSINESS_TYPES);

/** The key in `listings` of a city and a type, either of which may be undefined. */
export const listingKey = (city = -1, type = -1) =>
  (city + 1) * (TYPES.length + 1) + type + 1;

/** Which of the four `listings` has that key. */
export const listingOf = (city, type) =>
  (city === undefined ? 0 : 2) + (type === undefined ? 0 : 1);

/** Rows are numbered in this order, which settles every tie in a search. */
const sortKey = ({ id, status, tradeName }) =>
  [status === 'active' ? 0 : 1, plainText(tradeName), '', id].join(' ');

/** Numbers the cities as they come. Its `cities` maps a key to `{ name, number }`. */
function cityNumberer() {
  const cities = new Map();
  const numberByName = new Map();
  function numberOf(name) {
    if (!numberByName.has(name)) {
      const key = cityKey(name);
      if (!cities.has(key)) cities.set(key, { name, number: cities.size });
      numberByName.set(name, cities.get(key).number);
    }
    return numberByName.get(name);
  }
  return { cities, numberOf };
}

function buildListings(cityOf, cityCount, types) {
  const listing = (keyOf) =>
    groupRows(cityOf.map(keyOf), listingKey(cityCount));
  return [
    listing(() => listingKey()),
    listing((city, row) => listingKey(undefined, types[row])),
    listing((city) => listingKey(city)),
    listing((city, row) => listingKey(city, types[row])),
  ];
}

/**
 * Indexes batches of businesses. But for a map of cities, the result is made of
 * typed arrays. `expectedRows` only saves memory and time.
 */
export async function buildIndex(batches, expectedRows = 0) {
  const phrases = new PhraseList(expectedRows);
  const json = new JsonWriter(expectedRows);
  const { cities, numberOf } = cityNumberer();
  const columns = [Uint32Array, Uint8Array, Float64Array, Float64Array].map(
    (Type) => new Column(Type, expectedRows),
  );
  const sortKeys = [];

  for await (const batch of batches) {
    for (const business of batch.map(withStatus)) {
      phrases.add(business);
      json.add(business);
      sortKeys.push(sortKey(business));
      columns[0].push(numberOf(business.city));
      columns[1].push(TYPES.indexOf(business.type));
      columns[2].push(business.lat ?? NaN);
      columns[3].push(business.lon ?? NaN);
    }
  }

  const order = Array.from(sortKeys.keys()).sort((a, b) =>
    sortKeys[a] < sortKeys[b] ? -1 : 1,
  );
  const rowOf = new Uint32Array(order.length);
  order.forEach((added, row) => (rowOf[added] = row));
  const [cityOf, types, lats, lons] = columns.map((column) =>
    column.toArray().map((_, row) => column.values[order[row]]),
  );
  const points = new Float64Array(3 * order.length);
  lats.forEach((lat, row) => points.set(pointAt(lat, lons[row]), 3 * row));
  const listings = buildListings(cityOf, cities.size, types);
  cities.delete('');

  return {
    cells: buildCells({ lats, lons, points, typeCount: TYPES.length, types }),
    cities,
    cityOf,
    json: json.finish(order),
    listings,
    points,
    trie: phrases.toTrie(rowOf),
    types,
  };
}
