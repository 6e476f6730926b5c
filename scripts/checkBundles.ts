/** Fails if a phone bundle holds development code, or a package that the Licenses screen omits. */
import licenses from '../assets/licenses.json';
import { PLATFORMS, readBundle } from './bundles/readBundle';
import { findDevelopmentSources, listPackageDirectories } from './bundles/sourcePaths';
import { readPackageManifest } from './licenses/readPackageNotice';

const creditedNames = new Set(
  licenses.flatMap(({ notices }) => notices.flatMap(({ names }) => names)),
);

for (const platform of PLATFORMS) {
  const { sourcePaths } = readBundle(platform);
  const errors = [
    ...findDevelopmentSources(sourcePaths).map((sourcePath) => `contains ${sourcePath}`),
    ...listPackageDirectories(sourcePaths)
      .map((directory) => readPackageManifest(directory).name)
      .filter((name) => !creditedNames.has(name))
      .map((name) => `"${name}" is not in assets/licenses.json; run "npm run generate:licenses"`),
  ];
  for (const error of errors) console.error(`${platform} bundle: ${error}`);
  console.log(`${platform} bundle: ${sourcePaths.length} modules, ${errors.length} errors`);
  if (errors.length > 0) process.exitCode = 1;
}
