import { normalizeAddress } from '../geocoding/normalizeAddress.js';
import { wordsOf } from '../geocoding/capitalWords.js';
import { groupBy } from '../files/groupBy.js';
import { businessType, makerType } from './types/businessType.js';
import { holderOf } from './holders.js';
import { byStatus } from './statuses.js';

const bestFirst = ({ permit: a }, { permit: b }) =>
  byStatus(a, b) || (a.number < b.number ? -1 : 1);

/** The same for one name at one address, however either is spelled. */
export function premisesKey({ address, city, tradeName }) {
  const { direction, name, number, suffix, unit } = normalizeAddress(address);
  const trade = wordsOf(tradeName).join('') || tradeName;
  return `${trade}|${number}|${direction}|${name}|${suffix}|${unit}|${city}`;
}

const OPENING_LETTERS = 4;

const openingOf = ({ tradeName }) =>
  wordsOf(tradeName.replace(/^(?:the|el|la|los|las) /i, ''))
    .join('')
    .slice(0, OPENING_LETTERS);

/** One may leave out a direction, a suffix or a suite that the other has. */
function isSameAddress(a, b) {
  const [ours, theirs] = [a, b].map(({ address }) => normalizeAddress(address));
  return ['direction', 'suffix', 'unit'].every(
    (part) => !ours[part] || !theirs[part] || ours[part] === theirs[part],
  );
}

const isSameShop = (ours, theirs) =>
  ours.every((a) =>
    theirs.every(
      (b) => a.permit.class !== b.permit.class && isSameAddress(a, b),
    ),
  );

/**
 * The file cuts and varies long names, so groups at one address whose names begin
 * alike are one shop. Two with a class in common, as in an airport, are not.
 */
function joinShops(groups) {
  const keyOf = (group) => {
    const [{ address, city }] = group;
    const { name, number } = normalizeAddress(address);
    return address ? `${openingOf(group[0])}|${number}|${name}|${city}` : group;
  };
  return [...groupBy(groups, keyOf).values()].flatMap((alike) => {
    const shops = [];
    for (const group of alike) {
      const shop = shops.find((other) => isSameShop(other, group));
      if (shop) shop.push(...group);
      else shops.push(group);
    }
    return shops.map((shop) => shop.sort(bestFirst));
  });
}

/** A maker of several kinds is one business per kind; other permits join the first. */
function splitByKind(licenses) {
  if (licenses.length === 1) return [licenses];
  const first = licenses.map(makerType).find(Boolean);
  return [...groupBy(licenses, (one) => makerType(one) ?? first).values()];
}

function toBusiness(licenses) {
  const [best] = licenses;
  const otherNames = new Set(licenses.map(({ tradeName }) => tradeName));
  otherNames.delete(best.tradeName);
  return {
    id: null,
    permitHolderId: best.holder.id,
    tradeName: best.tradeName,
    // Only to be found by.
    ...(otherNames.size > 0 && { otherNames: [...otherNames] }),
    ownerName: best.holder.name,
    type: businessType(licenses),
    address: best.address,
    city: best.city,
    state: best.state,
    zip: best.zip,
    county: best.county,
    lat: null,
    lon: null,
    locationPrecision: 'none',
    updatedAt: null,
    permits: licenses.map((one) => one.permit),
    formerPermits: [],
    listed: true,
    mailingAddresses: licenses.map((one) => one.mailingAddress),
  };
}

/**
 * One business per holder, premises address and trade name. `byPermit` gives
 * the business that had each permit, and `edition` is the id of the new one.
 */
export function groupLicenses(licenses, byPermit, edition) {
  const before = ({ permit }) => byPermit.get(permit.number);
  // A blank address says nothing, so it leaves permits together or apart.
  const keyOf = (license) =>
    license.address
      ? premisesKey(license)
      : (before(license)?.id ?? premisesKey(license));
  for (const license of licenses) {
    license.holder = holderOf(license, before(license), edition);
  }
  return [...groupBy(licenses, ({ holder }) => holder.id).values()]
    .flatMap((ofOne) =>
      ofOne.length === 1
        ? [ofOne]
        : joinShops([...groupBy(ofOne.sort(bestFirst), keyOf).values()]),
    )
    .flatMap(splitByKind)
    .map(toBusiness);
}
