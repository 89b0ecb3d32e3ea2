// The tab's own storage outlasts a reload, and ends with the tab. A browser that
// blocks site data throws at the first touch of it, and then nothing is kept.

function open() {
  try {
    return sessionStorage;
  } catch {
    return undefined;
  }
}

const storage = open();

/** JSON values by key. */
export default {
  clear: () => storage?.clear(),
  /** Null when there is none. */
  get: (key) => JSON.parse(storage?.getItem(key) ?? null),
  isBlocked: !storage,
  set: (key, value) => storage?.setItem(key, JSON.stringify(value)),
};
