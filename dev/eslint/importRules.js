const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Shipped code must not import from dev/ or test/.',
};
const NODE_CODE = {
  regex: '^(node:|@wortfarbe/dictionary-builder|better-sqlite3)',
  message: 'This code runs on the phone and must not import Node modules.',
};
const APP_CODE = {
  regex: '^(react($|[-/])|@react|(\\.\\./)+src/)',
  message: 'A package must not import React or the app.',
};
const SCREENS = {
  regex: '^(\\.\\./)+screens(/|$)',
  message: 'Only navigation and other screens import screens.',
};
const COMPONENTS = {
  regex: '^(\\.\\./)+components(/|$)',
  message: 'Data and utility modules must not import components.',
};
const NATIVE_SERVICES = {
  regex: '(^|/)services/native(/|$)',
  message: 'Only index.js imports the native services; use useServices().',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const appPatterns = [DEVELOPMENT_CODE, NODE_CODE, NATIVE_SERVICES];

/** Imports point one way: screens, then components and data modules, then packages. */
module.exports = [
  restrictImports(['index.js'], [DEVELOPMENT_CODE]),
  restrictImports(['src/**'], appPatterns),
  restrictImports(['src/components/**'], [...appPatterns, SCREENS]),
  restrictImports(
    ['src/{database,i18n,services,store,sync,theme,utils}/**'],
    [...appPatterns, SCREENS, COMPONENTS],
  ),
  restrictImports(['packages/**'], [DEVELOPMENT_CODE, APP_CODE, NODE_CODE]),
  restrictImports(['packages/dictionary-builder/**'], [DEVELOPMENT_CODE, APP_CODE]),
];
