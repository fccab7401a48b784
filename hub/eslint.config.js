import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const packageDirectory = import.meta.dirname;

export default defineConfig(
  globalIgnores(['dist/', 'src/contract/']),
  typescriptEslint.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: { project: packageDirectory } } },
    languageOptions: { parserOptions: { tsconfigRootDir: packageDirectory } },
    rules: {
      eqeqeq: 'error',
      'import/no-extraneous-dependencies': ['error', { packageDir: packageDirectory }],
      'import/no-relative-packages': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: packageDirectory,
          zones: [
            { target: 'src', from: ['bench', 'dev', 'test'] },
            { target: 'dev', from: 'test' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'bench/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { packageDir: packageDirectory, devDependencies: false, includeTypes: true },
      ],
    },
  },
  // The lint tools are dependencies of the workspace root.
  { files: ['eslint.config.js'], rules: { 'import/no-extraneous-dependencies': 'off' } },
);
