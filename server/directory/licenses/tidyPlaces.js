import SearchableMap from 'minisearch/SearchableMap';
import {
  countyName,
  likelyArea,
  postalCity,
  zipArea,
} from '../geocoding/centers.js';
import { cityKey, spellCity } from '../geocoding/cityNames.js';
import { remembering } from '../files/cells.js';

const SHORTEST_CORRECTED = 6;

/** With no state given, an address is in Texas if its parts say so together. */
function stateOf({ county, domestic, mayBeAbroad, state, zip }, city) {
  if (!domestic) return state === 'TX' ? '' : state;
  if (state) return /^(?:TX|TEX|TEXAS)\.?$/.test(state) ? 'TX' : state;
  const area = zipArea(zip);
  const agrees = () =>
    area.city === city ||
    !city ||
    countyName(county) ||
    (!mayBeAbroad && likelyArea({ city, zip }) === area);
  const inTexas = zip
    ? area && agrees()
    : postalCity(city) && countyName(county);
  return inTexas ? 'TX' : '';
}

/**
 * A name that the postal table lacks is taken for a misspelling when it is one
 * letter from a postal or a more common name that is used in the same ZIP.
 */
function correction(town, towns) {
  if (postalCity(town.key) || town.key.length < SHORTEST_CORRECTED) return town;
  const [better] = [...towns.fuzzyGet(town.key, 1).values()]
    .map(([other]) => other)
    .filter((other) => postalCity(other.key) || other.rows > town.rows)
    .filter((other) => [...town.zips].some((zip) => other.zips.has(zip)))
    .sort((a, b) => b.rows - a.rows);
  return better ?? town;
}

function texasCityNames(licenses, keyOf) {
  const towns = new Map();
  const mention = (key, name, zip) => {
    if (!towns.has(key)) {
      towns.set(key, { key, names: new Set(), rows: 0, zips: new Set() });
    }
    const town = towns.get(key);
    town.names.add(name);
    town.zips.add(zip);
    return town;
  };
  for (const { city, zip } of licenses) {
    mention(keyOf(city), city, zip).rows += 1;
    if (zipArea(zip)) mention(zipArea(zip).city, city, zip);
  }
  const searchable = SearchableMap.from(towns);
  const nameOf = ({ key, names }) =>
    postalCity(key)?.name ?? [...names].map(spellCity).sort()[0];
  return new Map(
    [...towns].map(([key, town]) => [
      key,
      nameOf(correction(town, searchable)),
    ]),
  );
}

/** Gives each city and county one spelling, and fills in those left blank. */
export function tidyPlaces(licenses) {
  const keyOf = remembering(cityKey);
  const spell = remembering(spellCity);
  const countyOf = remembering((name) => countyName(name) ?? spellCity(name));
  for (const license of licenses) {
    license.state = stateOf(license, keyOf(license.city));
  }
  const inTexas = licenses.filter(({ state }) => state === 'TX');
  const names = texasCityNames(inTexas, keyOf);
  for (const license of licenses) {
    if (license.state !== 'TX') {
      license.city = spell(license.city);
      continue;
    }
    const area = zipArea(license.zip);
    const key = keyOf(license.city) || area?.city;
    license.city = names.get(key) ?? '';
    license.county =
      countyOf(license.county) ||
      (likelyArea({ city: key, zip: license.zip })?.county ?? '');
  }
}
