import uploader from './uploader.js';

const KB = 1024;
const SECOND = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload of 2 MB that moves only when the test says. */
function startUpload(options) {
  let config;
  const request = (shape, given) =>
    new Promise((resolve, reject) => {
      config = given;
      config.signal.addEventListener('abort', reject);
    });
  const failure = uploader(request, 15 * SECOND)(undefined, '/complaints', {
    fields: {},
    onProgress() {},
    photos: [new Uint8Array(2048 * KB)],
    signal: new AbortController().signal,
    ...options,
  }).catch((error) => error);
  return {
    failure,
    isAliveAfter(seconds) {
      jest.advanceTimersByTime(seconds * SECOND);
      return !config.signal.aborted;
    },
    moveTo: (loaded) => config.onUploadProgress({ loaded }),
  };
}

test('an upload goes on at any rate, and ends after a silence', async () => {
  const upload = startUpload();
  for (let loaded = KB; loaded < 1024 * KB; loaded += KB) {
    upload.moveTo(loaded);
    expect(upload.isAliveAfter(40)).toBe(true);
  }
  expect(upload.isAliveAfter(10)).toBe(false);
  expect(await upload.failure).toMatchObject({ timedOut: true });
});

test('what a large buffer took at once has time to drain', () => {
  const upload = startUpload();
  upload.moveTo(2048 * KB);
  expect(upload.isAliveAfter(270)).toBe(true);
  expect(upload.isAliveAfter(10)).toBe(false);
});

test('the silence is longer after each timeout', () => {
  const upload = startUpload({ timeouts: 2 });
  expect(upload.isAliveAfter(140)).toBe(true);
  expect(upload.isAliveAfter(10)).toBe(false);
});
