const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  i18n: [],
  lib: ['i18n'],
  db: ['lib'],
  widgets: ['lib', 'i18n', 'theme.ts'],
  services: ['lib', 'i18n', 'widgets'],
  state: ['db', 'services', 'lib', 'i18n'],
  hooks: ['theme.ts'],
  ui: ['hooks', 'theme.ts'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map((allowedPath) => `./${allowedPath}`),
  })),
  { target: './src/components', from: './src/db' },
  { target: './app', from: './src', except: ['./components'] },
  { target: './src', from: './app' },
  { target: ['./app', './src', './modules', './index.ts'], from: ['./dev', './tests'] },
];

const restrictedPackages = [
  { name: 'react-native', importNames: ['Text'], message: 'Use Text from @/ui/Text.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native dialogs draw above the app lock. Use Sheet from @/ui/Sheet.',
  },
  { name: 'react-native-modal', message: 'Use Sheet from @/ui/Sheet.' },
  { name: 'date-fns', message: 'Import each function by its path, as in date-fns/addDays.' },
  { name: 'lucide-react-native', message: 'Import each icon by its path.' },
];

const HERMES_MESSAGE = 'Hermes does not implement this on both platforms.';
const restrictedProperties = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  ...['formatToParts', 'toSorted'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
  { object: 'Number', property: 'parseFloat', message: 'Use parseDecimal.' },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'artifacts', '**/.expo', '{,dev/}{ios,android}', 'test-results']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: restrictedPackages }],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-globals': ['error', '__DEV__', 'parseFloat', 'fetch'],
      'no-console': 'error',
    },
  },
  // fast-check documents its default import.
  { files: TEST_FILES, rules: { 'import/no-named-as-default-member': 'off' } },
  { files: ['src/ui/Text.tsx', 'src/ui/Sheet.tsx'], rules: { 'no-restricted-imports': 'off' } },
]);
