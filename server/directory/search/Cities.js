import SearchableMap from 'minisearch/SearchableMap';
import { cityCenter, postalCity, zipArea } from '../geocoding/centers.js';
import { cityKey } from '../geocoding/cityNames.js';
import { listedRows } from './index/rowLists.js';
import { plainText } from './text/plainText.js';
import { endingState, TEXAS } from './text/states.js';

const MOST_SUGGESTIONS = 8;
const ZIP = /(?:^|[\s,])(\d{5})(?:-\d{4})?$/;

const typosIn = ({ length }) => (length < 4 ? 0 : length < 8 ? 1 : 2);

const sortedLetters = (key) => [...key].sort().join('');

/** How a city is written back, in a way that is read as the same city. */
export const cityLabel = ({ name, state }) =>
  state === TEXAS || !state ? name : `${name}, ${state}`;

/** The `lat` and `lon` of a city or a ZIP, which are known only in Texas. */
export function centerOf({ city, zip }) {
  const area = zip
    ? zipArea(zip)
    : city?.state === TEXAS && cityCenter(city.name);
  return area ? { lat: area.lat, lon: area.lon } : null;
}

const suggestion = ({ city, zip = null }) => ({
  value: zip ?? cityLabel(city),
  name: city.name,
  state: city.state,
  zip,
  ...(centerOf({ city, zip }) ?? { lat: null, lon: null }),
});

/** The cities and ZIPs that have businesses. */
export default class Cities {
  #byKey = new Map();
  #searchable = new SearchableMap();
  #zips;

  /** As plain text. */
  names = new Set();

  constructor({ cities, listings, zips }) {
    for (const city of cities.filter(({ key }) => key !== '')) {
      city.size = listedRows(listings, { city: city.number }).length;
      const namesakes = [...(this.#byKey.get(city.key) ?? []), city];
      this.names.add(plainText(city.name));
      this.#byKey.set(city.key, namesakes);
      this.#searchable.set(city.key, namesakes);
    }
    this.#zips = [...new Set(zips)]
      .map((zip) => zipArea(String(zip)))
      .filter(Boolean)
      .map((area) => ({
        city: { name: postalCity(area.city).name, state: TEXAS },
        zip: area.zip,
      }))
      .sort((a, b) => a.zip - b.zip);
  }

  /** A city is a Texas city unless another state is given. */
  named(name, state = TEXAS) {
    return this.#byKey.get(cityKey(name))?.find((city) => city.state === state);
  }

  /** What was typed as a city: `{ zip }`, or `{ city }` with perhaps a typo. */
  read(text) {
    const zip = ZIP.exec(text)?.[1];
    if (zip) return { zip };
    const { key, state = TEXAS } = this.#parse(text);
    // A dry town is not a typo for another.
    const typos = state === TEXAS && postalCity(key) ? 0 : typosIn(key);
    const likely = this.#like(key, typos);
    return { city: likely.find((city) => city.state === state) };
  }

  /** For a name or a ZIP that is still being typed, best first. */
  suggest(text) {
    const digits = /^\d+/.exec(text)?.[0].slice(0, 5);
    const places = digits
      ? this.#zips.filter(({ zip }) => zip.startsWith(digits))
      : this.#citiesFor(text).map((city) => ({ city }));
    return places.slice(0, MOST_SUGGESTIONS).map(suggestion);
  }

  #parse(text) {
    const { before, state } = endingState(plainText(text).split(' ')) ?? {};
    const isWholeName = this.#byKey.has(cityKey(text)) && state !== TEXAS;
    return !state || isWholeName
      ? { key: cityKey(text) }
      : { key: cityKey(before.join(' ')), state };
  }

  /** The fewest typos first, and then the largest. */
  #like(key, typos) {
    // The library counts two swapped letters as two typos.
    const typosTo = (city, edits) =>
      sortedLetters(city.key) === sortedLetters(key)
        ? Math.min(edits, 1)
        : edits;
    return [...this.#searchable.fuzzyGet(key, typos && 2).values()]
      .flatMap(([cities, edits]) =>
        cities.map((city) => [city, typosTo(city, edits)]),
      )
      .filter(([, count]) => count <= typos)
      .sort(([a, inA], [b, inB]) => inA - inB || b.size - a.size)
      .map(([city]) => city);
  }

  #citiesFor(text) {
    const { key, state } = this.#parse(text);
    if (key === '') return [];
    // An unfinished word may look like a state or a short form: "San Ma", "Ft W".
    const words = plainText(text).split(' ');
    const last = words.pop().toUpperCase();
    const starts = [cityKey(text), cityKey(words.join(' ')) + last];
    const begun = starts
      .flatMap((start) => [...this.#searchable.atPrefix(start).values()].flat())
      .sort((a, b) => b.size - a.size);
    const isInState = (city) => !state || city.state === state;
    const cities = new Set([
      ...this.#like(key, 0).filter(isInState),
      ...begun,
      ...this.#like(key, typosIn(key)).filter(isInState),
    ]);
    const isWanted = (city) => Number(city.state === (state ?? TEXAS));
    return [...cities].sort((a, b) => isWanted(b) - isWanted(a));
  }
}
