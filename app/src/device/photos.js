import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import DeviceError from './DeviceError.js';
import { newId } from './ids.js';
import { cleanPhoto } from './photoCleaning.js';
import {
  abandonedOriginals,
  discardOriginals,
  openCamera,
  openLibrary,
} from './photoPicker.js';
import { holdPhoto } from './photoStore.js';

export { openAppSettings } from './photoPicker.js';
export {
  deletePhotos,
  forgetUnsavedPhotos,
  listPhotos,
  photoUri,
  readPhoto,
  savePhoto,
  unsavePhoto,
} from './photoStore.js';

const JPEG = { maxPixels: 2048 * 1536, quality: 0.8 };

/** Every photo is cleaned, however small, since that is what drops its GPS tags. */
async function hold(original) {
  if (original.type?.startsWith('video/')) throw new DeviceError('video');
  const base64 = await cleanPhoto(original, JPEG);
  if (!base64 || atob(base64).length > MAX_PHOTO_BYTES) {
    throw new DeviceError('unusable');
  }
  const name = `${newId()}.jpg`;
  holdPhoto(name, base64);
  return name;
}

async function holdAll(originals, limit) {
  const names = [];
  const leftOut = [];
  for (const original of originals) {
    try {
      if (names.length >= limit) throw new DeviceError('too_many');
      names.push(await hold(original));
    } catch (error) {
      leftOut.push({
        cause: error instanceof DeviceError ? error.code : 'unusable',
        fileName: original.name ?? original.fileName,
      });
    }
  }
  return { leftOut, names };
}

/** However a pick ends, it leaves no original behind. */
async function pick(open, limit) {
  let originals = [];
  try {
    originals = await open(limit);
    return await holdAll(originals, limit);
  } finally {
    await discardOriginals(originals);
  }
}

/**
 * Resolves to the `names` of the new photos, which are not yet saved, and to the
 * `{ cause, fileName }` of those `leftOut`. Rejects as "denied", "no_camera" or "unusable".
 */
export const takePhoto = () => pick(openCamera, 1);

/** Like `takePhoto`, for up to `limit` photos from the library. */
export const choosePhotos = (limit) => pick(openLibrary, limit);

/** Like `choosePhotos`, from what the camera took while the app was dead. */
export const recoverPhotos = (limit) => pick(abandonedOriginals, limit);
