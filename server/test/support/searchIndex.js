import { buildIndex } from '../../directory/search/buildIndex.js';
import Searcher from '../../directory/search/Searcher.js';

function business(details, place) {
  const {
    legacyNumber = null,
    number,
    status = 'active',
    ...rest
  } = typeof details === 'string' ? { tradeName: details } : details;
  return {
    address: '1 Elm Rd',
    aliases: [],
    city: 'Llano',
    id: `b${String(place).padStart(4, '0')}`,
    lat: null,
    lon: null,
    locationPrecision: 'none',
    ownerName: 'Holder',
    permitHolderId: `h${place}`,
    permits: [
      { legacyNumber, number: number ?? `${500000000 + place}`, status },
    ],
    state: 'TX',
    type: 'other',
    zip: '78643',
    ...rest,
  };
}

/**
 * Indexes businesses, each given by its name or by the fields that matter.
 * `names` gives a search's full matches, and `closeNames` its close ones.
 */
export async function indexOf(list) {
  const businesses = list.map(business);
  const searcher = new Searcher(await buildIndex([businesses]));

  const search = (filters, count = 10_000) =>
    JSON.parse(searcher.page(filters, count));
  const namesOf = (isClose) => (q, filters) =>
    search({ q, ...filters })
      .items.filter(({ closeMatch = false }) => closeMatch === isClose)
      .map((item) => item.tradeName);
  return {
    businesses,
    closeNames: namesOf(true),
    names: namesOf(false),
    pins: (filters) => JSON.parse(searcher.pins(filters)),
    search,
    searcher,
  };
}
