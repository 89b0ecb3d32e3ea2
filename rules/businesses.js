import * as z from 'zod';
import {
  countCharacters,
  latitude,
  line,
  longitude,
  numberBetween,
  optional,
  pageNumber,
} from './fields.js';

export const BUSINESS_TYPES = {
  bar: 'Bar',
  restaurant: 'Restaurant',
  liquor_store: 'Liquor store',
  brewery: 'Brewery',
  distillery: 'Distillery',
  winery: 'Winery',
  convenience_store: 'Convenience store',
  grocery: 'Grocery',
  sports_venue: 'Sports venue',
  distributor: 'Distributor',
  other: 'Other',
};

/** Best first: a business shows the status of its best permit. */
export const PERMIT_STATUSES = ['active', 'suspended', 'expired', 'cancelled'];

export const LOCATION_PRECISIONS = ['address', 'zip', 'city', 'none'];

export const PAGE_SIZE = 25;
export const MAX_PINS = 2000;
export const NEAR_RADIUS_KM = 40;
export const QUERY_LENGTH = { max: 200, min: 2 };

export const bestPermitStatus = (permits) =>
  PERMIT_STATUSES.find((status) =>
    permits.some((permit) => permit.status === status),
  );

const SHORT_QUERY = `Type at least ${QUERY_LENGTH.min} characters.`;

/** Check `positionErrors` too. */
export const searchSchema = z.object({
  q: optional(
    line(SHORT_QUERY, QUERY_LENGTH.max).refine(
      (text) => countCharacters(text) >= QUERY_LENGTH.min,
      SHORT_QUERY,
    ),
  ),
  type: optional(
    z.enum(
      Object.keys(BUSINESS_TYPES),
      `Use one of: ${Object.keys(BUSINESS_TYPES).join(', ')}.`,
    ),
  ),
  city: optional(line('Enter a city.', 100)),
  lat: optional(latitude),
  lon: optional(longitude),
  radiusKm: optional(numberBetween(0, NEAR_RADIUS_KM)),
  match: optional(z.literal('name', 'Use "name", or leave it out.')),
  page: optional(pageNumber),
});

export const fullAddress = ({ address, city, state, zip }) =>
  [address, city, [state, zip].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(', ');
