import { withoutNearMe } from '../../../../rules/businesses.js';
import { permitKey } from '../../../../rules/permitNumbers.js';
import { kindsIn } from './typeWords.js';
import { plainText, withoutFillers } from './plainText.js';
import { withUsualRoads } from './roads.js';
import { endingState, TEXAS } from './states.js';

const PERMIT_NUMBER = /^[a-z]{0,3}[\s#-]*\d[\d\s-]{4,}(\.0)?$/i;
const COUNTRY =
  /(?:,|(?<=\d{4}))\s*(?:u\.?s\.?a?|united states|estados unidos|ee\.? ?uu)\.?$/i;
const ZIP_SUFFIX = /(?<=\b\d{5})-\d{4}$/;
const ZIP = /^\d{5}$/;
const JOINING_WORDS = new Set(['in', 'near', 'en', 'cerca']);
// "Torchy's - Heights", "Hopdoddy (The Domain)"
const BEFORE_LABEL = /^.{4,}?(?= [-–—|(@]|[-–—,] | at )/i;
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

function typedWords(text) {
  const plain = plainText(text.replace(COUNTRY, '').replace(ZIP_SUFFIX, ''));
  const usual = withUsualRoads(withoutFillers(plain));
  return usual === '' ? [] : joinInitials(usual.split(' '));
}

/** A legacy number includes its class. A current one, which is longer, does not. */
const typedPermit = (text) =>
  permitKey(text)
    .toLowerCase()
    .replace(/^\D+(?=\d{9})/, '');

function endsInCity(words, state, cities) {
  for (let count = 1; count <= LONGEST_CITY_WORDS; count += 1) {
    if (cities.named(words.slice(-count).join(' '), state)) return true;
  }
  return false;
}

/** A state's name is one after a city of that state, or before a ZIP. */
function takeState(words, cities) {
  const zip = ZIP.test(words.at(-1)) ? words.slice(-1) : [];
  const { before, state } =
    endingState(words.slice(0, words.length - zip.length)) ?? {};
  const isState =
    state &&
    ((state === TEXAS && zip.length > 0) || endsInCity(before, state, cities));
  return isState ? { state, words: [...before, ...zip] } : { words };
}

function opensWithPlace(words, state, cities) {
  for (let count = 1; count <= LONGEST_CITY_WORDS; count += 1) {
    if (cities.named(words.slice(0, count).join(' '), state)) return true;
  }
  return ZIP.test(words[0]);
}

/** "heb in waco" is "heb waco". */
function withoutJoiningWords(words, state, cities) {
  for (let at = words.length - 2; at >= 0; at -= 1) {
    if (!JOINING_WORDS.has(words[at])) continue;
    const count = words[at] === 'cerca' && words[at + 1] === 'de' ? 2 : 1;
    if (opensWithPlace(words.slice(at + count), state, cities)) {
      return words.toSpliced(at, count);
    }
  }
  return words;
}

/** "Austin", "bars", "austin bars" and "bares en Austin" ask for a list. */
function askedList(text, { kinds, state, words }, cities) {
  // All that was typed is "near me".
  if (text === '') return {};
  const kind = kinds.find((one) => one.isPlural);
  const rest = kind
    ? words.toSpliced(kind.firstWord, kind.nextWord - kind.firstWord)
    : words;
  if (kind && rest.length === 0) return { type: kind.type };
  if (rest.length > LONGEST_CITY_WORDS) return undefined;
  const city = cities.named(rest.join(' '), state);
  // "Woodlands" is The Woodlands, but "The Liberty" is not Liberty.
  if (!city || (THE.test(text) && !THE.test(city.name))) return undefined;
  return { city, type: kind?.type };
}

/**
 * The `words` that must match, the `kinds` of business that some of them name,
 * the `state` that was typed after them, the `permit` number that the whole text
 * may be, and the `list` of a city or a type that it may ask for. The words from
 * `labelFrom` on were set apart, as a branch's label is.
 */
export function parseQuery(typed, cities) {
  const text = withoutNearMe(typed);
  const { state, words: all } = takeState(typedWords(text), cities);
  const words = withoutJoiningWords(all.slice(0, MOST_WORDS), state, cities);
  const kinds = kindsIn(words);
  const name = BEFORE_LABEL.exec(text)?.[0];
  return {
    kinds,
    labelFrom: name ? typedWords(name).length : words.length,
    list: askedList(text, { kinds, state, words }, cities),
    permit: PERMIT_NUMBER.test(text) ? typedPermit(text) : undefined,
    state,
    words,
  };
}
