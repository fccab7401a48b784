const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const PRODUCTION_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NODE_FILES = ['{dev/stack,e2e,bench,scripts}/**/*.{ts,mts}'];

const OTHER_PARTS = {
  regex: '^(\\.\\.?/)+(server|hub)/',
  message: 'App, server and hub share only the generated contract.',
};
const TEST_CODE = {
  regex: '^(@test|(\\.\\.?/)+test)/',
  message: 'Only tests may import from test/.',
};
const DEV_CODE = {
  regex: '^(\\.\\.?/)+dev/',
  message: 'Production code receives fakes as arguments and never imports from dev/.',
};
const APP_CODE = {
  regex: '^(@|(\\.\\.?/)+src)/(?!api/(schema|constants))',
  message: 'Node code may import only the generated contract from the app.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'hub',
    '**/dist',
    '**/.expo',
    '.dev-data',
    'playwright-report',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(test)?/' },
    rules: {
      ...restrictImports(OTHER_PARTS),
      'import/no-extraneous-dependencies': ['error', { packageDir: __dirname }],
      // TypeScript checks these without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(OTHER_PARTS, TEST_CODE),
  },
  {
    files: NODE_FILES,
    rules: {
      ...restrictImports(OTHER_PARTS, TEST_CODE, APP_CODE),
      // Playwright fixtures receive a callback named `use`.
      'react-hooks/rules-of-hooks': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  // Scenes are built from the app's test fixtures and translations.
  { files: ['e2e/screenshots/**/*.ts'], rules: restrictImports(OTHER_PARTS) },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(OTHER_PARTS, TEST_CODE, DEV_CODE),
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The dev entry passes browser implementations as services.',
        },
      ],
    },
  },
]);
