import preset from '@react-native/jest-preset';

// Packages that ship JSX, Flow, TypeScript or ES modules.
const UNTRANSPILED = [
  '@bam.tech',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  'lineclip',
  'mobx[^/]*',
  'otpauth',
  'p-limit',
  'react-error-boundary',
  'react-native[^/]*',
  'uuid',
  'yocto-queue',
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

const phoneProject = (platform) => ({
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  moduleNameMapper: {
    '^journey-driver$': '<rootDir>/test/support/drivers/phone.js',
  },
  preset: '@react-native/jest-preset',
  roots: [
    'app/src',
    'app/test',
    'test/journeys',
    'test/phones/adapters',
    'test/phones/journeys',
  ],
  sandboxInjectedGlobals: BUSY_GLOBALS,
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  testEnvironment: './test/support/phone/environment.cjs',
  testMatch: ['**/*.test.js'],
  transform: {
    '\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: './app/babel.config.js' },
    ],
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
  roots: ['test/browser', 'test/desk', 'test/journeys', 'test/phones/browser'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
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
  maxWorkers: '100%',
  projects: [browserProject, phoneProject('ios'), phoneProject('android')],
  silent: true,
  testTimeout: 120_000,
  // A worker of over a gigabyte can need more than Jest's half second to end.
  workerIdleMemoryLimit: '500MB',
};
