import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { cachedFiles, cachePath, deleteCachedFiles } from './cacheFolder.js';
import DeviceError from './DeviceError.js';

const { fs } = BlobUtil;

const ERROR_CODES = { camera_unavailable: 'no_camera', permission: 'denied' };

// On Android the picker's files are in our cache folder. It copies a library photo
// twice, and names only one of the copies.
const PICKERS_FILES = /^rn_image_picker_lib_temp_/;
const CAMERA_MARK = 'camera-open';

/** Each is `{ uri, width, height }`. */
function originalsOf({ assets = [], errorCode, errorMessage }) {
  if (!errorCode) return assets;
  throw new DeviceError(ERROR_CODES[errorCode] ?? 'unusable', errorMessage);
}

export async function openCamera() {
  await discardOriginals([]);
  await fs.writeFile(cachePath(CAMERA_MARK), '', 'utf8');
  return originalsOf(
    await launchCamera({ mediaType: 'photo', saveToPhotos: false }),
  );
}

export const openLibrary = async (selectionLimit) =>
  originalsOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit }));

/**
 * Android's camera is another app, which fills an empty file in our cache folder.
 * If this app is killed meanwhile, the picker drops the result and leaves the file.
 * Without the camera's mark, a file that was left is not the camera's.
 */
export async function abandonedOriginals() {
  if (!(await fs.exists(cachePath(CAMERA_MARK)))) return [];
  const originals = [];
  for (const path of await cachedFiles(PICKERS_FILES)) {
    if ((await fs.stat(path)).size > 0)
      originals.push({ uri: `file://${path}` });
  }
  return originals;
}

/** Deletes every copy that the picker made, since they still have their GPS tags. */
export async function discardOriginals(originals) {
  // Android's picker can also hand over the user's own file, so no name of its is used.
  const named = Platform.OS === 'ios' ? originals : [];
  await Promise.allSettled([
    ...named.map(({ uri }) =>
      fs.unlink(decodeURIComponent(uri.replace('file://', ''))),
    ),
    deleteCachedFiles(PICKERS_FILES),
    fs.unlink(cachePath(CAMERA_MARK)),
  ]);
}

export const openAppSettings = () => Linking.openSettings();
