import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** react-native-mmkv keeps its files in `Documents/mmkv`. The flag covers the directory's contents. */
const EXCLUDE_STORE_SWIFT = `    do {
      var storeURL = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storeURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storeURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/mmkv: %@", error.localizedDescription)
    }`;

/**
 * Excludes the store from iCloud and computer backups at every launch, before React Native starts.
 * Prebuild fails if the AppDelegate template no longer has the anchor line.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_STORE_SWIFT,
      tag: 'store-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
