import { displayName } from '../../../rules/licensedNames.js';
import { formatNumber, joined } from '../formats.js';
import { t } from '../i18n.js';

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

export const streetAndCity = ({ address, city, state = 'TX' }) =>
  joined([displayName(address), displayName(city), state !== 'TX' && state]);

export const formatCases = (count) => count > 0 && t('search.cases', { count });

export function formatDistance({ distanceKm, locationPrecision }) {
  if (distanceKm == null) return undefined;
  const miles = distanceKm * MILES_PER_KM;
  return locationPrecision === 'address'
    ? t('search.miles', { miles: formatNumber(Math.round(miles * 10) / 10) })
    : t('search.aboutMiles', { miles: Math.max(1, Math.round(miles)) });
}
