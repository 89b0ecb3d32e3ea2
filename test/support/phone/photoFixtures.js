import { readFileSync } from 'node:fs';
import exifr from 'exifr';
import sharp from 'sharp';

// One picture, wider than tall, with another color in each corner.
export const UPRIGHT = {
  corners: ['red', 'green', 'blue', 'yellow'],
  isWide: true,
};

const COLORS = { '001': 'blue', '010': 'green', 100: 'red', 110: 'yellow' };

const PICTURE =
  Buffer.from(`<svg viewBox="0 0 2 2" width="120" height="80" preserveAspectRatio="none">
  <path d="M0 0h1v1H0z" fill="#f00"/><path d="M1 0h1v1H1z" fill="#0f0"/>
  <path d="M0 1h1v1H0z" fill="#00f"/><path d="M1 1h1v1H1z" fill="#ff0"/></svg>`);

const GPS = {
  GPSLatitude: '30/1 16/1 2/1',
  GPSLatitudeRef: 'N',
  GPSLongitude: '97/1 44/1 35/1',
  GPSLongitudeRef: 'W',
};

// How a camera stores the picture under each EXIF orientation.
const STORED_AS = {
  1: { angle: 0 },
  2: { angle: 0, isMirrored: true },
  3: { angle: 180 },
  4: { angle: 180, isMirrored: true },
  5: { angle: 270, isMirrored: true },
  6: { angle: 270 },
  7: { angle: 90, isMirrored: true },
  8: { angle: 90 },
};

export const ORIENTATIONS = Object.keys(STORED_AS).map(Number);

/** A JPEG with GPS tags and the camera's make. */
export async function cameraPhoto({ orientation = 1, width = 120 } = {}) {
  const { angle, isMirrored = false } = STORED_AS[orientation];
  const picture = await sharp(PICTURE)
    .resize(width)
    .flop(isMirrored)
    .jpeg()
    .toBuffer();
  return sharp(picture)
    .rotate(angle)
    .withExif({ IFD0: { Make: 'Example Camera' }, IFD3: GPS })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** The picture as a HEIC, padded to a size with an empty box. */
export function heicPhoto(size) {
  const heic = readFileSync('test/support/phone/corners.heic');
  const padding = Buffer.alloc(size - heic.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([heic, padding]);
}

/** What a viewer that ignores EXIF sees. Compare it with `UPRIGHT`. */
export async function appearance(bytes) {
  const { height, width } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .raw()
    .toBuffer();
  const colorAt = (start) =>
    COLORS[
      pixels
        .subarray(start, start + 3)
        .map((value) => value >> 7)
        .join('')
    ];
  return { corners: [0, 3, 6, 9].map(colorAt), isWide: width > height };
}

export const exifOf = (bytes) => exifr.parse(Buffer.from(bytes));
