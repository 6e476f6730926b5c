import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import packageLock from '../package-lock.json';

const PROJECT_ROOT = path.join(__dirname, '..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

let outputDirectory;

// Prebuild only writes the native projects' text and image files. It needs no SDK and no network.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'sonotrail-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(outputDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const parseOutput = (filePath) => XML.parseXMLAsync(readOutput(filePath));

/** Applies the manifest merger's rule: any manifest adds a permission, and a removal wins. */
async function resolvePermissions(appManifestPaths) {
  const libraryManifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(path.join(outputDirectory, filePath)));
  const documents = await Promise.all(
    [...appManifestPaths, ...libraryManifestPaths].map(parseOutput),
  );
  const entries = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions];
}

async function getApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await parseOutput(MAIN_MANIFEST)).$;
}

describe('Android', () => {
  test('a release build requests no permission', async () => {
    expect(await resolvePermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([]);
  });

  test('the main manifest keeps INTERNET for debug builds', async () => {
    expect(await resolvePermissions([MAIN_MANIFEST])).toEqual(['android.permission.INTERNET']);
  });

  test('backup is disabled', async () => {
    expect((await getApplicationAttributes())['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude the store', async (mode) => {
    const resourceName = (await getApplicationAttributes())['android:dataExtractionRules'].slice(1);
    const rules = await parseOutput(`android/app/src/main/res/${resourceName}.xml`);
    expect(rules['data-extraction-rules'][mode]).toEqual([
      { exclude: [{ $: { domain: 'file', path: 'mmkv' } }] },
    ]);
  });
});

describe('iOS', () => {
  test('the store is excluded from backup before React Native starts', () => {
    expect(readOutput('ios/Sonotrail/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"mmkv".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('Info.plist requests no permission', () => {
    expect(readOutput('ios/Sonotrail/Info.plist')).not.toContain('UsageDescription');
  });

  test.each([
    ['no tracking', /NSPrivacyTracking<\/key>\s*<false\/>/],
    ['no collected data', /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/],
    ['the file timestamp API that MMKV calls', /CategoryFileTimestamp.*C617\.1/s],
  ])('the privacy manifest declares %s', (_, expectedPattern) => {
    expect(readOutput('ios/Sonotrail/PrivacyInfo.xcprivacy')).toMatch(expectedPattern);
  });
});
