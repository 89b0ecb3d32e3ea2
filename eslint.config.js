import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const layer = (name) => `./app/src/${name}`;
const mayNotImport = (target, from) => ({ target, from });

// Imports run one way. docs/architecture.md draws these lines.
const zones = [
  mayNotImport('./rules', ['./app', './server']),
  mayNotImport('./app', './server'),
  mayNotImport('./server', './app'),
  mayNotImport('./server/db/*.js', './server/!(db|test)/**'),
  mayNotImport('./server/**/*[qQ]ueries.js', './server/**/*[rR]outes.js'),
  mayNotImport(layer('components'), layer('screens')),
  mayNotImport(
    layer('common'),
    ['screens', 'components', 'stores', 'api'].map(layer),
  ),
  mayNotImport(layer('stores'), ['screens', 'components', 'common'].map(layer)),
  mayNotImport(
    layer('api'),
    ['screens', 'components', 'common', 'stores'].map(layer),
  ),
  mayNotImport(
    layer('device'),
    ['screens', 'components', 'common', 'stores', 'api'].map(layer),
  ),
  mayNotImport(['screens', 'components'].map(layer), layer('api')),
];

export default [
  { ignores: ['app/dist', 'app/android', 'app/ios', 'data', 'out'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
    settings: { 'import-x/ignore': ['node_modules'] },
  },
  {
    ignores: ['app/src/**', 'rules/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**/*.js', 'test/**/*.js'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        AbortController: 'readonly',
        atob: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
        TextEncoder: 'readonly',
      },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/sort-styles': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    // Babel writes the build settings in.
    files: ['app/src/config.js'],
    languageOptions: { globals: { process: 'readonly' } },
  },
  {
    files: ['**/*.web.js', 'app/web/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.test.js', 'app/test/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
