import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import DeviceError from './DeviceError.js';
import { newId } from './ids.js';
import { deletePhoto, keepAsJpeg, readBase64 } from './photoFiles.js';
import { discardOriginal, openCamera, openLibrary } from './photoPicker.js';

export { deletePhoto, listPhotos, photoUri } from './photoFiles.js';
export { openAppSettings } from './photoPicker.js';

const JPEG = { longestSide: 2048, quality: 0.8 };

/**
 * Re-encodes every photo, however small, since that is what turns it upright
 * and drops its GPS tags. If one fails, none is kept.
 */
async function keepAll(originals, limit) {
  const names = [];
  try {
    for (const original of originals.slice(0, limit)) {
      const name = `${newId()}.jpg`;
      names.push(name);
      const size = await keepAsJpeg(original, name, JPEG);
      if (size > MAX_PHOTO_BYTES) throw new Error('The photo is too large.');
    }
    return names;
  } catch (error) {
    await Promise.allSettled(names.map(deletePhoto));
    throw new DeviceError('unusable', error);
  } finally {
    await Promise.allSettled(originals.map(discardOriginal));
  }
}

/**
 * Resolves to the kept photos' names, none if the user backs out. Rejects as
 * "denied", "no_camera" or "unusable".
 */
export const takePhoto = async () => keepAll(await openCamera(), 1);

/** Like `takePhoto`, for up to `limit` photos from the library. */
export const choosePhotos = async (limit) =>
  keepAll(await openLibrary(limit), limit);

/** The photo's bytes, or null if it is gone. */
export async function readPhoto(name) {
  const base64 = await readBase64(name);
  if (base64 === null) return null;
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < bytes.length; i++) bytes[i] = binary.charCodeAt(i);
  return bytes;
}
