import { DAY_MS } from '../../../../rules/time.js';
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
  #json;

  /** Takes what `violationSummaries` gives. `asOf` is null if none are loaded. */
  constructor(ids, summaries = new Map(), asOf = null) {
    this.asOf = asOf;
    this.counts = new Uint32Array(ids.length);
    this.latest = new Map();
    this.#days = new Int32Array(ids.length).fill(-LAST_DAY);
    this.#json = new Array(ids.length).fill('0');
    ids.forEach((id, row) => {
      if (!summaries.has(id)) return;
      const { latestCase, violationCount } = summaries.get(id);
      this.counts[row] = violationCount;
      this.latest.set(row, latestCase);
      this.#days[row] = Date.parse(latestCase.date) / DAY_MS;
      this.#json[row] =
        `${violationCount},"latestCase":${inAscii(JSON.stringify(latestCase))}`;
    });
  }

  /** What follows `"violationCount":` in a row's JSON. */
  jsonOf(row) {
    return this.#json[row];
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
