import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values by key. Keep each small: Android cannot read back 2 MB. */
export default {
  /** `[key, value]` pairs, in the order of their keys. */
  async entries(prefix) {
    const allKeys = await AsyncStorage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(prefix)).sort();
    if (keys.length === 0) return [];
    const texts = await AsyncStorage.getMany(keys);
    return keys
      .filter((key) => texts[key] != null)
      .map((key) => [key, JSON.parse(texts[key])]);
  },

  /** Null when there is none. */
  get: async (key) => JSON.parse(await AsyncStorage.getItem(key)),

  async remove(...keys) {
    if (keys.length > 0) await AsyncStorage.removeMany(keys);
  },

  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value ?? null)),
};
