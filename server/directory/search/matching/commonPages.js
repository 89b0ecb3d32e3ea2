// Everyone who types passes through the beginnings of common words, and those have
// the most rows to count. So their first pages are worked out with the index.
import { PAGE_SIZE, QUERY_LENGTH } from '../../../../rules/businesses.js';
import {
  BRANCH_STRIDE,
  firstBranch,
  isLetter,
  lastBranch,
  phrasesBelow,
  ROOT,
  symbolAt,
} from '../index/trie.js';
import { kindsIn } from '../text/typeWords.js';
import FullMatcher from './FullMatcher.js';
import Scorer from './Scorer.js';

const COMMON_SHARE = 1 / 2500;
const FEWEST_PHRASES = 100;

/** Yields each run of letters that begins at least `fewest` phrases. */
function* commonStarts(trie, fewest, cursor = ROOT, text = '') {
  if (text.length >= QUERY_LENGTH.min) yield text;
  const last = lastBranch(trie, cursor);
  for (let at = firstBranch(trie, cursor); at <= last; at += BRANCH_STRIDE) {
    const symbol = symbolAt(trie, at);
    if (!isLetter(symbol) || phrasesBelow(trie, at) < fewest) continue;
    yield* commonStarts(trie, fewest, at, text + String.fromCharCode(symbol));
  }
}

/** By one-word query, the `rows` of its full first page and their `total`. */
export function commonPages({ trie, types }) {
  const scorer = new Scorer(trie, types.length);
  const matcher = new FullMatcher(trie, scorer);
  const fewest = Math.max(trie.postings.length * COMMON_SHARE, FEWEST_PHRASES);
  const pages = new Map();
  for (const word of commonStarts(trie, fewest)) {
    const query = { kinds: kindsIn([word]), words: [word] };
    const all = matcher.rows(query, matcher.spans(query));
    if (all.length < PAGE_SIZE) continue;
    const rows = scorer.best(all, { count: PAGE_SIZE });
    pages.set(word, { rows, total: all.length });
  }
  return pages;
}
