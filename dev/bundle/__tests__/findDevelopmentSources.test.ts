import { findDevelopmentSources } from '../findDevelopmentSources';

it('finds sources in dev/, test/ and __tests__ directories', () => {
  const sources = ['/app/dev/login.ts', '/app/test/fake.ts', '/app/src/__tests__/render.tsx'];

  expect(findDevelopmentSources(sources, '/app')).toEqual([
    'dev/login.ts',
    'test/fake.ts',
    'src/__tests__/render.tsx',
  ]);
});

it('ignores directories of the same name in libraries and above the project', () => {
  const sources = ['/dev/app/src/App.tsx', '/dev/app/node_modules/library/test/index.js'];

  expect(findDevelopmentSources(sources, '/dev/app')).toEqual([]);
});
