import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import DeviceError from './DeviceError.js';

const ERROR_CODES = { camera_unavailable: 'no_camera', permission: 'denied' };

function urisOf({ assets = [], errorCode, errorMessage }) {
  if (!errorCode) return assets.map(({ uri }) => uri);
  throw new DeviceError(ERROR_CODES[errorCode] ?? 'unusable', errorMessage);
}

export const openCamera = async () =>
  urisOf(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));

export const openLibrary = async (selectionLimit) =>
  urisOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit }));

// On Android the picker can also hand over the user's own file.
const isPickersCopy = (uri) =>
  Platform.OS === 'ios' || uri.includes('/rn_image_picker_lib_temp_');

/** Deletes the picker's temporary copy, which still has its GPS tags. */
export async function discardOriginal(uri) {
  if (isPickersCopy(uri)) {
    await BlobUtil.fs.unlink(decodeURIComponent(uri.replace('file://', '')));
  }
}

export const openAppSettings = () => Linking.openSettings();
