import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { isAndroid } from './events.js';
import { cacheFolder, state } from './state.js';

const sizeOf = (file) =>
  jest
    .requireActual('sharp')(file)
    .metadata()
    .catch(() => ({ height: -1, width: -1 }));

/** The picker copies the bytes as they are, and calls any of them a JPEG. */
async function toAsset(bytes) {
  const prefix = isAndroid() ? 'rn_image_picker_lib_temp_' : '';
  const fileName = `${prefix}${randomUUID()}.jpg`;
  const file = path.join(cacheFolder(), fileName);
  writeFileSync(file, bytes);
  const uri = pathToFileURL(file).href;
  const { height, width } = await sizeOf(file);
  return { fileName, height, type: 'image/jpg', uri, width };
}

async function pick({ copiesTwice } = {}) {
  const photos = state.photos.splice(0);
  if (copiesTwice) await Promise.all(photos.map(toAsset));
  return photos.length > 0
    ? { assets: await Promise.all(photos.map(toAsset)) }
    : { didCancel: true };
}

const CAMERA_ERRORS = { denied: 'permission', missing: 'camera_unavailable' };

export const ImagePicker = {
  async launchCamera(options, callback) {
    const errorCode = CAMERA_ERRORS[state.camera];
    const result = errorCode ? { errorCode } : await pick();
    if (state.camera !== 'kills') callback(result);
  },
  // Android's older pickers ignore `selectionLimit`, and so does this. Its library
  // makes a second copy of each photo while it looks for the original's path.
  launchImageLibrary: (options, callback) =>
    pick({ copiesTwice: isAndroid() }).then(callback),
};

/** Both platforms choose the decoder by the bytes, and apply the orientation. */
async function decode(bytes) {
  const sharp = jest.requireActual('sharp');
  const { compression } = await sharp(bytes).metadata();
  if (compression !== 'hevc') return sharp(bytes).autoOrient();
  const { data, height, width } = await jest.requireActual('heic-decode')({
    buffer: bytes,
  });
  return sharp(Buffer.from(data), { raw: { channels: 4, height, width } });
}

const FITS = { contain: 'inside', cover: 'outside', stretch: 'fill' };

export const ImageResizer = {
  async createResizedImage(
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  ) {
    const image = await decode(readFileSync(new URL(uri)));
    const name = `${randomUUID()}.${isAndroid() ? format : 'jpg'}`;
    const file = path.join(outputPath ?? cacheFolder(), name);
    const info = await (keepMeta ? image.keepExif() : image)
      .rotate(rotation)
      .resize(width, height, {
        fit: FITS[mode],
        withoutEnlargement: onlyScaleDown,
      })
      .toFormat(format.toLowerCase(), { quality })
      .toFile(file);
    return { ...info, name, path: file, uri: pathToFileURL(file).href };
  },
};
