import { postingsIn, spansWith } from './findSpans.js';
import { FIT } from './Walk.js';

/**
 * Which typos count. `shortest` is the fewest letters that the typed text or the
 * one it is taken for must have; `shortestPrefix` is the same for an unfinished word.
 */
export const TYPOS = {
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
