import { withoutCountry } from '../../../rules/typedText.js';
import { countyName, likelyArea, NOWHERE, postalCity } from './centers.js';
import { cityKey } from './cityNames.js';
import { place } from './place.js';
import { DIRECTIONS, SUFFIXES, UNIT_WORDS } from './streetWords.js';
import { wordsOf } from './capitalWords.js';

const ZIP = /(?<!\b(?:ste|suite|unit|box|#))(?:^|[, ]+)(\d{5})(?:-?\d{4})?$/i;
const TEXAS_ZIP = /^(?:7[5-9]|733|885)/;
const TEXAS = /[, ]+(?:tx|tex|te[xj]as)\.?$/i;
// Two letters after a city, or a state that borders Texas.
const ANOTHER_STATE =
  /,[^,]+, ?(?!tx)[a-z]{2}$|[, ](?:ok|la|ar|nm|oklahoma|louisiana|arkansas|new mexico)$/i;
const COUNTY = /, ?(?:([^,\d]+) county|condado de ([^,\d]+))(?=,|$)/i;
// What follows one of these is a street, though a town has its name too.
const BEFORE_A_STREET =
  /(?:[&/@+]|\b(?:and|at|between|off|on|(?:block|corner) of|y|con|entre|calle|avenida))[ .]*(?:\b(?:[nsew]|north|south|east|west|old)\b[ .]*)*$/i;
const LONGEST_CITY_WORDS = 4;

/** Splits "12 Elm St Fort Worth", which has no comma, before a known city. */
function splitAtCity(text) {
  const words = text.split(' ');
  const starts = [...words.keys()].slice(-LONGEST_CITY_WORDS);
  const at = starts.find((start) => {
    const city = words.slice(start).join(' ');
    // "100 Houston" and "100 Main St West" name no city.
    const isStreet =
      /^\W/.test(city) ||
      BEFORE_A_STREET.test(words.slice(0, start).join(' ')) ||
      (start === 1 && /^\d/.test(text)) ||
      (start === 2 &&
        /^\d/.test(text) &&
        DIRECTIONS.has(words[1].toUpperCase())) ||
      DIRECTIONS.has(city.toUpperCase()) ||
      SUFFIXES.has(words[start].toUpperCase()) ||
      city.toUpperCase() === 'CENTER';
    return !isStreet && postalCity(cityKey(city));
  });
  return [words.slice(0, at), words.slice(at ?? words.length)].map((part) =>
    part.join(' '),
  );
}

function readTypedAddress(typed) {
  const whole = withoutCountry(
    typed.replace(/\s*[\r\n]+\s*/g, ', ').replace(/\s+/g, ' '),
  ).replace(/^[, ]+|[,. ]+$/g, '');
  const zip = ZIP.exec(whole)?.[1] ?? '';
  const beforeZip = whole.replace(ZIP, '');
  const elsewhere = zip
    ? !TEXAS_ZIP.test(zip) && !TEXAS.test(beforeZip)
    : ANOTHER_STATE.test(beforeZip);
  if (elsewhere) return undefined;
  const local = beforeZip.replace(TEXAS, '');
  const county = countyName(COUNTY.exec(local)?.slice(1).join('') ?? '');
  const parts = (county ? local.replace(COUNTY, '') : local).split(/ ?, ?/);
  const last = parts.pop();
  const isCity =
    parts.length > 0 && !/\d/.test(last) && !UNIT_WORDS.has(wordsOf(last)[0]);
  const [before, city] = isCity ? ['', last] : splitAtCity(last);
  // A place's name may come first: "The Owl, 12 Elm St, Austin".
  const address = [...parts, before].find((part) => /^\d/.test(part)) ?? '';
  return { address, city, county, state: 'TX', zip };
}

/** Where an address is, as a person typed it on one line. */
export async function locatePlace(db, typedAddress) {
  const spot = readTypedAddress(typedAddress);
  if (!spot) return { ...NOWHERE, county: null };
  await place(db, [spot]);
  const { lat, lon, locationPrecision } = spot;
  const area = likelyArea({ ...spot, city: cityKey(spot.city) });
  return {
    county: spot.county ?? area?.county ?? null,
    lat,
    lon,
    locationPrecision,
  };
}
