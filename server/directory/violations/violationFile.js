import { readDate } from '../files/cells.js';
import { readTable } from '../files/readTable.js';

// Our four columns, each followed by its name in the regulator's export.
const VIOLATION_FILE = {
  title: 'a violations file',
  columns: {
    permit: ['Permit Number', 'CLP', 'License ID', 'Permit'],
    date: ['Date', 'violationDate'],
    category: ['Category', 'violationDesc'],
    outcome: ['Outcome', 'disposition'],
    code: ['violationCode'],
    status: ['violationStatus'],
    fine: ['penaltyFine'],
  },
  required: ['permit', 'date', 'category', 'outcome'],
};

const dollars = new Intl.NumberFormat('en-US', {
  currency: 'USD',
  style: 'currency',
  trailingZeroDisplay: 'stripIfInteger',
});

function outcomeOf({ fine = '', outcome, status }) {
  const amount =
    /^\$? ?[\d,]+(?:\.\d\d?)?$/.test(fine) && !/,\d\d?$/.test(fine)
      ? Number(fine.replace(/[^\d.]/g, ''))
      : 0;
  const words = outcome || status || 'Not stated';
  return amount > 0 ? `${words} (fine of ${dollars.format(amount)})` : words;
}

/** Yields `{row, permit (as written), date, category, outcome}`. */
export async function* readCases(text, tally) {
  const { rows } = await readTable(text, VIOLATION_FILE);
  for await (const { problem, row, values } of rows) {
    tally.count();
    if (problem) {
      tally.skip(row, problem);
      continue;
    }
    const date = readDate(values.date, row);
    const category = values.category || values.code;
    if (!category) tally.skip(row, 'It names no violation');
    else if (!date) tally.skip(row, 'Its date could not be read', values.date);
    else {
      yield {
        category,
        date,
        outcome: outcomeOf(values),
        permit: values.permit,
        row,
      };
    }
  }
}
