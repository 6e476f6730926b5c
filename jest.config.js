const ESM_PACKAGES = 'lucide-react-native|uuid|@tamagui|react-error-boundary';

/** Runs the `.test.tsx` files under the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ESM_PACKAGES}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
  };
}

/** Runs the `.test.ts` files, which import no React Native module. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
