// What one day's businesses inherit from the day before.
import { holderChanges } from './holders.js';
import { pairWithStored } from './pairWithStored.js';
import { recordHistory } from './permitHistory.js';
import { everyPermit } from './records.js';
import { asDeparted } from './statuses.js';

/** permit number -> the stored business that has or had it. */
export function businessesByPermit(stored) {
  const byPermit = new Map();
  for (const business of stored) {
    for (const { number } of everyPermit(business))
      byPermit.set(number, business);
  }
  return byPermit;
}

/**
 * An address that was found yesterday is still there, since an import of address
 * points places every business again. Returns those that are yet to be placed.
 */
export const keepExactPins = (businesses, byPermit) =>
  businesses.filter((business) => {
    const before = byPermit.get(business.permits[0].number);
    const stays =
      before?.locationPrecision === 'address' &&
      ['address', 'city', 'county', 'state', 'zip'].every(
        (key) => before[key] === business[key],
      );
    if (!stays) return true;
    const { lat, locationPrecision, lon } = before;
    Object.assign(business, { lat, locationPrecision, lon });
    return false;
  });

/** After its first permit, so that every server gives a business the same id. */
function newId(business, usedIds) {
  const base = `b${business.permits[0].number}`;
  let id = base;
  for (let copy = 2; usedIds.has(id); copy += 1) id = `${base}-${copy}`;
  return id;
}

const sameValues = (a, b) =>
  Object.keys(a).every((key) => a[key] === b[key] || Array.isArray(a[key]));

const isUnchanged = (business, before) =>
  sameValues(business, before) &&
  business.permits.length === before.permits.length &&
  business.permits.every((permit, at) =>
    sameValues(permit, before.permits[at]),
  );

/**
 * Gives the file's businesses their ids and `updatedAt`. Returns `all` of them,
 * with the stored ones that have left the file, and the changes of `holders`.
 */
export function carryOver(businesses, stored, byPermit, now) {
  const pairs = pairWithStored(businesses, stored, byPermit);
  const usedIds = new Set(stored.map(({ id }) => id));
  const inFile = new Set();
  for (const business of businesses) {
    for (const { number } of business.permits) inFile.add(number);
  }
  const departed = (before) =>
    everyPermit(before)
      .filter(({ number }) => !inFile.has(number))
      .map(asDeparted);

  for (const business of businesses) {
    const before = pairs.get(business);
    business.id = before?.id ?? newId(business, usedIds);
    for (const permit of business.permits) permit.businessId = business.id;
    business.updatedAt = before?.updatedAt;
    if (before) business.formerPermits = departed(before);
    if (!before || !isUnchanged(business, before)) {
      business.updatedAt = now;
    }
  }
  const continued = new Set(pairs.values());
  const unlisted = stored
    .filter((before) => !continued.has(before))
    .map((before) => ({
      ...before,
      formerPermits: [],
      listed: false,
      mailingAddresses: [],
      permits: departed(before),
      updatedAt: before.listed ? now : before.updatedAt,
    }));
  const all = businesses.concat(unlisted);
  const holders = holderChanges(all, byPermit);
  recordHistory(all, byPermit, { ...holders, inFile, now });
  return { all, holders };
}
