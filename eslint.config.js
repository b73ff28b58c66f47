const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only the layers that follow it.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'data', 'services', 'domain'];
const APP_DIRECTORIES = [...LAYERS.filter((layer) => layer !== 'domain'), 'constants', 'locales'];
const FEATURES = readdirSync(path.join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map((entry) => entry.name);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  ...FEATURES.map((feature) => ({
    target: `app/${feature}`,
    from: 'app',
    except: [`./${feature}`, './navigation/routes.ts'],
    message: 'A feature imports no other feature.',
  })),
  {
    target: LAYERS.filter((layer) => layer !== 'services'),
    from: ['services/device', 'services/firebase', 'modules'],
    message: 'Only the entry points import service implementations.',
  },
  {
    target: ['stores', 'data', 'services', 'domain'],
    from: ['locales', 'constants'],
    message: 'Layers below the UI return codes, not text.',
  },
  { target: ['functions', 'content'], from: APP_DIRECTORIES, message: 'Import only domain/.' },
  { target: [...LAYERS, 'content'], from: 'functions' },
  { target: [...LAYERS, 'functions'], from: 'content' },
  {
    target: [...APP_DIRECTORIES, 'domain', 'functions', 'content', 'modules', 'index.ts'],
    from: ['dev', 'tests', 'scripts'],
    message: 'Only tests/ and scripts/ import dev/.',
  },
];

const HERMES_GAPS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  // React Native's AbortSignal polyfill lacks this method.
  { property: 'throwIfAborted' },
];
const HERMES_MESSAGE = 'Not available on Hermes.';

module.exports = defineConfig([
  globalIgnores(['.artifacts', '.dev-data', '**/.expo', '**/lib', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-empty': 'error',
      // tsc checks these, and they make ESLint parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [...APP_DIRECTORIES, 'domain', 'modules'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: '__DEV__', message: 'The dev entry point hands in what differs in development.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_GAPS.map((gap) => ({ ...gap, message: HERMES_MESSAGE })),
        { object: 'Alert', property: 'alert', message: 'Use useDialog.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border).*(Left|Right).*)$/]',
          message: 'Use start and end, so that right-to-left layouts mirror.',
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts', 'data/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|zustand|expo|firebase)',
              message: 'domain/ and data/ run in plain Node and take services as parameters.',
            },
          ],
        },
      ],
    },
  },
]);
