import { displayName } from '../../../rules/licensedNames.js';
import { joined } from '../formats.js';

const MILES_PER_KM = 0.621371;

export const TYPE_ICONS = {
  bar: 'local-bar',
  brewery: 'sports-bar',
  convenience_store: 'local-convenience-store',
  distillery: 'science',
  distributor: 'local-shipping',
  grocery: 'local-grocery-store',
  liquor_store: 'liquor',
  other: 'storefront',
  restaurant: 'restaurant',
  sports_venue: 'stadium',
  winery: 'wine-bar',
};

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

export const streetAndCity = ({ address, city, state = 'TX' }) =>
  joined([displayName(address), displayName(city), state !== 'TX' && state]);

export function formatDistance({ distanceKm, locationPrecision }) {
  if (distanceKm == null) return undefined;
  const miles = distanceKm * MILES_PER_KM;
  return locationPrecision === 'address'
    ? `${miles.toFixed(1)} mi`
    : `about ${Math.max(1, Math.round(miles))} mi`;
}
