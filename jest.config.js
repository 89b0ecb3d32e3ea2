import { availableParallelism } from 'node:os';
import path from 'node:path';
import preset from '@react-native/jest-preset';

const root = import.meta.dirname;
const JOURNEYS = '<rootDir>/test/journeys/**/*.test.js';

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

const phoneProject = (platform) => ({
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  moduleNameMapper: {
    '^journey-driver$': '<rootDir>/test/support/drivers/phone.js',
  },
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  testMatch: [
    '<rootDir>/app/**/*.test.js',
    '<rootDir>/test/phones/adapters/**/*.test.js',
    JOURNEYS,
  ],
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
  testMatch: [
    JOURNEYS,
    '<rootDir>/test/{browser,desk,phones/browser}/**/*.test.js',
  ],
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
  projects: [phoneProject('ios'), phoneProject('android'), browserProject],
  // A journey mostly waits on its server or its browser.
  maxWorkers: availableParallelism() + 1,
  silent: true,
  testTimeout: 60_000,
};
