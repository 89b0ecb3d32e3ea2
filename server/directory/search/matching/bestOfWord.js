import BestRows from '../index/BestRows.js';
import { FIELD_BITS } from '../index/trie.js';
import { fullPoints } from './fullPoints.js';
import { TOP_SCORE } from './Scorer.js';

// Local, because V8 folds only a module's own constants into a loop.
const ROW_SHIFT = FIELD_BITS;
const FIELD_MASK = 2 ** FIELD_BITS - 1;

/** The place of the next posting whose row is taken and is not `tooLate`, or `end`. */
function nextContender(postings, from, end, { isTaken, tooLate }) {
  for (let i = from; i < end; i += 1) {
    const row = postings[i] >> ROW_SHIFT;
    const isInTime = row < tooLate[postings[i] & FIELD_MASK];
    if (isInTime && isTaken[row >> 5] & (1 << row)) return i;
  }
  return end;
}

/**
 * A window of the best rows for a query of one word, among those with a bit in
 * `isTaken`. It scores only the few that could be in the window.
 */
export function bestOfWord({ postings }, spans, isTaken, { count, skip = 0 }) {
  const ranks = new Map();
  const firstSeen = new BestRows(skip + count);
  // By FIELD, the first row that the best so far already leave out.
  const tooLate = new Int32Array(FIELD_MASK + 1);
  for (const span of spans) {
    const points = fullPoints(span);
    for (let i = span.start; i < span.end; i += 1) {
      points.forEach((one, field) => {
        tooLate[field] =
          one > 0 ? firstSeen.firstRowLeftOut(TOP_SCORE - one) : 0;
      });
      i = nextContender(postings, i, span.end, { isTaken, tooLate });
      if (i === span.end) break;
      const row = postings[i] >> ROW_SHIFT;
      const rank = TOP_SCORE - points[postings[i] & FIELD_MASK];
      if (!ranks.has(row)) firstSeen.offer(rank, row);
      ranks.set(row, Math.min(rank, ranks.get(row) ?? rank));
    }
  }

  const best = new BestRows(skip + count);
  ranks.forEach((rank, row) => best.offer(rank, row));
  return best.take(skip);
}
