/**
 * Storage whose calls run one at a time, so that an older write never lands on
 * top of a newer one.
 */
export default function inOrder(storage) {
  let last = Promise.resolve();
  const queued =
    (method) =>
    (...args) => {
      const result = last.then(() => storage[method](...args));
      last = result.catch(() => {});
      return result;
    };
  return {
    entries: queued('entries'),
    get: queued('get'),
    remove: queued('remove'),
    set: queued('set'),
  };
}

/** For a write that is a convenience: what it holds is still in memory, or on the server. */
export const bestEffort = (write) => write.catch(() => {});
