import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { longestSideWithin } from '../../../rules/photos.js';

const NO_EXTRA_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

// For a photo whose size the picker did not give.
const CAMERA_SIZE = { height: 3000, width: 4000 };

/** Resolves to an upright JPEG with no metadata, in base64. */
export async function cleanPhoto(original, { maxPixels, quality }) {
  const size = original.width > 0 ? original : CAMERA_SIZE;
  const side = longestSideWithin(size, maxPixels);
  const { path } = await ImageResizer.createResizedImage(
    original.uri,
    side,
    side,
    'JPEG',
    quality * 100,
    NO_EXTRA_ROTATION,
    CACHE_FOLDER,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  try {
    return await BlobUtil.fs.readFile(path, 'base64');
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}
