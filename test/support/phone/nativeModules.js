import { ReactNativeBlobUtil } from './files.js';
import { Networking } from './networking.js';
import { ImagePicker, ImageResizer } from './photos.js';
import { RNCGeolocation, RNCNetInfo } from './sensors.js';
import { RNAsyncStorage } from './storage.js';
import { state } from './state.js';
import {
  ActionSheetManager,
  AppState,
  linking,
  RNCDatePicker,
  RNCTimePicker,
  ShareModule,
} from './system.js';
import { randomBytes } from 'node:crypto';

/** Each under the name that its library's JavaScript looks up. */
export const nativeModules = {
  ActionSheetManager,
  AppState,
  ImagePicker,
  ImageResizer,
  IntentAndroid: linking,
  LinkingManager: linking,
  Networking,
  ReactNativeBlobUtil,
  RNAsyncStorage,
  RNCDatePicker,
  RNCGeolocation,
  RNCMaterialDatePicker: RNCDatePicker,
  RNCMaterialTimePicker: RNCTimePicker,
  RNCNetInfo,
  RNCTimePicker,
  RNGetRandomValues: {
    getRandomBase64: (length) => randomBytes(length).toString('base64'),
  },
  RNLocalize: {
    getLocales: () => [{ languageTag: `${state.language}-US` }],
  },
  RNMapsAirModule: {},
  ShareModule,
};
