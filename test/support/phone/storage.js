import { state } from './state.js';

// Android's cursor window.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function read(key) {
  const value = state.storage.get(key) ?? null;
  if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return [key, value];
}

export const RNAsyncStorage = {
  legacy_getAllKeys: async () => [...state.storage.keys()],
  legacy_multiGet: async (keys) => keys.map(read),
  async legacy_multiRemove(keys) {
    for (const key of keys) state.storage.delete(key);
  },
  async legacy_multiSet(pairs) {
    if (state.isStorageFull) throw new Error('database or disk is full');
    for (const [key, value] of pairs) state.storage.set(key, value);
  },
};
