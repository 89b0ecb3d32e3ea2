import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import DeviceError from './DeviceError.js';

const { fs } = BlobUtil;

const ERROR_CODES = { camera_unavailable: 'no_camera', permission: 'denied' };
const ANDROID_PREFIX = 'rn_image_picker_lib_temp_';

/** Each is `{ uri, width, height }`. */
function originalsOf({ assets = [], errorCode, errorMessage }) {
  if (!errorCode) return assets;
  throw new DeviceError(ERROR_CODES[errorCode] ?? 'unusable', errorMessage);
}

export const openCamera = async () =>
  originalsOf(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));

export const openLibrary = async (selectionLimit) =>
  originalsOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit }));

/**
 * Android's camera is another app, which fills an empty file in our cache folder.
 * If this app is killed meanwhile, the picker drops the result and leaves the file.
 */
export async function abandonedOriginals() {
  const originals = [];
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    if (!name.startsWith(ANDROID_PREFIX)) continue;
    const path = `${fs.dirs.CacheDir}/${name}`;
    const { size } = await fs.stat(path);
    if (size > 0) originals.push({ uri: `file://${path}` });
    else await fs.unlink(path);
  }
  return originals;
}

// On Android the picker can also hand over the user's own file.
const isPickersCopy = (uri) =>
  Platform.OS === 'ios' || uri.includes(`/${ANDROID_PREFIX}`);

/** Deletes the picker's temporary copy, which still has its GPS tags. */
export async function discardOriginal({ uri }) {
  if (isPickersCopy(uri)) {
    await fs.unlink(decodeURIComponent(uri.replace('file://', '')));
  }
}

export const openAppSettings = () => Linking.openSettings();
