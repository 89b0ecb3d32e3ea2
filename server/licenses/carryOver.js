// What one day's businesses inherit from the day before.
import { premisesKey } from './groupLicenses.js';
import { everyPermit, publicPart } from './records.js';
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

const wholeKey = (business) =>
  `${business.permitHolderId}|${business.type}|${premisesKey(business)}`;

/**
 * Pairs each business with the stored one that it continues: the one that had
 * its permits. When permits part ways, the id stays where the name and address
 * stayed, else with the most permits. Last, a new permit continues a business
 * that had the same holder, name and address.
 */
function pairWithStored(businesses, stored, byPermit) {
  const heirs = new Map();
  const strength = (business, before) =>
    (wholeKey(business) === wholeKey(before) ? 1e6 : 0) +
    business.permits.filter(({ number }) => byPermit.get(number) === before)
      .length;
  for (const business of businesses) {
    for (const { number } of business.permits) {
      const before = byPermit.get(number);
      const rival = heirs.get(before);
      if (!before || rival === business) continue;
      if (!rival || strength(business, before) > strength(rival, before)) {
        heirs.set(before, business);
      }
    }
  }
  const pairs = new Map();
  for (const [before, heir] of heirs) {
    const rival = pairs.get(heir);
    if (!rival || strength(heir, before) > strength(heir, rival)) {
      pairs.set(heir, before);
    }
  }
  const taken = new Set(pairs.values());
  const free = new Map(
    stored.filter((one) => !taken.has(one)).map((one) => [wholeKey(one), one]),
  );
  for (const business of businesses) {
    if (pairs.has(business) || free.size === 0) continue;
    const key = wholeKey(business);
    if (free.has(key)) pairs.set(business, free.get(key));
    free.delete(key);
  }
  return pairs;
}

/** After its first permit, so that every server gives a business the same id. */
function newId(business, usedIds) {
  const base = `b${business.permits[0].number}`;
  let id = base;
  for (let copy = 2; usedIds.has(id); copy += 1) id = `${base}-${copy}`;
  return id;
}

const publicText = (business) => JSON.stringify(publicPart(business));

/**
 * Gives the file's businesses their ids and `updatedAt`, and returns them with
 * the stored ones that have left the file.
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
    if (!before || publicText(business) !== publicText(before)) {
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
  return businesses.concat(unlisted);
}
