// What one day's businesses inherit from the day before.
import { holderChanges } from './holders.js';
import { pairWithStored } from './pairWithStored.js';
import { recordHistory } from './permitHistory.js';
import { everyPermit } from './records.js';
import { asDeparted } from './statuses.js';

/** permit number -> the business that has or had it. */
export function businessesByPermit(businesses) {
  const byPermit = new Map();
  for (const business of businesses) {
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

function mergedIdsIn(all) {
  const byPermit = businessesByPermit(all);
  return new Map(
    all
      .filter(({ movedPermit }) => movedPermit)
      .map(({ id, movedPermit }) => [id, byPermit.get(movedPermit).id]),
  );
}

/**
 * Gives the file's businesses their ids and `updatedAt`. Returns `all` of them,
 * with the stored ones that have left the file, the changes of `holders`, and
 * `mergedIds`: the id of each that has joined another -> that one's id.
 */
export function carryOver(businesses, stored, byPermit, now) {
  const pairs = pairWithStored(businesses, stored, byPermit);
  const usedIds = new Set(stored.map(({ id }) => id));
  const inFile = businessesByPermit(businesses);
  const departed = (before, businessId) =>
    everyPermit(before)
      .filter(({ number }) => !inFile.has(number))
      .map((permit) => ({ ...asDeparted(permit), businessId }));

  for (const business of businesses) {
    const before = pairs.get(business);
    business.id = before?.id ?? newId(business, usedIds);
    for (const permit of business.permits) permit.businessId = business.id;
    business.updatedAt = before?.updatedAt;
    if (before) business.formerPermits = departed(before, business.id);
    if (!before || !isUnchanged(business, before)) {
      business.updatedAt = now;
    }
  }

  function unlist(before) {
    const moved = everyPermit(before).find(({ number }) => inFile.has(number));
    const heir = inFile.get(moved?.number);
    heir?.formerPermits.push(...departed(before, heir.id));
    return {
      ...before,
      formerPermits: [],
      listed: false,
      mailingAddresses: [],
      movedPermit: moved?.number ?? before.movedPermit,
      permits: heir ? [] : departed(before, before.id),
      updatedAt: before.listed ? now : before.updatedAt,
    };
  }
  const continued = new Set(pairs.values());
  const unlisted = stored.filter((one) => !continued.has(one)).map(unlist);
  const all = businesses.concat(unlisted);
  const holders = holderChanges(all, byPermit);
  recordHistory(all, byPermit, { ...holders, inFile, now });
  return { all, holders, mergedIds: mergedIdsIn(all) };
}
