import { Platform } from 'react-native';

function configWith(env) {
  const replaced = jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    ...env,
  });
  jest.resetModules();
  const config = jest.requireActual('../../../app/src/config.js');
  replaced.restore();
  return config;
}

test('Android has a platform map only with a key', () => {
  const isIos = Platform.OS === 'ios';

  expect(configWith({}).HAS_PLATFORM_MAP).toBe(isIos);
  expect(configWith({ ANDROID_MAPS_KEY: 'key' }).HAS_PLATFORM_MAP).toBe(true);
});

test("the server's address may end in a slash", () => {
  expect(configWith({ API_URL: 'https://example.gov/' }).API_URL).toBe(
    'https://example.gov',
  );
});
