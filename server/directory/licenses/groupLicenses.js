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

/** A maker of several kinds is one business per kind; other permits join the first. */
function splitByKind(licenses) {
  if (licenses.length === 1) return [licenses];
  const first = licenses.map(makerType).find(Boolean);
  return [...groupBy(licenses, (one) => makerType(one) ?? first).values()];
}

function toBusiness(licenses) {
  const [best] = licenses;
  return {
    id: null,
    permitHolderId: best.holder.id,
    tradeName: best.tradeName,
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
        : [...groupBy(ofOne.sort(bestFirst), keyOf).values()],
    )
    .flatMap(splitByKind)
    .map(toBusiness);
}
