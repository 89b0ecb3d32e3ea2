import dayjs from 'dayjs';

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

export const PERMIT_TAGS = {
  active: { text: 'Active', tone: 'good' },
  cancelled: { icon: 'cancel', text: 'Cancelled', tone: 'plain' },
  expired: { icon: 'event-busy', text: 'Expired', tone: 'plain' },
  suspended: { icon: 'pause-circle-filled', text: 'Suspended', tone: 'bad' },
};

export const REPORT_TAGS = {
  closed: { icon: 'task-alt', text: 'Closed', tone: 'plain' },
  failed: { text: 'Not sent', tone: 'bad' },
  queued: { icon: 'schedule', text: 'Queued', tone: 'warning' },
  received: { icon: 'inbox', text: 'Received', tone: 'info' },
  submitted: { text: 'Submitted', tone: 'good' },
  under_review: { icon: 'find-in-page', text: 'Under review', tone: 'info' },
};

export const joined = (parts, separator = ', ') =>
  parts.filter(Boolean).join(separator);

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

export const formatDay = (day) => dayjs(day).format('MMM D, YYYY');

export const streetAndCity = ({ address, city, state = 'TX' }) =>
  joined([address, city, state !== 'TX' && state]);

export function formatDistance({ distanceKm, locationPrecision }) {
  if (distanceKm == null) return undefined;
  const miles = distanceKm * MILES_PER_KM;
  return locationPrecision === 'address'
    ? `${miles.toFixed(1)} mi`
    : `about ${Math.max(1, Math.round(miles))} mi`;
}
