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

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ignoredPaths,
  resolver: 'react-native-reanimated/jest/resolver.js',
  transformIgnorePatterns: [`node_modules/(?!(${transpiledPackages.join('|')})/)`],
};

module.exports = {
  projects: [
    {
      displayName: 'packages',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/**/*.test.ts'],
      modulePathIgnorePatterns: ignoredPaths,
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
      // Lists, tabs and the search debounce set state from timers. A real timer can fire between two
      // steps of a test, outside act(); `findBy*` and `waitFor` advance a fake one inside it.
      fakeTimers: { enableGlobally: true },
    },
    {
      displayName: 'tooling',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/dev/**/*.test.{js,ts}'],
      modulePathIgnorePatterns: ignoredPaths,
    },
  ],
  testTimeout: 60_000,
  // V8 is slow to collect the module registries of finished files. A worker that has grown past a
  // gigabyte takes longer to exit than the 500 ms that Jest allows, although no handle is open.
  workerIdleMemoryLimit: '512MB',
};
