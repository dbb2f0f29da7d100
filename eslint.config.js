import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores([
    '.tools/',
    'web/',
    'test-results/',
    'mobile/.expo/',
    'mobile/dist/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/cache': { lifetime: Infinity } },
    rules: {
      // With no type checker, nothing else catches a misspelt import.
      'import/named': 'error',
      // Its search for components ahead of time builds the whole graph again for each file.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-properties': [
        'error',
        ...['numAffectedRows', 'numUpdatedRows', 'numDeletedRows', 'numInsertedOrUpdatedRows'].map((property) => ({
          property,
          message: 'On PostgreSQL only a write with `returning` is waited for.',
        })),
      ],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  { ignores: ['mobile/src/**', 'mobile/app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
