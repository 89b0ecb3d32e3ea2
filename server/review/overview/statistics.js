import { setImmediate as nextTurn } from 'node:timers/promises';
import { fullAddress } from '../../../rules/businesses.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { factsAfter, openByAssignee } from './queries.js';

export const MOST_REPORTED = 10;

const BATCH = 2000;
const GROUPS = ['businessId', 'category', 'county', 'month', 'outcome'];

const newTally = () => ({ closed: 0, hours: 0, total: 0 });

function add(tally, { hoursToClose }) {
  tally.total += 1;
  if (hoursToClose === null) return;
  tally.closed += 1;
  tally.hours += hoursToClose;
}

const summaryOf = ({ closed, hours, total }) => ({
  closed,
  meanHoursToClose: closed > 0 ? hours / closed : null,
  total,
});

function medianOf(numbers) {
  if (numbers.length === 0) return null;
  const sorted = Float64Array.from(numbers).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** One pass in batches, since no other request gets a turn while SQLite answers. */
async function tallyCases(db, account, filters) {
  const all = newTally();
  const by = Object.fromEntries(GROUPS.map((group) => [group, new Map()]));
  const hours = [];
  let after = 0;
  do {
    const rows = await factsAfter(db, account, filters, {
      after,
      limit: BATCH,
    });
    for (const row of rows) {
      add(all, row);
      if (row.hoursToClose !== null) hours.push(row.hoursToClose);
      for (const group of GROUPS) {
        const [tallies, value] = [by[group], row[group]];
        if (!tallies.has(value)) tallies.set(value, newTally());
        add(tallies.get(value), row);
      }
    }
    after = rows[BATCH - 1]?.key;
    await nextTurn();
  } while (after);
  return { all, by, hours };
}

async function withBusiness(db, row) {
  const business = await findBusiness(db, row.businessId);
  return {
    ...row,
    address: business ? fullAddress(business) : null,
    name: business?.tradeName ?? null,
  };
}

const largestFirst = (one, other) => other.total - one.total;

/** Counts of the reports received, erased ones too, and their time to close. */
export async function statistics(db, account, filters) {
  const { all, by, hours } = await tallyCases(db, account, filters);
  const rowsOf = (group) =>
    [...by[group].keys()]
      .sort()
      .map((value) => ({ [group]: value, ...summaryOf(by[group].get(value)) }));
  const businesses = rowsOf('businessId')
    .filter((row) => row.businessId)
    .sort(largestFirst)
    .slice(0, MOST_REPORTED);
  return {
    ...summaryOf(all),
    byBusiness: await Promise.all(
      businesses.map((row) => withBusiness(db, row)),
    ),
    byCategory: rowsOf('category').sort(largestFirst),
    byCounty: rowsOf('county').sort(largestFirst),
    byMonth: rowsOf('month'),
    byOutcome: rowsOf('outcome')
      .filter((row) => row.closed > 0)
      .map((row) => ({ ...row, total: row.closed }))
      .sort(largestFirst),
    medianHoursToClose: medianOf(hours),
    open: all.total - all.closed,
    openByAssignee: await openByAssignee(db, account, filters),
  };
}
