const isObject = (value) => typeof value === 'object' && value !== null;

/** `now`, less the fields that `before` did not have: a release may add some. */
export function within(before, now) {
  if (!isObject(before) || !isObject(now)) return now;
  if (Array.isArray(now)) return now.map((one, at) => within(before[at], one));
  return Object.fromEntries(
    Object.keys(before).map((name) => [name, within(before[name], now[name])]),
  );
}
