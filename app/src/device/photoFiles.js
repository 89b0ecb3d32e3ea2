import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// The system may empty the cache folder at any time, and iOS moves the
// documents folder on an update, so only a photo's name is ever stored.
const folder = () => `${fs.dirs.DocumentDir}/photos`;
const pathOf = (name) => `${folder()}/${name}`;

const NO_EXTRA_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

/** Stores an upright JPEG with no metadata, and resolves to its size. */
export async function keepAsJpeg(uri, name, { longestSide, quality }) {
  const { path, size } = await ImageResizer.createResizedImage(
    uri,
    longestSide,
    longestSide,
    'JPEG',
    quality * 100,
    NO_EXTRA_ROTATION,
    CACHE_FOLDER,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  if (!(await fs.exists(folder()))) await fs.mkdir(folder());
  await fs.mv(path, pathOf(name));
  return size;
}

export const readBase64 = async (name) =>
  (await fs.exists(pathOf(name))) ? fs.readFile(pathOf(name), 'base64') : null;

export const photoUri = async (name) => `file://${pathOf(name)}`;

export async function deletePhoto(name) {
  if (await fs.exists(pathOf(name))) await fs.unlink(pathOf(name));
}

export const listPhotos = async () =>
  (await fs.exists(folder())) ? fs.ls(folder()) : [];
