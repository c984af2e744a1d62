const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Ordered from top to bottom: a layer imports only the layers after it. */
const APP_LAYERS = [
  ['./app'],
  ['./components'],
  ['./hooks'],
  ['./stores'],
  ['./services'],
  ['./widgets'],
  ['./models', './constants', './locales'],
  ['./packages/transit'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'A layer imports only the layers below it; see docs/architecture.md.',
  })),
  {
    target: ['./app', './components', './hooks', './stores', './dev', './services/!(native)/**'],
    from: './services/native',
    message: 'Only index.tsx imports services/native.',
  },
  {
    target: [...APP_DIRECTORIES, './index.tsx', './server/src'],
    from: ['./dev', './server/dev'],
    message: 'Production code does not import dev/.',
  },
  {
    target: [...APP_DIRECTORIES, './index.tsx'],
    from: './server',
    message: 'The app does not import the server.',
  },
  {
    target: './server',
    from: APP_LAYERS.slice(0, -1).flat(),
    message: 'The server does not import the app.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/test-results/',
      'ios/',
      'android/',
      'models/api.generated.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
    settings: {
      'import/internal-regex': '^@/',
      'import/external-module-folders': ['node_modules', 'packages/transit'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['server/**', 'e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
