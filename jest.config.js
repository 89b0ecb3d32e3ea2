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

const JOURNEYS = {
  browser: ['test/journeys', 'test/browser', 'test/desk'],
  phone: ['test/journeys', 'test/phones/journeys', 'app/test'],
};
const BATCHES = { browser: 4, phone: 2 };

/** Every test once: the journeys in their batches (test/support/runBatch.js), and the rest. */
export const WHOLE_RUN = `^(?!.*/(${Object.values(JOURNEYS).flat().join('|')})/[^/]+$)`;

const testsIn = (device, otherFolders) => ({
  globals: { BATCHES: BATCHES[device], JOURNEY_FOLDERS: JOURNEYS[device] },
  sandboxInjectedGlobals: BUSY_GLOBALS,
  testMatch: [
    `<rootDir>/test/batches/[1-${BATCHES[device]}].js`,
    ...[...JOURNEYS[device], ...otherFolders].map(
      (folder) => `<rootDir>/${folder}/**/*.test.js`,
    ),
  ],
});

const phoneProject = (platform) => ({
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  moduleNameMapper: {
    '^journey-driver$': '<rootDir>/test/support/drivers/phone.js',
  },
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  ...testsIn('phone', ['app/src', 'test/phones/adapters']),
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
  ...testsIn('browser', ['test/phones/browser']),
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
