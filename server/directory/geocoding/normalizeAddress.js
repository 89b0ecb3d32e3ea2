// The one address normalizer: for the license file, address points, the Census
// Bureau's streets and what reporters type.
import { asNamedStreet, asRoute } from './streetForms.js';
import {
  DIRECTIONS,
  NAME_WORDS,
  SHORT_FORMS,
  SUFFIXES,
  UNIT_WORDS,
} from './streetWords.js';
import { wordsOf } from './capitalWords.js';

const HALF = String.raw`\s+1/2|\s*½|\.5`;
const RANGE = String.raw`\s*(?:[-&/,]|and|to|thru)\s*\d+(?![a-z\d])`;
// N, S, E and W with no hyphen are the street's direction.
const LETTER = String.raw`(?:-[a-z]|[a-df-mo-rt-vx-z])(?![a-z])`;
const HOUSE_NUMBER = new RegExp(
  String.raw`^\s*(\d{1,6})(?:${HALF}|${RANGE}|${LETTER}){0,9}(?:[\s,.-]+|$|(?=[nsew]\b|[a-z]{3}))`,
  'i',
);
const ROUTE_RUN_TOGETHER = /^(IH?|US|SH|TX|FM|RM|RR|CR|HWY|LOOP)(\d+[A-Z]?)$/;

function standardWords(text) {
  const marked = text
    .replace(/^([ns])\.? ?([ew])\b\.?(?= \w)/i, '$1$2')
    .replace(/(?<=\w{2}\.?),|[#(]|\bno\.? ?(?=\d+$)/gi, ' UNIT ');
  const words = wordsOf(marked)
    .flatMap((word) => ROUTE_RUN_TOGETHER.exec(word)?.slice(1) ?? word)
    .map(
      (word) =>
        DIRECTIONS.get(word) ??
        SUFFIXES.get(word) ??
        NAME_WORDS.get(word) ??
        word.replace(/^0*(\d+)(?:ST|ND|RD|TH)$/, '$1'),
    );
  return SHORT_FORMS.reduce(
    (line, [pattern, form]) => line.replace(pattern, form),
    words.join(' '),
  )
    .trim()
    .split(' ');
}

// In "Golden Gate Dr" and "W RM 620" the word is part of the street's name.
function startsUnit(word, at, words) {
  if (at === 0 || !UNIT_WORDS.has(word)) return false;
  if (word === 'UNIT') return true;
  const hasSuffix = (some) => some.some((one) => SUFFIXES.has(one));
  if (at === 1 && DIRECTIONS.has(words[0])) return false;
  return (
    hasSuffix(words.slice(1, at)) || !hasSuffix(words.slice(at + 1, at + 3))
  );
}

/**
 * "North Lamar Boulevard, Suite 5" -> `{name: 'LAMAR', direction: 'N', suffix:
 * 'BLVD', unit: '5'}`. A numbered route has a name such as "#35", and its
 * system (IH, US, FM) as the suffix.
 */
export function normalizeStreet(text) {
  const words = standardWords(text);
  const unitAt = words.findIndex(startsUnit);
  const street = unitAt < 0 ? words : words.slice(0, unitAt);
  const { direction, name, rest, suffix } =
    asRoute(street) ?? asNamedStreet(street);
  const unit = [...rest, ...words.slice(street.length)]
    .filter((word) => !UNIT_WORDS.has(word))
    .join('');
  return { direction, name, suffix, unit };
}

function afterHouseNumber(line) {
  const [written = '', number] = HOUSE_NUMBER.exec(line) ?? [];
  const address = normalizeStreet(line.slice(written.length));
  address.number = number ? Number(number) : null;
  // The letter of "1200-B" tells premises apart, as a suite does.
  address.unit =
    written.replace(/^\s*\d+|\W/g, '').toUpperCase() + address.unit;
  return address;
}

/** The street of an address line, and its `number` (null if it has none). */
export function normalizeAddress(line) {
  const address = afterHouseNumber(line);
  if (address.number !== null || address.name.startsWith('#')) return address;
  // A building's name may come first: "Arts Center 300 N 5th St".
  const later = afterHouseNumber(/ \d{2,6} [a-z].*/i.exec(line)?.[0] ?? '');
  return later.suffix ? later : address;
}
