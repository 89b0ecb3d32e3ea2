import { permitKey } from '../../../../rules/permitNumbers.js';
import { keyOfCityWords } from './cityKey.js';
import { plainText, withoutFillers } from './words.js';

const PERMIT_NUMBER = /^[a-z]{0,3}[\s#-]*\d[\d\s-]{4,}(\.0)?$/i;
const STATE_AND_ZIP = /[\s,]+(tx|texas)\.?([\s,]+\d{5}(-\d{4})?)?$/i;
const THE = /^the\b/i;
const LONGEST_CITY_WORDS = 4;

// Bounds the work of one request. Later words are ignored.
const MOST_WORDS = 16;

const isInitial = (word) => word?.length === 1 && word >= 'a';

/** "h-e-b" and "p. f." are words, however they are punctuated. */
function joinInitials(words) {
  const joined = [];
  words.forEach((word, place) => {
    if (isInitial(word) && isInitial(words[place - 1])) {
      joined[joined.length - 1] += word;
    } else joined.push(word);
  });
  return joined;
}

const typedWords = (text) =>
  joinInitials(withoutFillers(plainText(text)).match(/[^ ]+/g) ?? []);

/** A legacy number includes its class. A current one, which is longer, does not. */
const typedPermit = (text) =>
  permitKey(text)
    .toLowerCase()
    .replace(/^\D+(?=\d{9})/, '');

function endsInCity(words, cities) {
  for (let count = 1; count <= LONGEST_CITY_WORDS; count += 1) {
    if (cities.has(keyOfCityWords(words.slice(-count)))) return true;
  }
  return false;
}

/** "Austin, TX 78701" says no more than "Austin". */
function wordsBeforeState(text, cities) {
  const stateAt = text.search(STATE_AND_ZIP);
  if (stateAt < 0) return undefined;
  const words = typedWords(text.slice(0, stateAt));
  return endsInCity(words, cities) ? words : undefined;
}

/** "Woodlands" is The Woodlands, but "The Liberty" is not Liberty. */
function namedCity(text, words, cities) {
  const city = cities.get(keyOfCityWords(words));
  return city && THE.test(text) && !THE.test(city.name) ? undefined : city;
}

/**
 * The `words` that must match, the `city` of `cities` that they name, if any,
 * and the `permit` number that the whole text may be.
 */
export function parseQuery(text, cities) {
  const words = wordsBeforeState(text, cities) ?? typedWords(text);
  return {
    city: namedCity(text, words, cities),
    permit: PERMIT_NUMBER.test(text) ? typedPermit(text) : undefined,
    words: words.slice(0, MOST_WORDS),
  };
}
