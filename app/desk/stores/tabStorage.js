import { isSiteDataBlocked } from '../../src/shared.js';

const storage = isSiteDataBlocked ? undefined : sessionStorage;

/** JSON values by key, which outlast a reload and end with the tab. */
export default {
  clear: () => storage?.clear(),
  /** Null when there is none. */
  get: (key) => JSON.parse(storage?.getItem(key) ?? null),
  set: (key, value) => storage?.setItem(key, JSON.stringify(value)),
};
