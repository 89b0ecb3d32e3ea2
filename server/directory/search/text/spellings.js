const groups = (text) => text.split(/,\s*/).map((group) => group.split(' '));

// The first of each group is its usual spelling, which names are also indexed by.
const IN_NAMES = groups(`fort ft, mount mt, saint st street, 1 one, 2 two,
  3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 11 eleven,
  12 twelve`);

const ELSEWHERE = groups(`1st first, 2nd second, 3rd third, 4th fourth,
  5th fifth, 6th sixth, 7th seventh, 8th eighth, 9th ninth, 10th tenth,
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast,
  sw southwest, ave avenue, blvd boulevard, cir circle, ct court, dr drive,
  expy expwy expressway, fwy frwy freeway, hwy highway, i ih interstate,
  ln lane, pkwy parkway, pl place, rd road, sq square, ste suite, trl trail,
  n and, bbq barbq barbque barbecue barbeque, bros brothers, co company,
  corp corporation, inc incorporated, ltd limited, mr mister, tx texas,
  brewery brewing, center centre ctr, grill grille, jr junior, market mkt,
  theater theatre`);

const USUAL = new Map(
  IN_NAMES.flatMap((group) => group.map((word) => [word, group[0]])),
);

const EQUALS = new Map();
for (const group of [...IN_NAMES, ...ELSEWHERE]) {
  for (const word of group) {
    EQUALS.set(word, [
      ...new Set([word, ...(EQUALS.get(word) ?? []), ...group]),
    ]);
  }
}

const UNUSUAL = new RegExp(
  `\\b(${IN_NAMES.flatMap((group) => group.slice(1)).join('|')})\\b`,
  'g',
);

/** Takes and gives plain text. */
export const inUsualSpelling = (text) =>
  text.replace(UNUSUAL, (word) => USUAL.get(word));

/** The word itself, then those that mean the same. */
export const spellingsOf = (word) => EQUALS.get(word) ?? [word];
