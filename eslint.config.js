const eslint = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');
const hermesRules = require('./dev/eslint/hermesRules');
const importRules = require('./dev/eslint/importRules');
const layoutRules = require('./dev/eslint/layoutRules');
const sqliteCompatibility = require('./dev/eslint/sqliteCompatibility');

const PHONE_CODE = ['src/**', 'packages/{api-client,dictionary,german-grammar}/**'];

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'build',
    'test-results',
    'vendor',
    '**/.venv',
    'packages/api-client/src/schema.ts',
  ]),
  eslint.configs.recommended,
  // Prettier's line breaks conflict with this rule.
  { rules: { 'no-unexpected-multiline': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}', 'index.js'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...layoutRules,
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: PHONE_CODE,
    ignores: ['**/__tests__/**'],
    plugins: { phone: { rules: { 'sqlite-compatibility': sqliteCompatibility } } },
    rules: { ...hermesRules, 'phone/sqlite-compatibility': 'error' },
  },
  importRules,
);
