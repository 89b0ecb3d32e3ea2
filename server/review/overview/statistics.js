import { setImmediate as nextTurn } from 'node:timers/promises';
import { middleHours, tallyBy } from './queries.js';

export const sumOf = (rows, valueOf) =>
  rows.reduce((sum, row) => sum + valueOf(row), 0);

const largestFirst = (one, other) => other.total - one.total;

/** Counts of the reports received, erased ones too, and their time to close. */
export async function statistics(db, filters) {
  const by = {};
  for (const group of ['month', 'category', 'county', 'outcome']) {
    by[group] = await tallyBy(db, filters, group);
    await nextTurn();
  }
  const total = sumOf(by.month, (row) => row.total);
  const closed = sumOf(by.month, (row) => row.closed);
  const middle = closed > 0 ? await middleHours(db, filters, closed) : [];
  const hours = sumOf(by.month, (row) => row.closed * row.meanHoursToClose);
  return {
    byCategory: by.category.sort(largestFirst),
    byCounty: by.county.sort(largestFirst),
    byMonth: by.month.sort((one, other) => (one.month < other.month ? -1 : 1)),
    byOutcome: by.outcome
      .filter((row) => row.closed > 0)
      .map((row) => ({ ...row, total: row.closed }))
      .sort(largestFirst),
    closed,
    meanHoursToClose: closed > 0 ? hours / closed : null,
    medianHoursToClose:
      middle.length > 0
        ? sumOf(middle, (row) => row.hoursToClose) / middle.length
        : null,
    open: total - closed,
    total,
  };
}
