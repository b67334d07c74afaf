const { projects } = require('../../jest.config');

/** Apart from the other Jest tests because it needs MySQL, Redis and the server's packages. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/contract/*.test.ts'],
  modulePathIgnorePatterns: projects[0].modulePathIgnorePatterns,
  testTimeout: 150_000,
};
