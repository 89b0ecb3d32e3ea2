import * as z from 'zod';
import {
  countCharacters,
  latitude,
  line,
  longitude,
  numberBetween,
  oneOf,
  optional,
  pageNumber,
  yesOrNo,
} from './fields.js';
import { message } from './messages/message.js';

export const BUSINESS_TYPES = [
  'bar',
  'restaurant',
  'liquor_store',
  'brewery',
  'distillery',
  'winery',
  'convenience_store',
  'grocery',
  'sports_venue',
  'distributor',
  'other',
];

/** Best first: a business shows the status of its best permit. */
export const PERMIT_STATUSES = ['active', 'suspended', 'expired', 'cancelled'];

export const LOCATION_PRECISIONS = ['address', 'street', 'zip', 'city', 'none'];

/** Whether its pin is only the center of its ZIP code or its city. */
export const isRoughlyPlaced = ({ locationPrecision }) =>
  locationPrecision === 'zip' || locationPrecision === 'city';

export const PAGE_SIZE = 25;
export const MAX_PINS = 500;
export const NEAR_RADIUS_KM = 40;
export const QUERY_LENGTH = { max: 200, min: 2 };

export const bestPermitStatus = (permits) =>
  PERMIT_STATUSES.find((status) =>
    permits.some((permit) => permit.status === status),
  );

const NEAR_ME = /(?:^|[\s,]+)(?:near me|nearby|cerca de m[ií])[\s.!?]*$/i;

/** "bars near me" -> "bars" */
export const withoutNearMe = (text) => text.replace(NEAR_ME, '');

const SHORT_QUERY = message('requests.shortQuery', { min: QUERY_LENGTH.min });

const queryText = line(SHORT_QUERY, QUERY_LENGTH.max).refine(
  (text) => countCharacters(text) >= QUERY_LENGTH.min,
  SHORT_QUERY,
);

const corners = z.tuple([longitude, latitude, longitude, latitude]);

const bbox = z
  .string('requests.bbox')
  .transform((text) => corners.safeParse(text.split(',')).data)
  .refine((box) => box && box[1] <= box[3], 'requests.bbox')
  .describe('west,south,east,north');

export const citySearchSchema = z.object({ q: queryText });

/** Check `positionErrors` too. */
export const searchSchema = z.object({
  q: optional(queryText).describe(
    'Words of a name, an alias, an owner, a street, a city, a ZIP or a type, or a permit number. The last word may be unfinished, and a word may have one typo; only the first 16 count. A text that is only a city or a plural type, or both, lists them. With under five full matches, close ones follow.',
  ),
  type: optional(oneOf(BUSINESS_TYPES)),
  city: optional(line('requests.city', 100)).describe(
    'A name or a ZIP. With no state, it is in Texas.',
  ),
  lat: optional(latitude).describe(
    'With lon: keeps what is within radiusKm, nearest first. A business that is placed only by its ZIP or city ranks as if at least 1 km away.',
  ),
  lon: optional(longitude),
  radiusKm: optional(numberBetween(0, NEAR_RADIUS_KM)),
  match: optional(oneOf(['name'])).describe(
    'Reads q as words, even if it names a city or a type.',
  ),
  status: optional(oneOf(['active'])).describe(
    'Keeps the businesses that have an active permit.',
  ),
  hasViolations: optional(yesOrNo).describe(
    'Keeps the businesses that have a public case.',
  ),
  sort: optional(oneOf(['newestCase'])).describe(
    'By the date of the latest public case, in place of distance or best match.',
  ),
  bbox: optional(bbox),
  page: optional(pageNumber),
});

export const fullAddress = ({ address, city, state, zip }) =>
  [address, city, [state, zip].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(', ');
