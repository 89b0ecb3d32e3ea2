// Each run of the query's words that a row matches costs it something. So a query
// that matches as one phrase beats one whose words are scattered, and the name
// beats the owner and the street.
import { FIELD } from '../text/phrases.js';
import { NEVER } from './Scorer.js';
import { FIT } from './TrieWalk.js';

// By FIT, for the run that opens the query.
const OPENING_COSTS = {
  name: [0, 6, 11, 24],
  insideName: [14, 14, 20, 34],
  owner: [16, 22, 28, 38],
  insideOwner: [28, 28, 34, 42],
  city: [18, 18, 30, 44],
  street: [24, 24, 36, 46],
  permit: [1, 1, 40, 46],
  zip: [2, 2, 38, 46],
  type: [15],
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
  zip: [2, 2, 16, 46],
  type: [8],
};

// More than the longest query can cost without one.
const TYPO_COST = 1000;

// What a row starts with.
const PERFECT = 20 * TYPO_COST;

export const isExact = (score) => score > PERFECT - TYPO_COST;

const pointsByField = (costs, fit, base) =>
  Object.keys(FIELD).map((field) => {
    const cost = costs[field]?.[fit];
    return cost === undefined ? NEVER : base - cost;
  });

const POINTS = [
  [OPENING_COSTS, PERFECT],
  [LATER_COSTS, 0],
].map(([costs, base]) =>
  [base, base - TYPO_COST].map((start) =>
    Object.values(FIT).map((fit) => pointsByField(costs, fit, start)),
  ),
);

/** What a span adds to a full match's score, by FIELD. */
export const fullPoints = ({ firstWord, fit, hasTypo }) =>
  POINTS[firstWord === 0 ? 0 : 1][hasTypo ? 1 : 0][fit];

/** The same, as if the span opened the query. */
export const openingPoints = ({ fit, hasTypo }) =>
  POINTS[0][hasTypo ? 1 : 0][fit];
