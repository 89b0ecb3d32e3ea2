import AsyncStorage from '@react-native-async-storage/async-storage';
import { isSiteDataBlocked, memoryStorage } from './siteData.js';

/** JSON values by key. Keep each small: Android cannot read back 2 MB. */
export const jsonIn = (texts) => ({
  /** `[key, value]` pairs, in the order of their keys. */
  async entries(prefix) {
    const allKeys = await texts.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(prefix)).sort();
    if (keys.length === 0) return [];
    const found = await texts.getMany(keys);
    return keys
      .filter((key) => found[key] != null)
      .map((key) => [key, JSON.parse(found[key])]);
  },

  /** Null when there is none. */
  get: async (key) => JSON.parse(await texts.getItem(key)),

  async remove(...keys) {
    if (keys.length > 0) await texts.removeMany(keys);
  },

  set: (key, value) => texts.setItem(key, JSON.stringify(value ?? null)),
});

export default jsonIn(isSiteDataBlocked ? memoryStorage() : AsyncStorage);
