import licenses from '../../assets/licenses.json';
import { dependencies } from '../../package.json';
import { readPackageNotice } from './readPackageNotice';

test('assets/licenses.json credits every runtime dependency', () => {
  const creditedNames = licenses.flatMap(({ notices }) => notices.flatMap(({ names }) => names));
  expect(Object.keys(dependencies).filter((name) => !creditedNames.includes(name))).toEqual([]);
});

test("a notice holds the package's copyright line without the license terms", () => {
  expect(readPackageNotice('node_modules/react')).toEqual({
    name: 'react',
    licenseId: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  });
});
