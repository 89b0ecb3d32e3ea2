import Walk from './Walk.js';

/**
 * Which typos count. `shortest` is the fewest letters that the typed text or the
 * one it is taken for must have; `shortestPrefix` is the same for an unfinished word.
 */
export const TYPOS = {
  none: { inFirstLetter: false, shortest: Infinity, shortestPrefix: Infinity },
  likely: { inFirstLetter: false, shortest: 5, shortestPrefix: Infinity },
  any: { inFirstLetter: true, shortest: 4, shortestPrefix: 6 },
};

/** Of spans in order, those that are on some way to the last word. */
function leadingToEnd(spans, wordCount) {
  let leadsToEnd = 1 << wordCount;
  for (let i = spans.length - 1; i >= 0; i -= 1) {
    if (leadsToEnd & (1 << spans[i].nextWord))
      leadsToEnd |= 1 << spans[i].firstWord;
  }
  return spans.filter(({ nextWord }) => leadsToEnd & (1 << nextWord));
}

/**
 * A span says that the query's words from `firstWord` up to `nextWord` begin the
 * phrases from `start` up to `end`. They come in the order of `firstWord`.
 */
export function findSpans(trie, { permit, words }, typos) {
  const spans = permit
    ? findSpans(trie, { words: [permit] }, TYPOS.none).map((span) => ({
        ...span,
        nextWord: words.length,
      }))
    : [];
  const walk = new Walk(trie, words, typos, spans);
  for (let word = 0; word < words.length; word += 1) {
    if (word > 0 && !spans.some(({ nextWord }) => nextWord === word)) continue;
    walk.walkFrom(word);
  }
  return leadingToEnd(spans, words.length);
}
