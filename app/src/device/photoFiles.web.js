import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { isSiteDataBlocked, memoryStorage } from './siteData.js';

// Data URLs by name, in IndexedDB.
const photos = isSiteDataBlocked
  ? memoryStorage()
  : createAsyncStorage('photos');

export const write = (name, base64) =>
  photos.setItem(name, `data:image/jpeg;base64,${base64}`);

export const read = async (name) =>
  (await photos.getItem(name))?.split(',')[1] ?? null;

export const remove = (name) => photos.removeMany([name]);

export const list = () => photos.getAllKeys();
