import { plainText } from '../../directory/search/text/plainText.js';

const MASK = '[reporter]';

const ADDRESS = /[^\s@<>(),;:"“”]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*/gu;
const NUMBER = /[+(]{0,2}\d(?:[\s()./\p{Pd}]{0,3}\d){6,}/gu;
const WORD = /[\p{L}\p{M}]+(?:['’](?!s\b)[\p{L}\p{M}]+)*/giu;
const ASCII_WORD = /^[A-Za-z]+$/;
const PART_OF_WORD = /['’]|(?=\p{Lu}\p{Ll})/u;
// In these scripts no space ends a name.
const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]{2,}/gu;
const MASKS_IN_A_ROW = /\[reporter\](?:[ .-]{1,2}\[reporter\])+/g;

// People leave out the area code.
const LOCAL_DIGITS = 7;
const MAX_JOINED_PARTS = 4;
// Parts of names that are everyday words, and name nobody.
const PARTICLES = new Set('and de del la las los of the van von'.split(' '));

const digitsOf = (text) => text.replace(/\D/g, '');
// An export puts every word through this, and most need no more than lower case.
const plain = (text) =>
  ASCII_WORD.test(text)
    ? text.toLowerCase()
    : plainText(text).replaceAll(' ', '');

/** People join and part a name as they like: De La Cruz, Delacruz, O’Neil, Neil. */
function spellingsOf(names) {
  const words = names.match(WORD) ?? [];
  const parts = words.flatMap((word) => word.split(PART_OF_WORD)).map(plain);
  const spellings = words.map(plain);
  for (const start of parts.keys()) {
    for (let length = 1; length <= MAX_JOINED_PARTS; length += 1) {
      spellings.push(parts.slice(start, start + length).join(''));
    }
  }
  return new Set(
    spellings.filter((word) => word.length > 1 && !PARTICLES.has(word)),
  );
}

/** With and without a country code before it, or an extension after it. */
function localNumbers(number) {
  const digits = digitsOf(number);
  const national = digits.replace(/^1/, '').slice(0, 10);
  return [digits, national].map((one) => one.slice(-LOCAL_DIGITS));
}

/**
 * A function that masks, in a text, each e-mail address, phone number and word
 * of a name that is in `details`, however it is spelled there.
 */
export function masker(details) {
  const known = details.filter(Boolean).join(', ');
  if (!known) return (text) => text;
  const addresses = (known.match(ADDRESS) ?? []).map(plain);
  const rest = known.replace(ADDRESS, ',');
  const numbers = (rest.match(NUMBER) ?? []).flatMap(localNumbers);
  const names = spellingsOf(rest);
  const unspaced = rest.match(UNSPACED) ?? [];

  const masked = (isKnown) => (found) => (isKnown(found) ? MASK : found);
  const address = masked((found) =>
    addresses.some((one) => plain(found).includes(one)),
  );
  const number = masked((found) =>
    numbers.some((one) => digitsOf(found).includes(one)),
  );
  const name = masked((found) => names.has(plain(found)));
  const within = (run) =>
    unspaced.reduce((so, one) => so.replaceAll(one, MASK), run);
  return (text) =>
    text
      ?.replace(ADDRESS, address)
      .replace(NUMBER, number)
      .replace(UNSPACED, within)
      .split(MASK)
      .map((part) => part.replace(WORD, name))
      .join(MASK)
      .replace(MASKS_IN_A_ROW, MASK) ?? text;
}

/** Masks the reporter of `filed`, and whoever signed one of its `events`. */
export const reporterMask = ({ reporterOf }, filed, events = []) =>
  masker([filed, ...events.map(({ data }) => data)].flatMap(reporterOf));
