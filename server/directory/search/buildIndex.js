import { isRoughlyPlaced } from '../../../rules/businesses.js';
import { cityKey } from '../geocoding/cityNames.js';
import { buildCells } from './index/cells.js';
import GrowableArray from './index/GrowableArray.js';
import HolderNames from './index/HolderNames.js';
import { buildListings, TYPES } from './index/rowLists.js';
import { allocate } from './index/memory.js';
import PhraseList from './index/PhraseList.js';
import { JsonWriter } from './index/rowJson.js';
import { pointAt } from './index/sphere.js';
import { commonPages } from './matching/commonPages.js';
import { publicBusiness } from './publicBusiness.js';
import { plainText } from './text/plainText.js';

/** Rows are numbered in this order, which settles every tie in a search. */
const sortKey = ({ id, status }, name) =>
  [status === 'active' ? 0 : 1, name, '', id].join(' ');

/** Numbers the cities as they come. `cities` has `{ key, name, number, state }`. */
function cityNumberer() {
  const byKey = new Map();
  const bySpelling = new Map();
  function numberOf({ city: name, state }) {
    const spelling = `${name},${state}`;
    if (!bySpelling.has(spelling)) {
      const city = { key: cityKey(name), name, number: byKey.size, state };
      const key = `${city.key},${state}`;
      if (!byKey.has(key)) byKey.set(key, city);
      bySpelling.set(spelling, byKey.get(key).number);
    }
    return bySpelling.get(spelling);
  }
  return { cities: () => [...byKey.values()], numberOf };
}

/**
 * Indexes batches of businesses, each with its `aliases`. But for the ids, the
 * cities, the holders' words and the common pages, the result is made of typed
 * arrays. `expectedRows` only saves memory and time.
 */
export async function buildIndex(batches, expectedRows = 0) {
  const phrases = new PhraseList(expectedRows);
  const json = new JsonWriter(expectedRows);
  const holders = new HolderNames();
  const { cities, numberOf } = cityNumberer();
  const added = {
    cityOf: new GrowableArray(Uint32Array, expectedRows),
    isRough: new GrowableArray(Uint8Array, expectedRows),
    lats: new GrowableArray(Float64Array, expectedRows),
    lons: new GrowableArray(Float64Array, expectedRows),
    types: new GrowableArray(Uint8Array, expectedRows),
    zips: new GrowableArray(Uint32Array, expectedRows),
  };
  const ids = [];
  const sortKeys = [];
  let activeCount = 0;

  for await (const batch of batches) {
    for (const record of batch) {
      const business = publicBusiness(record);
      const name = plainText(business.tradeName);
      phrases.add(ids.length, record);
      holders.add(ids.length, business, name);
      json.add(business);
      ids.push(business.id);
      sortKeys.push(sortKey(business, name));
      added.cityOf.push(numberOf(business));
      added.isRough.push(Number(isRoughlyPlaced(business)));
      activeCount += Number(business.status === 'active');
      added.lats.push(business.lat ?? NaN);
      added.lons.push(business.lon ?? NaN);
      added.types.push(TYPES.indexOf(business.type));
      added.zips.push(Number(business.zip));
    }
  }
  for (const [place, sign] of holders.borrowedSigns()) {
    phrases.addHolderSign(place, sign);
  }

  const order = Array.from(sortKeys.keys()).sort((a, b) =>
    sortKeys[a] < sortKeys[b] ? -1 : 1,
  );
  const rowOf = new Uint32Array(order.length);
  order.forEach((place, row) => (rowOf[place] = row));
  const [cityOf, isRough, lats, lons, types, zips] = Object.values(added).map(
    (column) => column.toArray().map((_, row) => column.values[order[row]]),
  );
  const points = allocate(Float64Array, 3 * order.length);
  lats.forEach((lat, row) => points.set(pointAt(lat, lons[row]), 3 * row));

  const trie = phrases.toTrie(rowOf);

  return {
    activeCount,
    cells: buildCells({ lats, lons, points, typeCount: TYPES.length, types }),
    cities: cities(),
    cityOf,
    commonPages: commonPages({ trie, types }),
    holders: holders.wordCounts(),
    ids: order.map((place) => ids[place]),
    isRough,
    json: json.finish(order),
    lats,
    listings: buildListings(cityOf, cities().length, types),
    lons,
    points,
    trie,
    types,
    zips,
  };
}
