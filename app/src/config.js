import { Platform } from 'react-native';

export { version as APP_VERSION } from '../package.json';

/** A release build refuses to bundle without its own address. */
export const API_URL = (process.env.API_URL || 'http://localhost:3000').replace(
  /\/+$/,
  '',
);

/** Google's map crashes an Android build that has no key. */
export const HAS_PLATFORM_MAP =
  Platform.OS === 'ios' || Boolean(process.env.ANDROID_MAPS_KEY);
