import { DAY_MS } from '../../../../rules/time.js';
import { remembering } from '../../files/cells.js';
import TopRows from './TopRows.js';

// In days since 1970, beyond any case's date.
const LAST_DAY = 2 ** 20;

const inAscii = (json) =>
  json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** The public cases of each row. They change without a new index. */
export default class PublicCases {
  #days;

  /** Takes what `violationSummaries` gives. `asOf` is null if none are loaded. */
  constructor(ids, summaries = new Map(), asOf = null) {
    const dayOf = remembering((date) => Date.parse(date) / DAY_MS);
    this.asOf = asOf;
    this.counts = new Uint32Array(ids.length);
    this.latest = new Array(ids.length);
    this.#days = new Int32Array(ids.length).fill(-LAST_DAY);
    ids.forEach((id, row) => {
      const summary = summaries.get(id);
      if (!summary) return;
      this.counts[row] = summary.violationCount;
      this.latest[row] = summary.latestCase;
      this.#days[row] = dayOf(summary.latestCase.date);
    });
  }

  /** What follows `"violationCount":` in a row's JSON. */
  jsonOf(row) {
    const count = this.counts[row];
    return count === 0
      ? '0'
      : `${count},"latestCase":${inAscii(JSON.stringify(this.latest[row]))}`;
  }

  /** Lower for a later case, and highest for none. */
  rankOf(row) {
    return LAST_DAY - this.#days[row];
  }

  /** A window of some rows, those with the latest case first. */
  newest(rows, { count, skip }) {
    const best = new TopRows(skip + count);
    for (const row of rows) best.offer(this.rankOf(row), row);
    return best.take(skip);
  }
}
