/** Node and Chromium provide these APIs, so only lint finds a use before a phone does. */
const message = 'Hermes and React Native do not provide this API.';

const MISSING_GLOBALS = [
  'Buffer',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'ReadableStream',
  'sessionStorage',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'window',
];

// index.js installs polyfills for Intl.PluralRules and crypto.getRandomValues.
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'isWellFormed',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

/** @type {import('eslint').Linter.RulesRecord} */
module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
};
