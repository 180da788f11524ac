const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer imports only the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['lib/stores'],
  ['lib/sync'],
  ['lib/db', 'lib/api'],
  ['lib/domain'],
];
const PRODUCT_DIRECTORIES = [...LAYERS.flat(), 'constants', 'data', 'i18n', 'types'];

const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-font',
  '!expo-linear-gradient',
  '!expo-status-bar',
  '@kingstinct/*',
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/*',
  'react-native-ble-plx',
  'react-native-health-connect',
  'react-native-notify-kit',
];
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by path: Metro bundles every module of a barrel file.',
  }),
);

// The browser preview and Node have these, so no test would fail where a phone does.
const HERMES_MESSAGE = 'Not guaranteed by Hermes.';
const NON_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'EventSource',
  'Iterator',
  'localStorage',
  'Temporal',
  'window',
];
const NON_HERMES_PROPERTIES = [
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'isWellFormed',
    'toWellFormed',
    'symmetricDifference',
    'difference',
    'isSubsetOf',
  ].map((property) => ({ property })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: PRODUCT_DIRECTORIES, from: 'lib/adapters' },
  { target: [...PRODUCT_DIRECTORIES, 'lib/adapters', 'index.ts'], from: ['dev', '__tests__'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', '**/*.generated.ts', 'lib/db/migrations'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // tsc makes these checks, several times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Only lib/adapters imports a device library.' },
          ],
        },
      ],
    },
  },
  {
    files: [...PRODUCT_DIRECTORIES, 'lib'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-globals': [
        'error',
        ...NON_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NON_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
