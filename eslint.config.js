const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** The paths under src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  components: ['theme'],
  device: ['domain'],
  database: ['device', 'domain'],
  pdf: ['device', 'domain'],
  csv: ['device', 'domain'],
  backup: ['database', 'device', 'domain'],
  hooks: ['backup', 'database', 'device', 'domain'],
};

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [...new Set([feature, 'common'])],
}));

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedPaths],
  })),
  ...featureZones,
  { target: 'src/features', from: 'src/navigation', except: ['routes.ts'] },
  { target: 'src/features', from: 'src/App.tsx' },
  { target: ['src/*.tsx', 'src/!(device)/**'], from: 'src/device/expo' },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'bench', 'scripts'] },
];

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'formatToParts' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API on every platform.' }));

const LARGE_PACKAGE_ROOTS = [
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
  'date-fns',
  'react-native-gifted-charts',
  'zod',
].map((name) => ({ name, message: 'Import a subpath; the package root adds to the bundle size.' }));

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['artifacts', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-empty': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document'],
      'no-restricted-imports': ['error', { paths: LARGE_PACKAGE_ROOTS }],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: LARGE_PACKAGE_ROOTS, patterns: ['react*', 'expo*', 'drizzle-orm*'] },
      ],
    },
  },
  { files: ['**/*.js', 'scripts/**', 'bench/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // A jest.mock factory is hoisted above the imports, so it has to use require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
