import { FIELD } from '../text/phrases.js';
import { FIELD_BITS } from './PhraseList.js';

// A row starts at PERFECT, and each run of the query's words that it matches
// costs it something. So a query that matches as one phrase beats one whose
// words are scattered, and the name beats the owner and the street.
export const PERFECT = 255;

/** No exact match scores below this, and none with a typo scores as much. */
export const LOWEST_EXACT = 128;

/** How a run of typed words ends in the phrase that it matches. */
export const FIT = {
  whole: 0,
  word: 1,
  prefix: 2,
  // A prefix that needs a space which was not typed: "heb" in "He Brews".
  strainedPrefix: 3,
};

// By FIT, for the run that opens the query.
const OPENING_COSTS = {
  name: [0, 6, 11, 24],
  insideName: [14, 14, 20, 34],
  owner: [16, 22, 28, 38],
  insideOwner: [28, 28, 34, 42],
  city: [18, 18, 30, 44],
  street: [24, 24, 36, 46],
  permit: [1, 1, 40, 46],
};

// After a name, people add where it is.
const LATER_COSTS = {
  name: [4, 6, 11, 24],
  insideName: [6, 6, 11, 24],
  owner: [14, 16, 22, 34],
  insideOwner: [16, 16, 22, 34],
  city: [2, 3, 8, 30],
  street: [10, 10, 18, 34],
  permit: [2, 2, 40, 46],
};

const TYPO_COST = 16;

function scoreAfter(score, cost, hasTypo) {
  if (!hasTypo && score >= LOWEST_EXACT) {
    return Math.max(score - cost, LOWEST_EXACT);
  }
  const behind = score >= LOWEST_EXACT ? score - LOWEST_EXACT : score;
  return Math.max(behind - cost - (hasTypo ? TYPO_COST : 0), 1);
}

function scoreTable(costs, fit, hasTypo) {
  const table = new Uint8Array((PERFECT + 1) << FIELD_BITS);
  for (const [name, field] of Object.entries(FIELD)) {
    for (let score = 1; score <= PERFECT; score += 1) {
      table[(score << FIELD_BITS) | field] = scoreAfter(
        score,
        costs[name][fit],
        hasTypo,
      );
    }
  }
  return table;
}

const TABLES = [OPENING_COSTS, LATER_COSTS].map((costs) =>
  [false, true].map((hasTypo) =>
    Object.values(FIT).map((fit) => scoreTable(costs, fit, hasTypo)),
  ),
);

/** A row's score after a span, at `(its score before << FIELD_BITS) | field`. */
export const scoreTableOf = ({ firstWord, fit, hasTypo }) =>
  TABLES[firstWord === 0 ? 0 : 1][hasTypo ? 1 : 0][fit];
