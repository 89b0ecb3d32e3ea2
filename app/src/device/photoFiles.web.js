import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Data URLs by name, in IndexedDB.
const photos = createAsyncStorage('photos');

export const write = (name, base64) =>
  photos.setItem(name, `data:image/jpeg;base64,${base64}`);

export const read = async (name) =>
  (await photos.getItem(name))?.split(',')[1] ?? null;

export const remove = (name) => photos.removeItem(name);

export const list = () => photos.getAllKeys();
