// Near its root the trie branches into every letter, so a typo there is costly to
// look for. This table says which letters are worth a try: "pe?an" gives c and r.
import {
  BRANCH_STRIDE,
  firstBranch,
  isLetter,
  lastBranch,
  ROOT,
  SPACE,
  symbolAt,
} from './trie.js';

const OPENING_LETTERS = 5;
const POSTINGS_PER_SLOT = 4;

export const ANY_LETTER = -1;

/** Where to look for `text` with a gap in place of its letters `from` up to `to`. */
function slotOf(gaps, text, from, to) {
  let hash = from;
  for (let at = 0, count = 1; count < OPENING_LETTERS; at += 1, count += 1) {
    if (at === from) at = to;
    if (at === text.length) break;
    hash = Math.imul(hash + (text.charCodeAt(at) << 3), 0x9e3779b1);
  }
  return (hash >>> 2) % gaps.length;
}

/** A bit for each letter that fills the gap in some phrase's opening, and a few more. */
export const lettersInGap = (gaps, text, from, to) =>
  from < OPENING_LETTERS ? gaps[slotOf(gaps, text, from, to)] : ANY_LETTER;

export function buildGaps(trie) {
  const gaps = new Int32Array((trie.postings.length / POSTINGS_PER_SLOT) | 1);

  function addBelow(cursor, opening) {
    const last = lastBranch(trie, cursor);
    for (let at = firstBranch(trie, cursor); at <= last; at += BRANCH_STRIDE) {
      const symbol = symbolAt(trie, at);
      if (symbol === SPACE) addBelow(at, opening);
      if (!isLetter(symbol)) continue;
      const text = opening + String.fromCharCode(symbol);
      for (let gap = 0; gap < text.length; gap += 1) {
        gaps[slotOf(gaps, text, gap, gap + 1)] |= 1 << text.charCodeAt(gap);
      }
      if (text.length < OPENING_LETTERS) addBelow(at, text);
    }
  }

  addBelow(ROOT, '');
  return gaps;
}
