import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PALETTE } from '../theme.js';

// Data URLs by name, in IndexedDB.
const photos = createAsyncStorage('photos');

const base64Of = (dataUrl) => dataUrl.slice(dataUrl.indexOf(',') + 1);

/** The browser decodes a photo upright, and a canvas carries no metadata. */
export async function keepAsJpeg(file, name, { longestSide, quality }) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);

  const context = canvas.getContext('2d');
  context.fillStyle = PALETTE.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();

  const dataUrl = canvas.toDataURL('image/jpeg', quality);
  await photos.setItem(name, dataUrl);
  return atob(base64Of(dataUrl)).length;
}

export async function readBase64(name) {
  const dataUrl = await photos.getItem(name);
  return dataUrl && base64Of(dataUrl);
}

export const photoUri = (name) => photos.getItem(name);

export const deletePhoto = (name) => photos.removeItem(name);

export const listPhotos = () => photos.getAllKeys();
