import OperatorError from '../../platform/OperatorError.js';

const ROWS_PER_PROGRESS = 10_000;
const ROWS_LISTED = 1000;

export const formatCount = (count) => count.toLocaleString('en-US');

export const counted = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** Accounts for each row of a file: used, used with a note, or left out. */
export default class RowTally {
  rows = 0;
  skipped = 0;
  #skips = new Map();
  #notes = new Map();

  /** `listed` is how many rows are named under each reason. */
  constructor({ listed = ROWS_LISTED, onProgress } = {}) {
    Object.assign(this, { listed, onProgress });
  }

  get used() {
    return this.rows - this.skipped;
  }

  count() {
    this.rows += 1;
    if (this.rows % ROWS_PER_PROGRESS === 0) {
      this.onProgress?.(`Read ${formatCount(this.rows)} rows`);
    }
  }

  skip(row, reason, value) {
    this.skipped += 1;
    this.#record(this.#skips, row, reason, value);
  }

  note(row, remark, value) {
    this.#record(this.#notes, row, remark, value);
  }

  requireRows() {
    if (this.used > 0) return;
    throw new OperatorError(
      this.rows === 0
        ? 'The file has a header but no rows.'
        : ['No row of the file can be used.', ...this.lines()].join('\n'),
    );
  }

  lines() {
    const describe = (groups, label) =>
      [...groups].map(([reason, { count, rows }]) => {
        const unlisted = count - rows.length;
        const rest = unlisted > 0 ? ` and ${formatCount(unlisted)} more` : '';
        return `${label} ${counted(count, 'row')}. ${reason}: row ${rows.join(', ')}${rest}.`;
      });
    return [
      ...describe(this.#skips, 'Left out'),
      ...describe(this.#notes, 'Note on'),
    ];
  }

  #record(groups, row, reason, value) {
    if (!groups.has(reason)) groups.set(reason, { count: 0, rows: [] });
    const group = groups.get(reason);
    group.count += 1;
    if (group.rows.length >= this.listed) return;
    group.rows.push(value ? `${row} (${value.slice(0, 60)})` : row);
  }
}
