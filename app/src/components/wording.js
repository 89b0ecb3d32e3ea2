import { isRoughlyPlaced } from '../../../rules/businesses.js';
import { displayName } from '../../../rules/licensedNames.js';
import { formatNumber, joined } from '../formats.js';
import { t } from '../i18n.js';

const MILES_PER_KM = 0.621371;
const FEET_PER_MILE = 5280;
// Neither a pin nor a phone's position is surer than this.
const FEET_STEP = 50;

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

/** Only a distance from a position that `isFine`, to some meters, is given in feet. */
export function formatDistance(business, { isFine } = {}) {
  const { distanceKm, locationPrecision } = business;
  if (distanceKm == null) return undefined;
  const miles = distanceKm * MILES_PER_KM;
  if (isRoughlyPlaced(business)) {
    return t('search.aboutMiles', { miles: Math.max(1, Math.round(miles)) });
  }
  if (isFine && miles < 0.1) {
    const steps = Math.round((miles * FEET_PER_MILE) / FEET_STEP);
    return t('search.aboutFeet', { feet: Math.max(1, steps) * FEET_STEP });
  }
  return t(
    locationPrecision === 'address' ? 'search.miles' : 'search.aboutMiles',
    { miles: formatNumber(Math.max(1, Math.round(miles * 10)) / 10) },
  );
}
