import { counted, formatCount } from '../files/RowTally.js';
import { partialFileWarning } from './warnings.js';

// What the portal returns when it is not asked for more.
const PORTAL_DEFAULT_ROWS = 1000;

export function placementLine(businesses) {
  const counts = { address: 0, city: 0, none: 0, street: 0, zip: 0 };
  for (const { locationPrecision } of businesses) {
    counts[locationPrecision] += 1;
  }
  return `Pins: ${formatCount(counts.address)} at the address, ${formatCount(counts.street)} on the street, ${formatCount(counts.zip)} at the ZIP's center, ${formatCount(counts.city)} at the city's center; ${formatCount(counts.none)} outside Texas or with no known place have none.`;
}

const changesLine = ({ added, deactivated, dropped, newHolder }) =>
  `Permits since the last import: ${formatCount(added)} new, ${formatCount(dropped)} gone from the file, ${formatCount(newHolder)} with a new holder, ${formatCount(deactivated)} no longer active.`;

export const licenseSummary = ({
  businesses,
  changes,
  effects,
  sampleRetired,
  tally,
}) =>
  [
    `Read ${counted(tally.rows, 'row')}: imported ${counted(tally.used, 'permit')} of ${counted(businesses.length, 'business', 'businesses')}, and left out ${formatCount(tally.skipped)}.`,
    ...tally.lines(),
    changes && changesLine(changes),
    placementLine(businesses),
    sampleRetired &&
      'Retired the fictional sample. Reports made in the trial are kept, and marked as such.',
    ...effects,
    partialFileWarning(tally.used),
    tally.rows === PORTAL_DEFAULT_ROWS &&
      "The state's portal stops at 1,000 rows unless asked for more. If this file came from there, import the portal's URL instead.",
  ]
    .filter(Boolean)
    .join('\n');
