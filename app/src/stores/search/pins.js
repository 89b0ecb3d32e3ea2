// A pin may stand for a `count` of results, which lie within its `bounds`.

const NEAREST_TO_FRAME = 10;

export const countOf = (pins) =>
  pins.reduce((sum, { count = 1 }) => sum + count, 0);

/** The southwest and northeast corners of what a pin stands for. */
export function cornersOf({ bounds, lat, lon }) {
  const [west, south, east, north] = bounds ?? [lon, lat, lon, lat];
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/** `[west, south, east, north]` around all that the pins stand for. */
export function boxOf(pins) {
  const corners = pins.flatMap(cornersOf);
  const lats = corners.map(({ lat }) => lat);
  const lons = corners.map(({ lon }) => lon);
  return [Math.min, Math.max].flatMap((edge) => [edge(...lons), edge(...lats)]);
}

/** Whether it stands for places that lie apart. */
export function isSpread(pin) {
  const [a, b] = cornersOf(pin);
  return a.lat !== b.lat || a.lon !== b.lon;
}

/** The full matches if there are any; for "Near me", the user and the nearest of them. */
export function placesToFrame(pins, query) {
  const full = pins.filter(({ closeMatch }) => !closeMatch);
  const best = full.length > 0 ? full : [...pins];
  if (query?.lat == null) return best.flatMap(cornersOf);
  const gap = ({ lat, lon }) => Math.hypot(lat - query.lat, lon - query.lon);
  best.sort((a, b) => gap(a) - gap(b));
  const nearest = best
    .slice(0, NEAREST_TO_FRAME)
    .filter((_, at) => countOf(best.slice(0, at)) < NEAREST_TO_FRAME);
  return [query, ...nearest];
}
