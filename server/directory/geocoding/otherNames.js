import { groupBy } from '../files/groupBy.js';
import { normalizeStreet } from './normalizeAddress.js';
import { couldBeSame } from './streetForms.js';
import { SUFFIXES } from './streetWords.js';

// A city's freeway has a name beside its route number. The two share their house
// numbers, and the Bureau often files a stretch under only one of them.
const NAMES_OF_ROUTES = {
  'FM 1960': ['Cypress Creek Pkwy'],
  'IH 10': ['East Fwy', 'Gateway Blvd', 'Katy Fwy', 'McDermott Fwy'],
  'IH 20': ['LBJ Fwy'],
  'IH 30': ['East Fwy', 'R L Thornton Fwy', 'Tom Landry Fwy', 'West Fwy'],
  'IH 35': ['North Fwy', 'R L Thornton Fwy', 'South Fwy', 'Stemmons Fwy'],
  'IH 45': ['Gulf Fwy', 'North Fwy'],
  'IH 635': ['LBJ Fwy'],
  'IH 69': ['Eastex Fwy', 'Southwest Fwy'],
  'Loop 1': ['Mopac Expy'],
  'Loop 360': ['Capital of Texas Hwy'],
  'SH 114': ['John Carpenter Fwy', 'John W Carpenter Fwy'],
  'SH 121': ['Sam Rayburn Tollway'],
  'SH 161': ['President George Bush Hwy'],
  'SH 183': ['Airport Fwy'],
  'SH 190': ['President George Bush Hwy'],
  'SH 225': ['La Porte Fwy', 'Pasadena Fwy'],
  'SH 249': ['Tomball Pkwy'],
  'SH 288': ['South Fwy'],
  'SH 358': ['Padre Island Dr'],
  'SH 71': ['Ben White Blvd'],
  'SH 99': ['Grand Pkwy'],
  'US 175': ['C F Hawn Fwy', 'Hawn Fwy'],
  'US 183': ['Ed Bluestein Blvd', 'Research Blvd'],
  'US 290': ['Northwest Fwy'],
  'US 59': ['Eastex Fwy', 'Southwest Fwy'],
  'US 67': ['Marvin D Love Fwy'],
  'US 75': ['Central Expy'],
  'US 82': ['Marsha Sharp Fwy'],
};

const pairs = Object.entries(NAMES_OF_ROUTES).flatMap(([route, names]) =>
  names.map((name) => [route, name].map(normalizeStreet)),
);
const pairsByName = groupBy(
  [...pairs, ...pairs.map((pair) => pair.toReversed())],
  ([{ name }]) => name,
);

// One letter tells short names apart, and one digit any.
const FORGIVING_NAME = /^[A-Z]{5,}$/;

/** One letter is wrong, missing or too many, or two have changed places. */
function isTypo(a, b) {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const agreeAfter = (inA, inB) => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && agreeAfter(2, 2);
  return isSwap || agreeAfter(1, 1) || agreeAfter(1, 0) || agreeAfter(0, 1);
}

/** The only one of `names` that a name could be a misspelling of. */
function respellings(name, names) {
  if (names.includes(name) || !FORGIVING_NAME.test(name)) return [];
  const close = names.filter((other) => isTypo(name, other));
  return close.length === 1 ? close : [];
}

const SUFFIX_AT_END = new RegExp(
  `^(.{3,})(${[...new Set(SUFFIXES.values())].join('|')})$`,
);

/** "Market St" may be "Market Street Rd", and "Snider Plaza Blvd" "Snider Plz". */
function withOtherSuffixes({ name, suffix }) {
  const [, stem, inner] = SUFFIX_AT_END.exec(name) ?? [];
  return [
    ...(suffix ? [{ name: name + suffix, suffix: '' }] : []),
    ...(stem ? [{ name: stem, suffix: inner }] : []),
  ];
}

/** The address under each other name that its street may have among `names`. */
export const underOtherNames = (address, names) =>
  [
    ...(pairsByName.get(address.name) ?? [])
      .filter(([street]) => couldBeSame(street, address))
      .map(([, { name, suffix }]) => ({ name, suffix })),
    ...withOtherSuffixes(address),
    ...respellings(address.name, names).map((name) => ({ name })),
  ].map((street) => ({ ...address, ...street }));
