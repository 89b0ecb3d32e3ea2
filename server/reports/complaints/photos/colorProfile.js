import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

// A HEIC either holds an ICC profile or names its primaries: 12 is Display P3.
const NAMES_DISPLAY_P3 = Buffer.from('colrnclx\0\x0c');

// The signature and the header chunk.
const PNG_HEAD_BYTES = 33;

async function displayP3() {
  const dot = { background: 'black', channels: 3, height: 1, width: 1 };
  const png = sharp({ create: dot }).withIccProfile('p3').png();
  return (await sharp(await png.toBuffer()).metadata()).icc;
}

/** The ICC profile of a HEIC's pixels, or undefined if they are sRGB. */
export const profileOfHeic = async ({ bytes, icc }) =>
  icc ?? (bytes.includes(NAMES_DISPLAY_P3) ? displayP3() : undefined);

function profileChunk(icc) {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

/**
 * The image, marked as having that profile. sharp converts colors only from a
 * profile that it reads in a file, so the pixels pass through an unpacked PNG.
 */
export async function withProfile(image, icc) {
  const png = await image.removeAlpha().png({ compressionLevel: 0 }).toBuffer();
  return sharp(
    Buffer.concat([
      png.subarray(0, PNG_HEAD_BYTES),
      profileChunk(icc),
      png.subarray(PNG_HEAD_BYTES),
    ]),
  );
}
