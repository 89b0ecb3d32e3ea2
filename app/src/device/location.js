import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import DeviceError from './DeviceError.js';

const PERMISSION_DENIED = 1;

// A precise fix times out indoors, which is where bars are.
const COARSE_OR_RECENT = {
  enableHighAccuracy: false,
  maximumAge: 2 * 60_000,
  timeout: 15_000,
};

if (Platform.OS !== 'web') {
  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
    skipPermissionRequests: false,
  });
}

/**
 * Resolves to `{ lat, lon, accuracy }`, the last in meters. Asks for permission if
 * need be. Rejects as "denied" or "unavailable".
 */
export const currentPosition = () =>
  new Promise((resolve, reject) => {
    const fail = (error) => {
      const code = error.code === PERMISSION_DENIED ? 'denied' : 'unavailable';
      reject(new DeviceError(code, error));
    };
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          accuracy: coords.accuracy,
          lat: coords.latitude,
          lon: coords.longitude,
        }),
      fail,
      COARSE_OR_RECENT,
    );
  });
