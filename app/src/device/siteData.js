import { Platform } from 'react-native';

function isRefused() {
  try {
    globalThis.localStorage.getItem('');
    return false;
  } catch {
    return true;
  }
}

/** True in a browser that is set to block site data, where every storage throws. */
export const isSiteDataBlocked = Platform.OS === 'web' && isRefused();

/** What the app uses of AsyncStorage, for as long as it runs. */
export function memoryStorage() {
  const texts = new Map();
  return {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, texts.get(key)])),
    removeMany: async (keys) => keys.forEach((key) => texts.delete(key)),
    setItem: async (key, text) => void texts.set(key, text),
  };
}
