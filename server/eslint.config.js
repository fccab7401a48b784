import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const DEV_AND_TEST_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const OTHER_PART_IMPORTS = {
  regex: '^(\\.\\./)+(hub|src)/',
  message: 'The server must not import the source of the app or the hub.',
};
const MODULE_INTERNAL_IMPORTS = {
  regex: '^\\.\\./\\w+/(?!(service|schemas|tables)\\.js$)',
  message: 'Import another module only through its service.ts, schemas.ts or tables.ts.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['dist/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      'import/no-extraneous-dependencies': ['error', { packageDir: import.meta.dirname }],
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      ...restrictImports(DEV_AND_TEST_IMPORTS, OTHER_PART_IMPORTS),
      'import/no-extraneous-dependencies': [
        'error',
        { packageDir: import.meta.dirname, devDependencies: false },
      ],
    },
  },
  {
    files: ['src/modules/*/*.ts'],
    rules: restrictImports(DEV_AND_TEST_IMPORTS, OTHER_PART_IMPORTS, MODULE_INTERNAL_IMPORTS),
  },
);
