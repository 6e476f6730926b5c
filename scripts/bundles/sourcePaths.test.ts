import { findDevelopmentSources, listPackageDirectories } from './sourcePaths';

test.each([
  '/dev/scenarios.ts',
  '/test/support/memoryStorage.ts',
  '/scripts/checkBundles.ts',
  '/src/App.test.tsx',
])('%s is a development source', (sourcePath) => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
});

test.each(['/src/services/device/haptics.ts', '/node_modules/expo/src/dev/index.ts'])(
  '%s may ship',
  (sourcePath) => {
    expect(findDevelopmentSources([sourcePath])).toEqual([]);
  },
);

test('a module belongs to the innermost package of its path', () => {
  const sourcePaths = [
    '/index.ts',
    '/node_modules/uuid/v7.js',
    '/node_modules/a/node_modules/@b/c/index.js',
  ];
  expect(listPackageDirectories(sourcePaths)).toEqual([
    'node_modules/uuid',
    'node_modules/a/node_modules/@b/c',
  ]);
});
