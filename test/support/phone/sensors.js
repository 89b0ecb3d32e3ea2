import { eventSource, isAndroid } from './events.js';
import { state } from './state.js';

const ERRORS = {
  denied: { code: 1, message: 'Location permission was not granted.' },
  unavailable: { code: 2, message: 'No location provider available.' },
};
const TIMED_OUT = { code: 3, message: 'Location request timed out' };

/** This phone is indoors: a request for high accuracy times out. */
export const RNCGeolocation = {
  ...eventSource,
  getCurrentPosition({ enableHighAccuracy }, onPosition, onError) {
    state.locationRequests += 1;
    if (state.location === 'slow') return;
    const error = ERRORS[state.location] ?? (enableHighAccuracy && TIMED_OUT);
    if (error) return onError(error);
    const { accuracy = 60, lat: latitude, lon: longitude } = state.position;
    onPosition({
      coords: { accuracy, latitude, longitude },
      timestamp: Date.now(),
    });
  },
  setConfiguration() {},
};

/** Only Android says whether the internet is reachable. */
export const networkState = () => ({
  details: null,
  isConnected: state.reportsOnline,
  type: state.reportsOnline ? 'wifi' : 'none',
  ...(isAndroid() && { isInternetReachable: state.reportsOnline }),
});

export const RNCNetInfo = {
  ...eventSource,
  configure() {},
  getCurrentState: async () => networkState(),
};
