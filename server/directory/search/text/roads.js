// A numbered road's names in plain text: [the usual one, the others]. Texas never
// gives a farm road and a ranch road the same number.
const NUMBERED = [
  [
    'fm',
    '(?:[fr] ?m|r ?r|(?:farm|ranch)(?: to)? (?:market|mkt))(?: rd| road)?|(?:farm|ranch) (?:rd|road)',
  ],
  ['ih', '(?:i(?: ?h)?|interstate)(?: hwy| highway)?'],
  [
    'hwy',
    '(?:u ?s|s ?h|state|tx|texas)(?: hwy| highway| route)?|hwy|hiway|highway',
  ],
  ['cr', '(?:county|co) (?:rd|road)'],
  ['loop', '(?:state|tx|texas) loop|lp'],
];

const NAMED = [
  ['mlk', '(?:dr )?(?:martin l(?:uther)? king|m ?l king|m l k)(?: jr)?'],
  ['lbj', 'lyndon (?:b |baines )?johnson|l b j'],
  ['jfk', 'john f kennedy|j f k'],
  ['mopac', 'mo pac|(?:state |tx |texas )?loop 1'],
];

const ROADS = [...NAMED, ...NUMBERED];
const anyOf = (roads) => roads.map(([, names]) => `(${names})`).join('|');
const ROAD = new RegExp(
  `\\b(?:(?:${anyOf(NAMED)})\\b|(?:${anyOf(NUMBERED)})(?= \\d{1,4}\\b))`,
  'g',
);

// A maps app names the lane beside the road, which a license does not.
const FRONTAGE = / (?:(?:frontage|service|access) (?:rd|road)|svrd)\b/g;

/** Takes and gives plain text: "ranch road 620" and "rm 620" become "fm 620". */
export const withUsualRoads = (text) =>
  text.search(ROAD) < 0
    ? text
    : text
        .replace(ROAD, (road, ...names) => ROADS[names.indexOf(road)][0])
        .replace(FRONTAGE, '');

const HOUSE =
  /(?:^| )(\d+) (?:(?:[a-z]|[ns][ew]|north|south|east|west) )*(\w+)/;

/** "1728 barton" for "1728 s barton springs rd", and the words before the number. */
export function houseIn(text) {
  const found = HOUSE.exec(text);
  return found
    ? { before: text.slice(0, found.index), house: `${found[1]} ${found[2]}` }
    : undefined;
}
