// What one day's file cannot say of a permit. A business's `permitHistory` maps
// a number to `{missingSince, formerOwners: [{name, until}]}`, each optional.
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { isSameOwner } from './holders.js';
import { everyPermit } from './records.js';

const MISSING_GRACE_MS = 7 * DAY_MS;

function nextHistory(number, before, { changedHands, inFile, now }) {
  let { formerOwners, missingSince } = before.permitHistory[number] ?? {};
  if (inFile.has(number)) missingSince = undefined;
  else if (before.permits.some(isActivePermit(number))) missingSince = now;
  if (changedHands.has(number)) {
    const former = { name: before.ownerName, until: texasDay(new Date(now)) };
    formerOwners = [...(formerOwners ?? []), former];
  }
  return (formerOwners || missingSince) && { formerOwners, missingSince };
}

const isActivePermit = (wanted) => (permit) =>
  permit.number === wanted && permit.status === 'active';

/** Sets each business's `permitHistory`. */
export function recordHistory(businesses, byPermit, today) {
  for (const business of businesses) {
    business.permitHistory = {};
    for (const { number } of everyPermit(business)) {
      const before = byPermit.get(number);
      const history = before && nextHistory(number, before, today);
      if (history) business.permitHistory[number] = history;
    }
  }
}

/** A gap in the state's file must not block a report that the law requires. */
export const takesReports = (business, { number, status }) =>
  status === 'active' ||
  Date.now() - Date.parse(business.permitHistory[number]?.missingSince) <
    MISSING_GRACE_MS;

/** Whether someone other than today's owner held the permit on that day. */
export function hadFormerHolder(business, number, day) {
  const owner = business.permitHistory[number]?.formerOwners?.find(
    ({ until }) => day < until,
  );
  return Boolean(owner) && !isSameOwner(owner.name, business.ownerName);
}
