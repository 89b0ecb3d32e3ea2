import { zipArea } from '../directory/geocoding/centers.js';
import { FEATURED, FEATURED_CASES } from './featured.js';
import {
  ADJECTIVES,
  CASES,
  CHAIN,
  CITIES,
  INACTIVE_STATUSES,
  KINDS,
  NOUNS,
  STREETS,
} from './vocabulary.js';

const SEED = 1935;
const FIRST_PERMIT = 5552001;
const FIRST_HOLDER = 5550101;
const CHAIN_STORE_EVERY = 29;
const SCATTER_DEGREES = 0.016;

/** The Park-Miller generator: the same sample on every machine. */
function seeded(seed) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (limit) => Math.floor(random() * limit);
  const twoDigits = (limit) => String(1 + below(limit)).padStart(2, '0');
  return {
    below,
    dayIn: (year) => `${year}-${twoDigits(12)}-${twoDigits(28)}`,
    pick: (items) => items[below(items.length)],
    random,
  };
}

function inventBusinesses({ below, pick, random }) {
  const names = ADJECTIVES.flatMap((first) =>
    NOUNS.map((noun) => `${first} ${noun}`),
  );
  const scatter = (degrees) =>
    Number((degrees + (random() - 0.5) * SCATTER_DEGREES).toFixed(5));
  return Object.entries(CITIES)
    .flatMap(([city, [count, zips]]) =>
      Array.from({ length: count }, () => ({
        city,
        zip: pick(zips.split(' ')),
      })),
    )
    .map((place, at) => {
      const [permitClass, endings] = KINDS[at % KINDS.length];
      const [name] = names.splice(below(names.length), 1);
      const { lat, lon } = zipArea(place.zip);
      return {
        ...place,
        address: `${100 + below(4900)} ${pick(STREETS)}`,
        class: permitClass,
        ownerName: `${name} ${pick(['LLC', 'Holdings LLC', 'Partners LP', 'Inc.'])}`,
        tradeName: `${name} ${pick(endings)}`,
        ...(random() < 0.85 && { lat: scatter(lat), lon: scatter(lon) }),
        ...(random() < 0.14 && { licenseStatus: pick(INACTIVE_STATUSES) }),
        ...(at % CHAIN_STORE_EVERY === 4 && CHAIN),
      };
    });
}

/**
 * `rows` are cells as the license file has them, with `lat` and `lon` where the
 * pin is exact. `cases` are public violations.
 */
export function sampleRows(thisYear) {
  const dice = seeded(SEED);
  const holders = new Map();
  const rows = [...FEATURED, ...inventBusinesses(dice)].map((row, at) => {
    if (!holders.has(row.ownerName))
      holders.set(row.ownerName, FIRST_HOLDER + at);
    const lapsed = /^(?:Expired|Surrendered|Cancelled)/.test(row.licenseStatus);
    const state = row.state ?? 'TX';
    return {
      expiresAt: dice.dayIn(thisYear + (lapsed ? -1 : 1)),
      holderId: String(holders.get(row.ownerName)),
      issuedAt: dice.dayIn(2008 + dice.below(15)),
      licenseStatus: 'Active',
      mailAddress: row.address,
      mailCity: row.city,
      mailState: state,
      mailZip: row.zip,
      number: String(FIRST_PERMIT + at),
      state,
      ...row,
    };
  });
  const invented = rows
    .slice(FEATURED.length)
    .filter((row) => /^(?:MB|BG|BQ|P)$/.test(row.class) && dice.random() < 0.25)
    .map((row) => [
      row.number,
      dice.dayIn(2023 + dice.below(3)),
      ...dice.pick(CASES),
    ]);
  const cases = [...FEATURED_CASES, ...invented].map(
    ([permitNumber, date, category, outcome]) => ({
      category,
      date,
      outcome,
      permitNumber,
    }),
  );
  return { cases, rows };
}
