import exifr from 'exifr';
import sharp from 'sharp';

/** What `gpsOf` reads from a test photo. */
export const PHOTO_GPS = { latitude: 30.25, longitude: -97.75 };
export const PHOTO_OWNER = 'Rosa Witness';

/** What `cornersOf` gives for a test photo that is the right way up. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

const COLORS = {
  blue: [0, 0, 255],
  green: [0, 255, 0],
  red: [255, 0, 0],
  yellow: [255, 255, 0],
};

// For each EXIF orientation, which upright corner is stored at the top left,
// top right, bottom left and bottom right.
const STORED_CORNERS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

const EXIF = {
  IFD0: { Artist: PHOTO_OWNER, Make: 'Testphone' },
  IFD3: {
    GPSLatitude: '30/1 15/1 0/1',
    GPSLatitudeRef: 'N',
    GPSLongitude: '97/1 45/1 0/1',
    GPSLongitudeRef: 'W',
  },
};

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:creator="${PHOTO_OWNER}"/></rdf:RDF></x:xmpmeta>`;

/**
 * A JPEG as a camera writes it: GPS tags, its owner's name, and pixels stored as
 * `orientation` says. `width` and `height` are those of the upright picture,
 * which has four colored quarters. `grain` (0 to 100) makes the file larger.
 */
export async function makePhoto({
  grain = 0,
  height = 48,
  orientation = 1,
  quality = 90,
  width = 64,
} = {}) {
  const corners = STORED_CORNERS[orientation].flatMap(
    (corner) => COLORS[UPRIGHT[corner]],
  );
  const size =
    orientation > 4 ? { height: width, width: height } : { height, width };
  const noise = { mean: 128, sigma: grain, type: 'gaussian' };
  const speckles = { create: { ...size, channels: 3, noise } };
  return sharp(Buffer.from(corners), {
    raw: { channels: 3, height: 2, width: 2 },
  })
    .resize({ ...size, fit: 'fill', kernel: 'nearest' })
    .composite(grain ? [{ blend: 'hard-light', input: speckles }] : [])
    .withExif(EXIF)
    .withXmp(XMP)
    .withMetadata({ orientation })
    .jpeg({ quality })
    .toBuffer();
}

/** A tiny JPEG whose header claims that each side has `side` pixels. */
export async function makePixelBomb(side) {
  const jpeg = await sharp(await makePhoto())
    .jpeg({ progressive: true })
    .toBuffer();
  const frame = jpeg.indexOf('ffc2', 0, 'hex');
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

/** The colors of an image's quarters as stored, with no regard to orientation. */
export async function cornersOf(image) {
  const pixels = await sharp(image)
    .resize(2, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3, 6, 9].map((at) =>
    UPRIGHT.find((name) =>
      COLORS[name].every((value, i) => Math.abs(value - pixels[at + i]) < 128),
    ),
  );
}

/** `{ latitude, longitude }`, or undefined when the image has no GPS tags. */
export const gpsOf = (image) => exifr.gps(Buffer.from(image));

/** The kinds of metadata that an image carries, such as `['exif', 'xmp']`. */
export async function metadataOf(image) {
  const found = await sharp(image).metadata();
  return ['exif', 'icc', 'iptc', 'orientation', 'xmp'].filter((k) => found[k]);
}
