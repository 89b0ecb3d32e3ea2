import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import { sizeWithin } from '../../../rules/photos.js';
import DeviceError from './DeviceError.js';

// Fetched at once, so that it is here when the connection no longer is.
const loadStripper = () => import('./photoStripping.web.js');
loadStripper().catch(() => {});

function paintedCanvas(size, color) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, size.width, size.height);
  return context;
}

/** A browser that resists fingerprinting hands back stripes, or white. */
function canReadCanvas() {
  const rgba = [30, 110, 190, 255];
  const { data } = paintedCanvas(
    { height: 4, width: 4 },
    `rgb(${rgba.slice(0, 3)})`,
  ).getImageData(0, 0, 4, 4);
  // Others only add noise that is too faint to see.
  return data.every((value, i) => Math.abs(value - rgba[i % 4]) < 8);
}

/** The browser decodes a photo upright, and a canvas carries no metadata. */
function reencode(image, { maxPixels, quality }) {
  const size = sizeWithin(image, maxPixels);
  const context = paintedCanvas(size, 'white');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.canvas.toDataURL('image/jpeg', quality);
}

const dataUrlOf = (bytes) =>
  new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(new Blob([bytes]));
  });

/** The file's own picture without its metadata, for the server to re-encode. */
async function strip(file, isDecoded) {
  const { strippedHeic, strippedJpeg } = await loadStripper();
  const original = new Uint8Array(await file.arrayBuffer());
  const bytes = strippedHeic(original) ?? (isDecoded && strippedJpeg(original));
  if (bytes && bytes.length <= MAX_PHOTO_BYTES) return dataUrlOf(bytes);
  if (isDecoded) throw new DeviceError('canvas_blocked');
  throw new DeviceError(bytes ? 'needs_jpeg' : 'unusable');
}

/** Resolves to a JPEG or HEIC with no metadata, in base64. */
export async function cleanPhoto(file, options) {
  const image = await createImageBitmap(file).catch(() => null);
  try {
    const dataUrl =
      image && canReadCanvas()
        ? reencode(image, options)
        : await strip(file, Boolean(image));
    return dataUrl.split(',')[1];
  } finally {
    image?.close();
  }
}
