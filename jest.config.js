module.exports = {
  projects: [
    {
      displayName: 'packages',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/server'],
    },
  ],
};
