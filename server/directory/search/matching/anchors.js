// A close match must share something telling with the query: its anchor. Common
// words alone are none, so nonsense finds nothing even beside them.
import { FIELD, TERM } from '../text/phrases.js';
import { houseIn } from '../text/roads.js';
import { TRADE_WORDS } from '../text/typeWords.js';
import { isGuess } from './closePoints.js';
import { termSpans } from './findSpans.js';
import { NEVER } from './Scorer.js';
import { FIT } from './TrieWalk.js';

// A word is common if more than this share of holders, and more than a handful,
// have it in a name.
const RARE_SHARE = 1 / 1000;
const HANDFUL = 8;

const SHORTEST_WORD = 2;
// A shorter word is one typo away from too many others.
const SHORTEST_GUESS = 6;
const LONGEST_CITY_WORDS = 3;
const HOUSE_WEIGHT = 20;

const inFields = (...fields) =>
  Object.keys(FIELD).map((field) => (fields.includes(field) ? 1 : NEVER));

const IN_A_NAME = inFields(
  'name',
  'insideName',
  'owner',
  'insideOwner',
  'holderSign',
);
const AS_THE_NAME = inFields('name');
const IN_THE_STREET = inFields('street');

const isNumber = (word) => word < 'a';
const isRare = (count, outOf) => count <= Math.max(outOf * RARE_SHARE, HANDFUL);

/** Whether a word is in no business at all: a far label, a typo or nonsense. */
const hasUnknownWord = (words, spans) =>
  words.some(
    (word, at) =>
      !isNumber(word) &&
      !spans.some(
        ({ firstWord, hasTypo, nextWord }) =>
          !hasTypo && firstWord <= at && at < nextWord,
      ),
  );

/** By word, whether it may tell one place from another. A closing city does not. */
function tellingWords(words, cities, isDoubtful) {
  const telling = words.map(
    (word) => !isNumber(word) && !TRADE_WORDS.has(word),
  );
  for (let from = 0; from < words.length; from += 1) {
    const last = Math.min(from + LONGEST_CITY_WORDS, words.length);
    for (let to = from + 1; to <= last; to += 1) {
      if (!isDoubtful && (from === 0 || to < words.length)) continue;
      if (cities.names.has(words.slice(from, to).join(' '))) {
        telling.fill(false, from, to);
      }
    }
  }
  return telling;
}

function isUncommon(own, span, { holders, rowCount }) {
  const isSeldomFound = isRare(span.uses, rowCount);
  if (own.length > 1) return isSeldomFound;
  const isSeldomHeld = isRare(holders.byWord.get(own[0]) ?? 0, holders.count);
  return isSeldomHeld && (isSeldomFound || !isGuess(span));
}

/** The fields in which a span is an anchor, if any. */
function anchorFields(span, { isDoubtful, telling, words }, facts) {
  const { firstWord, fit, nextWord } = span;
  const own = words.slice(firstWord, nextWord);
  const shortest = isGuess(span) ? SHORTEST_GUESS : SHORTEST_WORD;
  if (own.join('').length < shortest || fit === FIT.splitPrefix)
    return undefined;

  const opens = firstWord === 0;
  const isTelling =
    telling.slice(firstWord, nextWord).includes(true) ||
    // A number is a branch's, unless it is in the words that open the query.
    (opens && own.some(isNumber));
  if (isTelling && isUncommon(own, span, facts)) return IN_A_NAME;

  // A chain's name is common. It counts where it leads, as in "Hilton Lounge".
  const leads = isTelling && firstWord <= telling.indexOf(true);
  if (leads && !isDoubtful && !isGuess(span)) return IN_A_NAME;
  const isName = opens && (fit === FIT.whole || own.length > 1);
  return isName && (isTelling || !isDoubtful) ? AS_THE_NAME : undefined;
}

/** Adds the span of a house number with its street, as a pasted address has them. */
export function withHouse(trie, words, spans) {
  const found = words.some(isNumber) && houseIn(words.join(' '));
  if (!found) return spans;
  const firstWord = found.before === '' ? 0 : found.before.split(' ').length;
  const run = { firstWord, nextWord: firstWord + 1 };
  return termSpans(trie, TERM.house(found.house), run)
    .map((span) => ({ ...span, fields: IN_THE_STREET, weight: HOUSE_WEIGHT }))
    .concat(spans)
    .sort((a, b) => a.firstWord - b.firstWord);
}

/** The spans that are anchors, each with its `fields`, the weightiest first. */
export function anchorsOf(spans, { labelFrom, words }, facts) {
  const isDoubtful = hasUnknownWord(words.slice(0, labelFrom), spans);
  const telling = tellingWords(words, facts.cities, isDoubtful);
  const query = { isDoubtful, telling, words };
  for (const span of spans) span.fields ??= anchorFields(span, query, facts);
  return spans
    .filter(({ fields }) => fields)
    .sort((a, b) => b.weight - a.weight);
}
