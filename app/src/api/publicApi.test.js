import publicApi from './publicApi.js';

jest.mock('./requester.js', () => ({
  __esModule: true,
  default:
    () =>
    (shape, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 0, 15],
  [2_000_000, 0, 15 + 250],
  [2_000_000, 2, 15 + 1000],
])(
  'an upload of %i bytes, after %i timeouts, is given up after %i s',
  async (bytes, timeouts, seconds) => {
    const startedAt = Date.now();
    const sending = publicApi('', { timeoutMs: 15_000 }).sendAddition({
      fields: {},
      photos: [new Uint8Array(bytes)],
      signal: new AbortController().signal,
      timeouts,
    });
    jest.runAllTimers();
    await expect(sending).rejects.toMatchObject({ timedOut: true });
    expect((Date.now() - startedAt) / 1000).toBeCloseTo(seconds, 0);
  },
);
