import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { removeHermesGaps } from '../../../app/scripts/hermesGaps.mjs';
import { nativeModules } from '../../support/phone/nativeModules.js';
import { coreModules } from './coreModules.js';
import { makeFabric } from './fabric.js';

const { name: APP_NAME } = JSON.parse(readFileSync('app/app.json', 'utf8'));
const ERROR_LEVEL = 3;

/** The stand-in for the network, which takes the built-in address to our server and refuses any other. */
function networkTo({ builtUrl, serverUrl }) {
  const { Networking } = nativeModules;
  function local(url) {
    if (!url.startsWith(`${builtUrl}/`)) throw new Error(`A request to ${url}`);
    return url.replace(builtUrl, serverUrl);
  }
  // iOS passes a request and a callback, and Android a method, an address and more.
  const sendRequest = (first, second, ...rest) =>
    first.url
      ? Networking.sendRequest({ ...first, url: local(first.url) }, second)
      : Networking.sendRequest(first, local(second), ...rest);
  return { ...Networking, sendRequest };
}

/** Timers are numbers on a phone. */
const numbered =
  (start) =>
  (...args) =>
    Number(start(...args));

/**
 * Runs a bundle unchanged, in a JavaScript context that has only what a phone
 * gives it. Anything that it throws or logs as an error goes to `onError`.
 */
export function launch({ bundle, onError, platform, ...addresses }) {
  const fabric = makeFabric();
  const runtime = vm.createContext({
    atob,
    btoa,
    cancelAnimationFrame: clearTimeout,
    clearInterval,
    clearTimeout,
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager: fabric.manager,
    nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && onError(text),
    nativeModuleProxy: {
      ...coreModules(platform),
      ...nativeModules,
      Networking: networkTo(addresses),
    },
    nativePerformanceNow: () => performance.now(),
    requestAnimationFrame: numbered((callback) =>
      setTimeout(() => callback(performance.now()), 16),
    ),
    RN$Bridgeless: true,
    RN$handleException(error) {
      onError(error);
      return true;
    },
    RN$registerCallableModule() {},
    setInterval: numbered(setInterval),
    setTimeout: numbered(setTimeout),
    TextEncoder,
    __nativeComponentRegistry__hasComponent: () => true,
  });
  vm.runInContext(removeHermesGaps, runtime);

  // The stand-ins ask Jest for React Native, which here is inside the bundle.
  globalThis.jest = {
    requireActual: () => ({
      DeviceEventEmitter: runtime.__rctDeviceEventEmitter,
      Platform: { OS: platform },
    }),
  };

  vm.runInContext(readFileSync(bundle, 'utf8'), runtime, bundle);
  runtime.RN$AppRegistry.runApplication(APP_NAME, {
    fabric: true,
    initialProps: {},
    rootTag: 1,
  });
  return fabric;
}
