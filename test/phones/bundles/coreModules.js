// What Jest's preset supplies in the other tests: React Native's own native
// modules, and those of the libraries that it mocks. A module that is neither
// here nor in test/support/phone does not exist, so asking for it fails the run.

const SCREEN = { fontScale: 1, height: 844, scale: 3, width: 390 };
const INSETS = { bottom: 34, left: 0, right: 0, top: 47 };

/** A module whose other methods do nothing. */
const quiet = (constants = {}, methods = {}) =>
  new Proxy(
    { getConstants: () => constants, ...methods },
    { get: (known, name) => known[name] ?? (() => {}) },
  );

const animated = quiet(
  {},
  {
    startAnimatingNode: (id, node, config, onEnd) =>
      setTimeout(onEnd, 0, { finished: true }),
  },
);

export const coreModules = (platform) => ({
  AccessibilityInfo: quiet(),
  AccessibilityManager: quiet(),
  Appearance: quiet({}, { getColorScheme: () => 'light' }),
  DeviceEventManager: quiet(),
  DeviceInfo: quiet({ Dimensions: { screen: SCREEN, window: SCREEN } }),
  ExceptionsManager: quiet(),
  ImageLoader: quiet(),
  KeyboardObserver: quiet(),
  NativeAnimatedModule: animated,
  NativeAnimatedTurboModule: animated,
  NativeDOMCxx: quiet(),
  NativeMicrotasksCxx: { queueMicrotask },
  NativeReactNativeFeatureFlagsCxx: quiet(),
  PlatformConstants: quiet({
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(platform === 'ios' ? { osVersion: '27.0' } : { Version: 36 }),
  }),
  RNCSafeAreaContext: quiet({
    initialWindowMetrics: { frame: { ...SCREEN, x: 0, y: 0 }, insets: INSETS },
  }),
  RNGestureHandlerModule: quiet(),
  RNSModule: quiet(),
  SoundManager: quiet(),
  SourceCode: quiet({ scriptURL: 'file:///main.jsbundle' }),
  StatusBarManager: quiet({ HEIGHT: INSETS.top }),
});
