const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Each layer imports only the layers that follow it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'database', 'domain'];

const PHONE_ONLY_PACKAGES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-video',
  'react-native-webview',
  'react-native-zip-archive',
];

function restrictImports(files, extraPatterns = []) {
  const patterns = [
    { regex: '^(\\.\\./)+(dev|test|e2e|bench)/', message: 'app/ must not import development code.' },
    {
      group: ['react'],
      importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
      message: 'FlashList crashes after an interrupted render; use useDebouncedValue.',
    },
    ...extraPatterns,
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const phoneOnlyPattern = {
  group: [...PHONE_ONLY_PACKAGES, '@/platform/native'],
  message: 'Only app/platform/native may import a phone-only library; use an adapter.',
};

function restrictLayer(layer, index) {
  const patterns = [phoneOnlyPattern];
  if (index > 0) {
    patterns.push({
      group: LAYERS.slice(0, index).map((upperLayer) => `@/${upperLayer}`),
      message: `Imports point one way: ${LAYERS.join(' > ')}.`,
    });
  }
  if (index < LAYERS.indexOf('store')) {
    patterns.push({ group: ['@/database'], allowTypeImports: true, message: 'Read data through app/store.' });
  }
  if (index > LAYERS.indexOf('store')) {
    patterns.push({ group: ['react', 'react-native', 'react-native-*'], message: `app/${layer} has no UI code.` });
  }
  if (layer === 'domain') {
    patterns.push({ group: ['@/platform'], message: 'app/domain performs no I/O.' });
  }
  return restrictImports([`app/${layer}/**`], patterns);
}

const HERMES_MESSAGE = 'Hermes lacks this built-in on at least one platform.';

module.exports = [
  { ignores: ['android', 'ios', 'build'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/internal-regex': '^@/',
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'], alphabetize: { order: 'asc' } },
      ],
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  restrictImports(['app/**'], [phoneOnlyPattern]),
  restrictImports(['app/platform/native/**']),
  ...LAYERS.map(restrictLayer),
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'URL', 'crypto', 'structuredClone'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['document', 'navigator', 'window'].map((name) => ({ name, message: 'app/ runs on a phone.' })),
        ...['WebSocket', 'XMLHttpRequest', 'fetch'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['formatToParts', 'groupBy', 'toSorted'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
];
