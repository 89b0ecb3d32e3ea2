import preset from '@react-native/jest-preset';

// Packages that ship JSX, Flow, TypeScript or ES modules.
const UNTRANSPILED = [
  '@bam.tech',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  'mobx[^/]*',
  'react-error-boundary',
  'react-native[^/]*',
  'uuid',
];

// A global is slow to look up in Jest's sandbox, so these are handed to each module.
const BUSY_GLOBALS = [
  'Array',
  'JSON',
  'Math',
  'Object',
  'String',
  'Boolean',
  'Number',
  'RegExp',
  'Error',
];

/** Each device's folders of tests. It has `most` files in test/batches. */
export const DEVICES = {
  browser: {
    alone: ['test/phones/browser'],
    batched: ['test/journeys', 'test/browser', 'test/desk'],
    sizes: { enough: 2.5, most: 4 },
  },
  phone: {
    alone: ['app/src', 'test/phones/adapters'],
    batched: ['test/journeys', 'test/phones/journeys', 'app/test'],
    sizes: { enough: 4, most: 2 },
  },
};

const testsOn = (device) => {
  const folders = [...DEVICES[device].alone, ...DEVICES[device].batched];
  return {
    roots: [...folders, 'test/batches'],
    sandboxInjectedGlobals: BUSY_GLOBALS,
    testMatch: [
      '**/*.test.js',
      ...(process.env.TEST_BATCHES ? [`**/batches/${device}?.js`] : []),
    ],
  };
};

const phoneProject = (platform) => ({
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  moduleNameMapper: {
    '^journey-driver$': '<rootDir>/test/support/drivers/phone.js',
  },
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  ...testsOn('phone'),
  transform: {
    '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/support/phone/transformer.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
});

// Only imports are rewritten, so that functions sent to the page stay whole.
const browserProject = {
  displayName: 'chromium',
  moduleNameMapper: {
    '^journey-driver$': '<rootDir>/test/support/drivers/browser.js',
  },
  testEnvironment: 'node',
  ...testsOn('browser'),
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

export default {
  projects: [browserProject, phoneProject('ios'), phoneProject('android')],
  reporters: [['summary', { summaryThreshold: 0 }]],
  silent: true,
  testSequencer: './test/support/LongestFirst.js',
  testTimeout: 60_000,
};
