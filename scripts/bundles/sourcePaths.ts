const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;
const PACKAGE_DIRECTORY_PATTERN = /^\/((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)/;

/** Returns those of `sourcePaths` that must never ship. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}

/** Returns the directory of each package that contributes to `sourcePaths`. */
export function listPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[1] ?? [],
  );
  return [...new Set(directories)];
}
