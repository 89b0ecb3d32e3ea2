import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { eventSource } from './events.js';
import { cacheFolder, documentsFolder } from './state.js';

const withCallback =
  (action) =>
  (...args) => {
    const callback = args.pop();
    try {
      action(...args);
    } catch (error) {
      return callback(error.message);
    }
    callback(null, true);
  };

/** The file functions of react-native-blob-util, on real folders. */
export const ReactNativeBlobUtil = {
  ...eventSource,
  exists: (path, callback) =>
    callback(
      existsSync(path),
      existsSync(path) && statSync(path).isDirectory(),
    ),
  // The library only checks that these two exist.
  fetchBlob() {},
  fetchBlobForm() {},
  // It reads these once per launch. A test's launches share one JavaScript
  // context, so they are getters here.
  getConstants: () => ({
    get CacheDir() {
      return cacheFolder();
    },
    get DocumentDir() {
      return documentsFolder();
    },
  }),
  ls: async (path) => readdirSync(path),
  // Like both platforms, it refuses a folder that exists.
  mkdir: async (path) => mkdirSync(path),
  readFile: async (path, encoding) => readFileSync(path, encoding),
  stat: (path, callback) => callback(null, { size: statSync(path).size }),
  unlink: withCallback((path) =>
    rmSync(path, { force: true, recursive: true }),
  ),
  writeFile: async (path, encoding, data) =>
    writeFileSync(path, data, encoding),
};
