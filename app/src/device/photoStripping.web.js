import { detectFormat, heic, jpeg } from 'picscrub';
import DeviceError from './DeviceError.js';

// The server turns the picture upright and converts its colors.
const KEPT = { preserveColorProfile: true, preserveOrientation: true };

const START_OF_SCAN = 0xffda;

// An Exif block, an XMP packet, or the header of a motion photo's video.
const METADATA = /MM\0\*\0\0\0|II\*\0.\0\0\0|<x:xmpmeta|mvhd.\0\0\0/s;

/** Phones append more pictures, or a video, each with a location of its own. */
function firstPicture(bytes) {
  const { offset } = jpeg
    .parseSegments(bytes)
    .find(({ marker }) => marker === START_OF_SCAN);
  const end = bytes.findIndex(
    (byte, i) => i > offset && byte === 0xd9 && bytes[i - 1] === 0xff,
  );
  return bytes.subarray(0, end + 1);
}

/** Undefined if the bytes are no JPEG. */
export const strippedJpeg = (bytes) =>
  detectFormat(bytes) === 'jpeg'
    ? jpeg.remove(firstPicture(bytes), KEPT)
    : undefined;

/** Undefined if the bytes are no HEIC. The library skips what it cannot place, so its work is checked. */
export function strippedHeic(bytes) {
  if (detectFormat(bytes) !== 'heic') return undefined;
  const stripped = heic.remove(bytes, KEPT);
  if (METADATA.test(new TextDecoder('latin1').decode(stripped))) {
    throw new DeviceError('needs_jpeg');
  }
  return stripped;
}
