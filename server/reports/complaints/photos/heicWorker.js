import decode from 'heic-decode';
import { Piscina } from 'piscina';

const fits = (image, { height, width }) =>
  image.width === width && image.height === height;

/**
 * Decodes the image of the size that was checked, turned as the file says.
 * The pixels (RGBA) are moved to the caller, not copied.
 */
export default async function decodeHeic({ bytes, size }) {
  const images = await decode.all({ buffer: bytes });
  try {
    const { data } = await images.find((image) => fits(image, size)).decode();
    return Piscina.move(data);
  } finally {
    images.dispose();
  }
}
