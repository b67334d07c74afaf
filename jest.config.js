const ignoredPaths = ['<rootDir>/server', '<rootDir>/build'];

/** Dependencies that are published as ES modules or untranspiled source. */
const transpiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  projects: [
    {
      displayName: 'packages',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/**/*.test.ts'],
      modulePathIgnorePatterns: ignoredPaths,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: ignoredPaths,
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
      transformIgnorePatterns: [`node_modules/(?!(${transpiledPackages.join('|')})/)`],
    },
    {
      displayName: 'tooling',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/dev/**/*.test.{js,ts}'],
      modulePathIgnorePatterns: ignoredPaths,
    },
  ],
  testTimeout: 60_000,
};
