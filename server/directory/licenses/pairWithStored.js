import { premisesKey } from './groupLicenses.js';

const wholeKey = (business) =>
  `${business.permitHolderId}|${business.type}|${premisesKey(business)}`;

/**
 * Pairs each business with the stored one that it continues: the one that had
 * its permits. When permits part ways, the id stays where the name and address
 * stayed, else with the most permits. Last, a new permit continues a business
 * that had the same holder, name and address.
 */
export function pairWithStored(businesses, stored, byPermit) {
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
