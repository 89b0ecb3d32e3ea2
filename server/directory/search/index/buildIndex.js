import { cityKey } from '../text/cityKey.js';
import { plainText } from '../text/words.js';
import { allocate } from './allocate.js';
import { buildCells } from './cells.js';
import Column from './Column.js';
import { buildListings, TYPES } from './listings.js';
import PhraseList from './PhraseList.js';
import { JsonWriter, withStatus } from './rowJson.js';
import { pointAt } from './sphere.js';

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

/**
 * Indexes batches of businesses. But for a map of cities, the result is made of
 * typed arrays. `expectedRows` only saves memory and time.
 */
export async function buildIndex(batches, expectedRows = 0) {
  const phrases = new PhraseList(expectedRows);
  const json = new JsonWriter(expectedRows);
  const { cities, numberOf } = cityNumberer();
  const added = {
    cities: new Column(Uint32Array, expectedRows),
    lats: new Column(Float64Array, expectedRows),
    lons: new Column(Float64Array, expectedRows),
    types: new Column(Uint8Array, expectedRows),
  };
  const sortKeys = [];

  for await (const batch of batches) {
    for (const business of batch.map(withStatus)) {
      phrases.add(business);
      json.add(business);
      sortKeys.push(sortKey(business));
      added.cities.push(numberOf(business.city));
      added.types.push(TYPES.indexOf(business.type));
      added.lats.push(business.lat ?? NaN);
      added.lons.push(business.lon ?? NaN);
    }
  }

  const order = Array.from(sortKeys.keys()).sort((a, b) =>
    sortKeys[a] < sortKeys[b] ? -1 : 1,
  );
  const rowOf = new Uint32Array(order.length);
  order.forEach((place, row) => (rowOf[place] = row));
  const [cityOf, types, lats, lons] = [
    added.cities,
    added.types,
    added.lats,
    added.lons,
  ].map((column) =>
    column.toArray().map((_, row) => column.values[order[row]]),
  );
  const points = allocate(Float64Array, 3 * order.length);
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
