import { MAX_PINS } from '../../../rules/businesses.js';
import { businessAt } from './index/rowJson.js';

const MOST_PIN_BYTES = 100_000;

// The first grid is about this many squares across the results.
const SQUARES_ACROSS = 32;
const SMALLEST_SQUARE_DEGREES = 2 ** -20;

/** `[west, south, east, north]` of rows that have positions, or null for none. */
export function boundsOf({ lats, lons }, rows) {
  if (rows.length === 0) return null;
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const row of rows) {
    bounds[0] = Math.min(bounds[0], lons[row]);
    bounds[1] = Math.min(bounds[1], lats[row]);
    bounds[2] = Math.max(bounds[2], lons[row]);
    bounds[3] = Math.max(bounds[3], lats[row]);
  }
  return bounds;
}

/** Yields the rows in ever larger groups: each alone, then by squares that double. */
function* groupings(index, rows) {
  if (rows.length <= MAX_PINS) {
    yield rows.toSorted((a, b) => a - b).map((row) => [row]);
  }
  const { lats, lons } = index;
  const [west, south, east, north] = boundsOf(index, rows);
  const fine = Math.max(east - west, north - south) / SQUARES_ACROSS;
  // A power of two, so that the squares stay put as the view moves.
  let side = 2 ** Math.ceil(Math.log2(Math.max(fine, SMALLEST_SQUARE_DEGREES)));
  for (; ; side *= 2) {
    const [left, bottom] = [west, south].map((edge) => Math.floor(edge / side));
    const squares = [];
    for (const row of rows) {
      const across = Math.floor(lons[row] / side) - left;
      const up = Math.floor(lats[row] / side) - bottom;
      (squares[up * (SQUARES_ACROSS + 2) + across] ??= []).push(row);
    }
    const groups = squares.filter(Boolean);
    if (groups.length <= MAX_PINS) yield groups;
  }
}

/** A group's pin is its first business's, so that a client may take it for just that. */
function pinOf({ cases, close, index }, group) {
  const first = group.reduce((a, b) => Math.min(a, b));
  const business = businessAt(index.json, first);
  return {
    id: business.id,
    tradeName: business.tradeName,
    type: business.type,
    address: business.address,
    city: business.city,
    county: business.county,
    lat: business.lat,
    lon: business.lon,
    locationPrecision: business.locationPrecision,
    status: business.status,
    violationCount: group.reduce((sum, row) => sum + cases.counts[row], 0),
    latestCase: group.length === 1 ? cases.latest[first] : undefined,
    count: group.length,
    bounds: group.length > 1 ? boundsOf(index, group) : undefined,
    closeMatch: close.includes(first) || undefined,
  };
}

/** `{"items": pins, ...rest}` as bytes, with as many pins as fit to stand for `rows`. */
export function pinsJson(results, rest) {
  for (const groups of groupings(results.index, results.rows)) {
    const items = groups.map((group) => pinOf(results, group));
    const body = Buffer.from(JSON.stringify({ items, ...rest }));
    if (body.length <= MOST_PIN_BYTES || items.length === 1) return body;
  }
}
