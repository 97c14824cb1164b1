const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'actions',
  'storage',
  'domain',
  'utils',
  'constants',
];
const LOGIC_LAYERS = LAYERS.slice(LAYERS.indexOf('actions'));
const PRODUCTION_DIRECTORIES = [...LAYERS, 'design', 'services'];
const ENTRY_FILES = ['index.js', 'App.js'];

const importZones = [
  ...LAYERS.slice(1).map((layer) => ({
    target: layer,
    from: LAYERS.slice(0, LAYERS.indexOf(layer)),
  })),
  { target: LOGIC_LAYERS, from: 'design' },
  { target: [...LAYERS, 'App.js'], from: 'services' },
  { target: [...PRODUCTION_DIRECTORIES, ...ENTRY_FILES], from: ['dev', 'test'] },
];

const rootImports = ['date-fns', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import by subpath: the root import bundles the whole package.',
}));

const HERMES_MESSAGE = 'Hermes lacks this API on iOS, Android or both.';
const missingHermesProperties = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'dev/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: [...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.js`), ...ENTRY_FILES],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-imports': ['error', { paths: rootImports }],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { property: 'groupBy', message: 'Node 20 lacks Object.groupBy and Map.groupBy.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: LOGIC_LAYERS.map((layer) => `${layer}/**/*.js`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: rootImports,
          patterns: [
            { regex: '^@?(react|expo)', message: 'This layer must run without React or Expo.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{dev/benchmark,e2e,plugins,scripts}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{__tests__,test}/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
