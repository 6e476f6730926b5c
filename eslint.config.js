const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['index.ts', 'src/**', 'components/**'];

const ENTRY_POINT_ONLY = {
  group: ['react-native-mmkv', 'expo-haptics', 'expo-keep-awake', 'expo-splash-screen'],
  allowTypeImports: true,
  message: 'Import native modules in index.ts and pass them in through AppServices.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB of bytecode.',
};
const TAMAGUI = {
  group: ['@tamagui/*'],
  message: 'Use the design system in components/.',
};
const UI_LIBRARIES = {
  regex: '^(react|react-native(-.+)?|@react-navigation/.+|@legendapp/.+)$',
  allowTypeImports: true,
  message: 'Services are plain TypeScript.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // tsc performs these checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './components'],
              from: ['./dev', './test', './scripts'],
            },
            { target: './components', from: './src' },
            {
              target: './src/services',
              from: ['./src/hooks', './src/components', './src/screens', './components'],
            },
            { target: './src/hooks', from: ['./src/components', './src/screens'] },
            { target: './src/components', from: './src/screens' },
          ],
        },
      ],
    },
  },
  restrictImports(['components/**/*.{ts,tsx}'], [ENTRY_POINT_ONLY, ICON_BARREL]),
  restrictImports(['src/**/*.{ts,tsx}'], [ENTRY_POINT_ONLY, ICON_BARREL, TAMAGUI]),
  restrictImports(['src/services/**/*.ts'], [ENTRY_POINT_ONLY, TAMAGUI, UI_LIBRARIES]),
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
