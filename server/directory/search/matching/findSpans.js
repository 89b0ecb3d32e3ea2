import { findPhrase } from '../index/trie.js';
import { TERM } from '../text/phrases.js';
import TrieWalk, { FIT } from './TrieWalk.js';

/** The span, if any, of a TERM that stands for some of a query's words. */
export function termSpans(trie, term, { firstWord, nextWord }) {
  const { end, start } = findPhrase(trie, term) ?? {};
  return end
    ? [
        {
          end,
          fields: undefined,
          firstWord,
          fit: FIT.whole,
          hasTypo: false,
          nextWord,
          start,
          uses: end - start,
          weight: 0,
        },
      ]
    : [];
}

/**
 * A span says that the query's words from `firstWord` up to `nextWord` begin the
 * phrases from `start` up to `end`. `uses` counts the phrases that begin so with any
 * `fit`. Spans come in the order of `firstWord`. A search for close matches fills in
 * their `weight` and `fields`.
 */
export function findSpans(trie, { kinds, permit, words }, typos = []) {
  const spans = [];
  if (permit) {
    new TrieWalk(trie, [permit], [], spans).walkFrom(0);
    for (const span of spans) span.nextWord = words.length;
  }
  const walk = new TrieWalk(trie, words, typos, spans);
  for (let word = 0; word < words.length; word += 1) {
    walk.walkFrom(word);
    const kind = kinds.find(({ firstWord }) => firstWord === word);
    if (kind) spans.push(...termSpans(trie, TERM.type(kind.type), kind));
  }
  return spans;
}

/** The spans that are on some way from the first word to the last. */
export function spansCoveringQuery(all, wordCount) {
  const spans = all.filter(({ fit }) => fit !== FIT.earlyPrefix);
  let reached = 1;
  for (const { firstWord, nextWord } of spans) {
    if (reached & (1 << firstWord)) reached |= 1 << nextWord;
  }
  let leading = 1 << wordCount;
  for (let i = spans.length - 1; i >= 0; i -= 1) {
    if (leading & (1 << spans[i].nextWord)) leading |= 1 << spans[i].firstWord;
  }
  return spans.filter(
    ({ firstWord, nextWord }) =>
      reached & (1 << firstWord) && leading & (1 << nextWord),
  );
}

const postingsIn = (spans) =>
  spans.reduce((sum, { end, start }) => sum + end - start, 0);

const spansWith = (word, spans) =>
  spans.filter(
    ({ firstWord, nextWord }) => firstWord <= word && word < nextWord,
  );

/** For each word its `spans` and their count of `postings`, the rarest first. */
export function byRarity(all, wordCount) {
  const words = [];
  for (let word = 0; word < wordCount; word += 1) {
    const spans = spansWith(word, all);
    words.push({ postings: postingsIn(spans), spans });
  }
  return words.sort((a, b) => a.postings - b.postings);
}

/**
 * Which typos count. `shortest` is the fewest letters that the typed text or the
 * one it is taken for must have; `shortestPrefix` is the same for an unfinished word.
 */
const TYPOS = {
  likely: { inFirstLetter: false, shortest: 5, shortestPrefix: Infinity },
  any: { inFirstLetter: true, shortest: 4, shortestPrefix: 6 },
};

// A word that is in this many phrases is meant as it was typed.
const COMMON_POSTINGS = 100;

/**
 * By word, the TYPOS to look for, given the spans without any. The less a word
 * finds, the likelier it has one. A number has none.
 */
export function typosToTry(words, exactSpans) {
  const mostLetters = words.join('').length + 1;
  return words.map((word, at) => {
    const spans = spansWith(at, exactSpans);
    const whole = spans.filter(({ fit }) => fit <= FIT.word);
    if (word < 'a' || postingsIn(whole) >= COMMON_POSTINGS) return undefined;
    const isKnown = spans.some(({ fit }) => fit !== FIT.earlyPrefix);
    const typos = isKnown ? TYPOS.likely : TYPOS.any;
    return mostLetters >= typos.shortest ? typos : undefined;
  });
}
