// A close match earns points for each of the query's words that it has: more for a
// rare word, an early word, and one that is in its name.
import { FIELD } from '../text/phrases.js';
import { TRADE_WORDS } from '../text/typeWords.js';
import { FIT } from './TrieWalk.js';

// A word's weight is the logarithm of how few holders have it in a name.
const TRADE_WORD_WEIGHT = 2;
const MOST_WEIGHT = 8;

// In a smaller file, such as the sample, no word would look rare.
const FEWEST_HOLDERS = 3000;

// A sign leads with the name. A branch or a neighborhood comes after it.
const LATER_WORD_SHARE = 0.88;
const LABEL_SHARE = 0.5;
const GUESS_SHARE = 0.7;

const FIELD_SHARES = {
  name: 1,
  insideName: 1,
  owner: 0.75,
  insideOwner: 0.75,
  city: 0.2,
  street: 0.45,
  permit: 1,
  zip: 0.5,
  type: 0.6,
  holderSign: 0.9,
};

const BONUSES = {
  city: 7,
  nextWordInRun: 0.5,
  sameOpening: 1.5,
  wholeName: 1.5,
};

const POINTS_PER_WEIGHT = 100;
const SHARES = Object.keys(FIELD).map((field) => FIELD_SHARES[field]);

const rarity = (count, outOf) =>
  Math.min(
    Math.log(Math.max(outOf, count, FEWEST_HOLDERS) / count),
    MOST_WEIGHT,
  );

export const isGuess = ({ fit, hasTypo }) => hasTypo || fit >= FIT.prefix;

/** Gives each span a `weight`: what it is worth in a name. */
export function weigh(spans, { labelFrom, words }, { holders, rowCount }) {
  const rarities = words.map((word) =>
    TRADE_WORDS.has(word)
      ? TRADE_WORD_WEIGHT
      : rarity(holders.byWord.get(word) ?? 0, holders.count),
  );
  const shares = words.map(
    (_, at) => LATER_WORD_SHARE ** at * (at < labelFrom ? 1 : LABEL_SHARE),
  );
  for (const span of spans) {
    const { firstWord, nextWord, uses } = span;
    // A guess is worth no more than the word that it finds.
    const most = isGuess(span) ? rarity(uses, rowCount) : Infinity;
    let weight = BONUSES.nextWordInRun * (nextWord - firstWord - 1);
    for (let word = firstWord; word < nextWord; word += 1) {
      weight += Math.min(rarities[word], most) * shares[word];
    }
    span.weight = isGuess(span) ? weight * GUESS_SHARE : weight;
  }
}

function bonusIn(field, { firstWord, fit }) {
  const [opens, isWhole] = [firstWord === 0, fit === FIT.whole];
  if (field === FIELD.city) return isWhole && !opens ? BONUSES.city : 0;
  if (field !== FIELD.name) return 0;
  return (opens ? BONUSES.sameOpening : 0) + (isWhole ? BONUSES.wholeName : 0);
}

/** What a span with a `weight` adds to a close match's score, by FIELD. */
export function closePoints(span) {
  const sure = span.hasTypo ? GUESS_SHARE : 1;
  return SHARES.map((share, field) => {
    const worth = share * span.weight + bonusIn(field, span) * sure;
    return Math.round(worth * POINTS_PER_WEIGHT) | 0;
  });
}
