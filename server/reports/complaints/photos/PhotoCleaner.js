import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { message } from '../../../../rules/messages/message.js';
import { longestSideWithin, MAX_MEGAPIXELS } from '../../../../rules/photos.js';
import { invalidInput } from '../../../platform/problems.js';
import { profileOfHeic, withProfile } from './colorProfile.js';

const ORDINARY_MEGAPIXELS = 25;
const STORED_PIXELS = 14e6;
export const STORED_BYTES = 1.5e6;
const AT_ONCE_PER_ADDRESS = 2;

sharp.cache(false);

const refusal = (cause) => invalidInput({ photos: cause });
const wrongType = () => refusal('photos.wrongType');
const damaged = (index) =>
  refusal(message('photos.damaged', { number: index + 1 }));

// Read here so that no decoder of another format ever sees the bytes.
const hasKnownSignature = (bytes) =>
  bytes.toString('hex', 0, 3) === 'ffd8ff' ||
  bytes.toString('latin1', 4, 8) === 'ftyp';

/** Judges a photo by its header, without decoding it. */
async function inspect(bytes, index) {
  if (!hasKnownSignature(bytes)) throw wrongType();
  const { compression, format, height, icc, width } = await sharp(bytes, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => Promise.reject(damaged(index)));
  const isHeic = compression === 'hevc';
  if (format !== 'jpeg' && !isHeic) throw wrongType();
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw refusal(message('photos.tooManyPixels', { max: MAX_MEGAPIXELS }));
  }
  return { bytes, icc, index, isHeic, megapixels, size: { height, width } };
}

function shrink(image, size, pixels = STORED_PIXELS) {
  const side = longestSideWithin(size, pixels);
  return image.autoOrient().resize(side, side, { fit: 'inside' });
}

// sharp converts to sRGB, and writes no metadata unless it is asked to. Optimized
// coding would save a seventh of the bytes for nearly twice the time.
const encode = (image) =>
  image.jpeg({ optimizeCoding: false, quality: 85 }).toBuffer();

/** Gives up quality first and pixels only then, which keeps small print legible. */
async function compress(original, size) {
  let jpeg = original;
  let pixels = Math.min(size.width * size.height, STORED_PIXELS);
  while (jpeg.length > STORED_BYTES) {
    const smaller = shrink(sharp(original), size, pixels);
    jpeg = await smaller.jpeg({ quality: 65 }).toBuffer();
    pixels *= (0.95 * STORED_BYTES) / jpeg.length;
  }
  return jpeg;
}

/** Turns uploads into upright JPEGs with no metadata, off the main thread. */
export default class PhotoCleaner {
  // sharp works on libuv's four threads, which files and DNS need too.
  #anyTurn = pLimit(3);
  // A HEIC or a huge JPEG takes hundreds of megabytes to decode.
  #heavyTurn = pLimit(1);
  // Each address queues on its own first, so those two take the addresses in turn.
  #addressTurns = new Map();
  #heicWorkers = new Piscina({
    filename: new URL('./heicWorker.js', import.meta.url).href,
    idleTimeout: 5000,
    maxThreads: 1,
    minThreads: 0,
  });

  /** Resolves to the JPEGs in order, or throws the 400 for `photos`. */
  async clean(uploads, address) {
    const photos = await Promise.all(uploads.map(inspect));
    return Promise.all(
      photos.map((photo) => {
        const convert = () => this.#anyTurn(() => this.#convert(photo));
        const isHeavy = photo.isHeic || photo.megapixels > ORDINARY_MEGAPIXELS;
        return this.#inTurn(address, () =>
          isHeavy ? this.#heavyTurn(convert) : convert(),
        );
      }),
    );
  }

  close() {
    return this.#heicWorkers.destroy();
  }

  async #inTurn(address, work) {
    const turns = this.#addressTurns;
    const queue = turns.get(address) ?? {
      length: 0,
      turn: pLimit(AT_ONCE_PER_ADDRESS),
    };
    turns.set(address, queue);
    queue.length += 1;
    try {
      return await queue.turn(work);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) turns.delete(address);
    }
  }

  async #convert(photo) {
    try {
      // Cameras write JPEGs that draw warnings from a decoder and look fine.
      const image = photo.isHeic
        ? await this.#openHeic(photo)
        : shrink(sharp(photo.bytes, { failOn: 'error' }), photo.size);
      return await compress(await encode(image), photo.size);
    } catch {
      throw damaged(photo.index);
    }
  }

  async #openHeic(photo) {
    const { bytes, size } = photo;
    const pixels = await this.#heicWorkers.run({ bytes, size });
    const image = shrink(
      sharp(pixels, { raw: { ...size, channels: 4 } }),
      size,
    );
    const profile = await profileOfHeic(photo);
    return profile ? withProfile(image, profile) : image;
  }
}
