import { transformFileSync } from '@babel/core';

function transformBuildSettings() {
  return transformFileSync('src/services/native/buildSettings.ts', { envName: 'production' })?.code;
}

it('inlines a build setting from the environment', () => {
  jest.replaceProperty(process, 'env', { WORTFARBE_API_BASE_URL: 'https://api.example.test' });

  expect(transformBuildSettings()).toContain('https://api.example.test');
});

it('leaves no build setting to be read at run time', () => {
  expect(transformBuildSettings()).not.toContain('process.env');
});
