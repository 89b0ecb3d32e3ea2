import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const layer = (name) => `./app/src/${name}`;
const mayNotImport = (target, from) => ({ target, from });

// The server's folders, lowest first, and what spans them all.
const LAYERS = ['platform', 'directory', 'people', 'reports', 'review'];
const ABOVE_ALL = [
  'app.js',
  'commands',
  'encryptOldData.js',
  'health',
  'jobs.js',
  'licenseListeners.js',
  'pages',
  'refresh',
  'sample',
];

// The subjects of a layer, lowest first.
const SUBJECTS = {
  directory:
    'files editions geocoding licenses violations aliases addresses streets search',
  people: 'accounts permit-links',
  reports: 'cases filing history breach-reports complaints',
};

const lowestFirst = (parent, folders, aboveAll = []) =>
  folders.flatMap((folder, i) =>
    [...folders.slice(i + 1), ...aboveAll].map((above) =>
      mayNotImport(`${parent}/${folder}`, `${parent}/${above}`),
    ),
  );

// Words for a person, as opposed to keys, names of screens and styles.
const SENTENCE = '/[A-Za-z][a-z]+[,.:]? [a-z]{2}|^[A-Z][a-z]+ [A-Z][a-z]/';
const SHOWN =
  '/^(aria-label|detail|hint|label|no|placeholder|text|\\w*[tT]itle|yes)$/';
const bareSentences = [
  'JSXText[value=/[A-Za-z]/]',
  `Literal[value=${SENTENCE}]`,
  `TemplateElement[value.raw=${SENTENCE}]`,
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=/[A-Za-z]/]`,
  `Property[key.name=${SHOWN}] > Literal[value=/^[A-Z]/]`,
].map((selector) => ({
  message: 'Put this in the catalog (rules/messages), and show it with t().',
  selector,
}));

// Imports run one way. docs/architecture.md draws these lines.
const zones = [
  mayNotImport('./rules', ['./app', './server']),
  mayNotImport('./app', './server'),
  mayNotImport('./server', './app'),
  ...lowestFirst('./server', LAYERS, ABOVE_ALL),
  ...Object.entries(SUBJECTS).flatMap(([folder, subjects]) =>
    lowestFirst(`./server/${folder}`, subjects.split(' ')),
  ),
  mayNotImport('./server/platform/db/*.js', './server/platform/!(db)/**'),
  // Within a subject: routes, then logic, then queries.
  mayNotImport(
    `./server/{${LAYERS}}/**/!(*[rR]oute|*[rR]outes).js`,
    './server/**/*[rR]oute?(s).js',
  ),
  mayNotImport('./app/src', './app/desk'),
  { ...mayNotImport('./app/desk', './app/src'), except: ['./shared.js'] },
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
  {
    ignores: [
      'app/dist',
      'app/web/icons',
      'app/android',
      'app/ios',
      'data',
      'out',
    ],
  },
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
        cancelAnimationFrame: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        requestAnimationFrame: 'readonly',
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
    files: [
      'app/src/{common,components,screens,stores}/**',
      'app/src/{Navigation,Root}.js',
    ],
    rules: { 'no-restricted-syntax': ['error', ...bareSentences] },
  },
  {
    // Babel writes the build settings in.
    files: ['app/src/config.js'],
    languageOptions: { globals: { process: 'readonly' } },
  },
  {
    files: ['**/*.web.js', 'app/desk/**', 'app/web/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.test.js', 'app/test/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
