/** What every native module that sends events has. */
export const eventSource = { addListener() {}, removeListeners() {} };

export function emit(name, payload) {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  DeviceEventEmitter.emit(name, payload);
}

export const isAndroid = () =>
  jest.requireActual('react-native').Platform.OS === 'android';
