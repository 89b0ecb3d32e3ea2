import { normalizeAddress } from '../geocoding/normalizeAddress.js';
import { wordsOf } from '../geocoding/capitalWords.js';
import { groupBy } from '../files/groupBy.js';
import { businessType, makerType } from './types/businessType.js';
import { ownHolderId } from './holders.js';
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
    permitHolderId: best.holder,
    tradeName: best.tradeName,
    ownerName: best.ownerName,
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
 * One business per holder, premises address and trade name. `holderBefore`
 * gives a permit's holder so far, which a blank in the file does not change.
 */
export function groupLicenses(licenses, holderBefore) {
  for (const license of licenses) {
    const { number } = license.permit;
    license.holder =
      license.holderId || holderBefore(number) || ownHolderId(number);
  }
  return [...groupBy(licenses, ({ holder }) => holder).values()]
    .flatMap((held) =>
      held.length === 1
        ? [held]
        : [...groupBy(held.sort(bestFirst), premisesKey).values()],
    )
    .flatMap(splitByKind)
    .map(toBusiness);
}
