import { texasDay } from '../../../rules/time.js';
import { readAmount, readId } from '../files/cells.js';
import { readDate } from '../files/dates.js';
import { openTable } from '../files/readTable.js';

// Our columns, each followed by its name in the regulator's export.
const VIOLATION_FILE = {
  title: 'a violations file',
  columns: {
    permit: ['Permit Number', 'CLP', 'License ID', 'Permit'],
    date: ['Date', 'violationDate'],
    category: ['Category', 'violationDesc'],
    outcome: ['Outcome', 'disposition'],
    caseNumber: ['Case Number', 'complaintNbr'],
    code: ['Violation Code'],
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

function outcomeOf({ fine = '', outcome, status }, row, tally) {
  const amount = readAmount(fine);
  if (amount === null)
    tally.note(row, 'The fine could not be read, and is not shown', fine);
  const words = outcome || status || 'Not stated';
  return amount > 0 ? `${words} (fine of ${dollars.format(amount)})` : words;
}

const bareId = (cell, row) =>
  readId(cell, row)
    .toUpperCase()
    .replace(/^0+(?=\d)/, '');

/** One complaint can hold several violations, each with its code. */
function caseKeyOf({ caseNumber = '', category, code }, row) {
  const number = bareId(caseNumber, row);
  if (!/[1-9]/.test(number)) return null;
  return `${number}/${code ? bareId(code, row) : category.toLowerCase()}`;
}

/** Yields `{row, permit (as written), caseKey, date, category, outcome}`. */
export async function* readCases(file, tally) {
  const { rows } = await openTable(file, VIOLATION_FILE);
  const today = texasDay(Date.now());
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
    else if (date > today)
      tally.skip(row, 'Its date is in the future', values.date);
    else {
      yield {
        caseKey: caseKeyOf(values, row),
        category,
        date,
        outcome: outcomeOf(values, row, tally),
        permit: values.permit,
        row,
      };
    }
  }
}
