// The two forms that a street's standard words take. Each gives `{direction,
// name, suffix, rest}`, where `rest` is what follows the street.
import { DIRECTIONS, ROUTE_SYSTEMS, SUFFIXES } from './streetWords.js';

// "35E" is a direction of 35, while "90A" is a road of its own.
const ROUTE_NUMBER = /^0*(\d{1,4}A?)([NSEW]?)$/;
const OTHER_ALIGNMENTS = ['BUS', 'OLD'];
// These end a street's name. Others ("Run", "Plaza") may be in the middle.
const FINAL_SUFFIXES = 'ST AVE RD DR LN BLVD PKWY FWY EXPY CIR CT WAY'.split(
  ' ',
);

const isDirection = (word) => DIRECTIONS.has(word);
const hasDigit = (word) => /\d/.test(word);
const joinDirections = (words) => [...new Set(words)].sort().join('');

/** "N IH 35", "FM 1960 Rd W", "Business Hwy 83". */
export function asRoute(words) {
  const at = words.findIndex((word) => ROUTE_NUMBER.test(word));
  if (at < 1) return undefined;
  // "W SW Loop 323" has two directions, and the S of "S H 6" is none.
  const directed = words.findIndex((word) => !isDirection(word));
  for (let start = directed; start >= 0; start -= 1) {
    const lead = words.slice(start, at);
    const kind = lead.filter((word) => !OTHER_ALIGNMENTS.includes(word));
    const text = kind.length === 0 && lead.length > 0 ? 'HWY' : kind.join(' ');
    const system = ROUTE_SYSTEMS.find(([pattern]) => pattern.test(text))?.[1];
    if (system === undefined) continue;
    const [, number, branch] = ROUTE_NUMBER.exec(words[at]);
    const after = words.slice(at + 1);
    const alignment = OTHER_ALIGNMENTS.filter((word) => words.includes(word));
    const directions = [...words.slice(0, start), branch, ...after];
    return {
      direction: joinDirections(directions.filter(isDirection)),
      name: `#${number}${alignment.join('')}`,
      rest: after.filter(hasDigit),
      suffix: system,
    };
  }
  return undefined;
}

/** A unit may follow with no word to announce it: "Elm St B-12", "Preston 1a". */
function streetLength(words) {
  // The name starts after the direction, except in "North Fwy".
  const first =
    isDirection(words[0]) && words.length > 2 && words[1] !== 'FWY' ? 1 : 0;
  const last = words.findLastIndex((word) => SUFFIXES.has(word));
  const isCode = (word) => hasDigit(word) || word.length === 1;
  const isUnit = (word, at) => {
    if (at <= Math.max(first, last) || isDirection(word)) return false;
    if (last > first)
      return FINAL_SUFFIXES.includes(words[last]) || isCode(word);
    // Short words before a number are a kind of road: "LCR 498", "Mile 5".
    const afterName = words[at - 1].length > 4;
    return last < 0 && afterName && isCode(word) && hasDigit(words.at(-1));
  };
  const at = words.findIndex(isUnit);
  return at < 0 ? words.length : at;
}

/** "N Lamar Blvd", "Main St W", "Avenue K", "North Fwy". */
export function asNamedStreet(all) {
  const words = all.slice(0, streetLength(all));
  const rest = all.slice(words.length);
  const directions = [];
  const lettered = words.length === 2 && words[0] === 'AVE';
  if (words.length > 1 && isDirection(words.at(-1)) && !lettered) {
    directions.push(words.pop());
  }
  const suffix =
    words.length > 1 && SUFFIXES.has(words.at(-1)) ? words.pop() : '';
  if (words.length > 1 && isDirection(words[0])) directions.push(words.shift());
  // "Camp Bowie West Blvd", but not "Far West Blvd".
  if (suffix && words.length > 2 && isDirection(words.at(-1))) {
    directions.push(words.pop());
  }
  // "K Ave" is "Avenue K".
  const isLetter =
    suffix === 'AVE' && /^[A-DF-MO-RT-VX-Z]$/.test(words.join(''));
  return {
    direction: joinDirections(directions),
    name: (isLetter ? suffix : '') + words.join(''),
    rest,
    suffix: isLetter ? '' : suffix,
  };
}

export const spelledAlike = (a, b) =>
  a.direction === b.direction && a.suffix === b.suffix;

// "Main" may be "N Main St", but "S Main St" and "Main Ave" are other streets.
export const couldBeSame = (a, b) =>
  (a.direction.includes(b.direction) || b.direction.includes(a.direction)) &&
  (a.suffix === b.suffix || !a.suffix || !b.suffix);
