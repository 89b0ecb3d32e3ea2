import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

export const cachePath = (name) => `${fs.dirs.CacheDir}/${name}`;

/** The paths of the cache folder's files whose names match. */
export const cachedFiles = async (pattern) =>
  (await fs.ls(fs.dirs.CacheDir))
    .filter((name) => pattern.test(name))
    .map(cachePath);

export const deleteCachedFiles = async (pattern) =>
  Promise.all((await cachedFiles(pattern)).map((path) => fs.unlink(path)));
