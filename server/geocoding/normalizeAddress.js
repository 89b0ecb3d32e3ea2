// The one address normalizer: for the license file, address points and what
// reporters type.
import {
  DIRECTIONS,
  NAME_WORDS,
  NICKNAMES,
  ROUTE_SYSTEMS,
  SUFFIXES,
  UNIT_WORDS,
} from './streetWords.js';
import { wordsOf } from './words.js';

// "1200", "1200B", "1200-B", "1200 1/2", "1200-1204", "1200 & 1204".
const HOUSE_NUMBER =
  /^\s*(\d{1,6})(?:\s+1\/2|\s*(?:[-&/,]|and)\s*\d+(?![a-z\d])|-?[a-df-mo-rt-vx-z](?![a-z])|-[nsew](?![a-z]))*(?:[\s,.-]+|$|(?=[nsew]\b))/i;
const ROUTE_RUN_TOGETHER = /^(IH?|US|SH|TX|FM|RM|RR|CR|HWY|LOOP)(\d+[NSEW]?)$/;
const ROUTE_NUMBER = /^(\d{1,4})([NSEW]?)$/;

const isDirection = (word) => DIRECTIONS.has(word);
const joinDirections = (words) => [...new Set(words)].sort().join('');

function standardWords(text) {
  const words = wordsOf(text.replace(/[#(]/g, ' UNIT '))
    .flatMap((word) => ROUTE_RUN_TOGETHER.exec(word)?.slice(1) ?? word)
    .map(
      (word) =>
        DIRECTIONS.get(word) ??
        SUFFIXES.get(word) ??
        NAME_WORDS.get(word) ??
        word.replace(/^(\d+)(?:ST|ND|RD|TH)$/, '$1'),
    );
  return NICKNAMES.reduce(
    (line, [pattern, name]) => line.replace(pattern, name),
    words.join(' '),
  ).split(' ');
}

// In "Golden Gate Dr" and "Terminal Rd" the word is part of the street's name.
const startsUnit = (word, at, words) =>
  at > 0 &&
  UNIT_WORDS.has(word) &&
  (words.slice(1, at).some((before) => SUFFIXES.has(before)) ||
    !words.slice(at + 1, at + 3).some((after) => SUFFIXES.has(after)));

function asRoute(words) {
  const at = words.findIndex((word) => ROUTE_NUMBER.test(word));
  if (at < 1) return undefined;
  for (const start of isDirection(words[0]) ? [1, 0] : [0]) {
    const before = words.slice(start, at).join(' ');
    const system = ROUTE_SYSTEMS.find(([pattern]) => pattern.test(before))?.[1];
    if (system === undefined) continue;
    const [, number, branch] = ROUTE_NUMBER.exec(words[at]);
    const after = words.slice(at + 1);
    const directions = [...words.slice(0, start), branch, ...after];
    return {
      direction: joinDirections(directions.filter(isDirection)),
      name: `#${Number(number)}${after.includes('BUS') ? 'BUS' : ''}`,
      rest: after.filter((word) => /\d/.test(word)),
      suffix: system,
    };
  }
  return undefined;
}

// A unit may follow the suffix with no word to announce it: "Elm St B-12".
const isBareUnit = (word) =>
  /\d/.test(word) || (word.length === 1 && !isDirection(word));

function asNamedStreet(all) {
  const first = isDirection(all[0]) && all.length > 2 ? 1 : 0;
  const last = all.findLastIndex((word) => SUFFIXES.has(word));
  const cut = all.findIndex(
    (word, at) => last > first && at > last && isBareUnit(word),
  );
  const words = cut < 0 ? [...all] : all.slice(0, cut);
  const directions = [];
  // "Avenue N" is a name, like "Avenue K".
  const lettered = words.length === 2 && words[0] === 'AVE';
  if (words.length > 1 && isDirection(words.at(-1)) && !lettered) {
    directions.push(words.pop());
  }
  const suffix =
    words.length > 1 && SUFFIXES.has(words.at(-1)) ? words.pop() : '';
  if (words.length > 1 && isDirection(words[0])) directions.push(words.shift());
  return {
    direction: joinDirections(directions),
    name: words.join(''),
    rest: cut < 0 ? [] : all.slice(cut),
    suffix,
  };
}

/**
 * "North Lamar Boulevard, Suite 5" -> `{name: 'LAMAR', direction: 'N', suffix:
 * 'BLVD', unit: '5'}`. A numbered route has a name such as "#35", and its
 * system (IH, US, FM) as the suffix.
 */
export function normalizeStreet(text) {
  const words = standardWords(text.replace(',', ' UNIT '));
  const unitAt = words.findIndex(startsUnit);
  const street = unitAt < 0 ? words : words.slice(0, unitAt);
  const { direction, name, rest, suffix } =
    asRoute(street) ?? asNamedStreet(street);
  const unit = [...rest, ...words.slice(street.length)]
    .filter((word) => !UNIT_WORDS.has(word))
    .join('');
  return { direction, name, suffix, unit };
}

/** The street of an address line, and its `number` (null if it has none). */
export function normalizeAddress(line) {
  const [written = '', number] = HOUSE_NUMBER.exec(line) ?? [];
  const address = normalizeStreet(line.slice(written.length));
  address.number = number ? Number(number) : null;
  // The letter of "1200-B" tells premises apart, as a suite does.
  address.unit =
    written.replace(/^\s*\d+|\W/g, '').toUpperCase() + address.unit;
  return address;
}
