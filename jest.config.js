import path from 'node:path';
import preset from '@react-native/jest-preset';

const root = import.meta.dirname;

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

const testsIn = (folder) => `<rootDir>/${folder}/**/*.test.js`;

/** In a whole run the journeys go in batches; see test/support/runBatch.js. */
const withJourneys = (folders, otherFolders) => ({
  globals: { JOURNEY_FOLDERS: folders },
  testMatch: [
    ...(process.env.IN_BATCHES
      ? ['<rootDir>/test/batches/*.js']
      : folders.map(testsIn)),
    ...otherFolders.map(testsIn),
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
  ...withJourneys(
    ['test/journeys', 'test/phones/journeys'],
    ['app', 'test/phones/adapters'],
  ),
  transform: {
    '\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(root, 'app/babel.config.js') },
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
  testEnvironment: 'node',
  ...withJourneys(
    ['test/journeys', 'test/browser', 'test/desk'],
    ['test/phones/browser'],
  ),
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
