import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { invalidInput } from '../../../platform/problems.js';

const MAX_MEGAPIXELS = 100;
const ORDINARY_MEGAPIXELS = 25;
const STORED_SIDE = 4096;

sharp.cache(false);

const refusal = (message) => invalidInput({ photos: message });
const wrongType = () => refusal('Each photo must be a JPEG or HEIC image.');
const damaged = () => refusal('A photo is damaged or cut short.');

// Read here so that no decoder of another format ever sees the bytes.
const hasKnownSignature = (bytes) =>
  bytes.toString('hex', 0, 3) === 'ffd8ff' ||
  bytes.toString('latin1', 4, 8) === 'ftyp';

/** Judges a photo by its header, without decoding it. */
async function inspect(bytes) {
  if (!hasKnownSignature(bytes)) throw wrongType();
  const { compression, format, height, width } = await sharp(bytes, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  const isHeic = compression === 'hevc';
  if (format !== 'jpeg' && !isHeic) throw wrongType();
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw refusal(`A photo cannot be over ${MAX_MEGAPIXELS} megapixels.`);
  }
  return { bytes, isHeic, megapixels, size: { height, width } };
}

// sharp writes no metadata unless it is asked to. Optimized coding would save a
// seventh of the bytes for nearly twice the time.
const encode = (image) =>
  image
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ optimizeCoding: false, quality: 85 })
    .toBuffer();

/** Turns uploads into upright JPEGs with no metadata, off the main thread. */
export default class PhotoCleaner {
  // sharp works on libuv's four threads, which files and DNS need too.
  #anyTurn = pLimit(3);
  // A HEIC or a huge JPEG takes hundreds of megabytes to decode.
  #heavyTurn = pLimit(1);
  #heicWorkers = new Piscina({
    filename: new URL('./heicWorker.js', import.meta.url).href,
    idleTimeout: 5000,
    maxThreads: 1,
    minThreads: 0,
  });

  /** Resolves to the JPEGs in order, or throws the 400 for `photos`. */
  async clean(uploads) {
    const photos = await Promise.all(uploads.map(inspect));
    return Promise.all(
      photos.map((photo) => {
        const convert = () => this.#anyTurn(() => this.#convert(photo));
        const isHeavy = photo.isHeic || photo.megapixels > ORDINARY_MEGAPIXELS;
        return isHeavy ? this.#heavyTurn(convert) : convert();
      }),
    );
  }

  close() {
    return this.#heicWorkers.destroy();
  }

  async #convert({ bytes, isHeic, size }) {
    try {
      // Cameras write JPEGs that draw warnings from a decoder and look fine.
      if (!isHeic) return await encode(sharp(bytes, { failOn: 'error' }));
      const pixels = await this.#heicWorkers.run({ bytes, size });
      return await encode(sharp(pixels, { raw: { ...size, channels: 4 } }));
    } catch {
      throw damaged();
    }
  }
}
