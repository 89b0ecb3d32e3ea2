import { buildIndex } from '../../directory/search/index/buildIndex.js';
import { pageJson } from '../../directory/search/index/rowJson.js';
import Searcher from '../../directory/search/index/Searcher.js';

function business(details, place) {
  const {
    legacyNumber = null,
    number,
    status = 'active',
    ...rest
  } = typeof details === 'string' ? { tradeName: details } : details;
  return {
    address: '1 Elm Rd',
    city: 'Llano',
    id: `b${String(place).padStart(4, '0')}`,
    lat: null,
    lon: null,
    locationPrecision: 'none',
    ownerName: 'Holder',
    permitHolderId: 'h',
    permits: [
      { legacyNumber, number: number ?? `${500000000 + place}`, status },
    ],
    type: 'bar',
    ...rest,
  };
}

/** Indexes businesses, each given by its name or by the fields that matter. */
export async function indexOf(list) {
  const businesses = list.map(business);
  const searcher = new Searcher(await buildIndex([businesses]));

  function search(filters, window = { count: 10_000 }) {
    const found = searcher.search(filters, window);
    const { items } = JSON.parse(
      pageJson(searcher.index.json, found, { page: 1 }),
    );
    return { ...found, items };
  }
  const names = (q, filters) =>
    search({ q, ...filters }).items.map((item) => item.tradeName);
  return { businesses, names, search };
}
