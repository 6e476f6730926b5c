import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
/** react-native-mmkv keeps its files in `filesDir/mmkv`. */
const STORE_EXCLUSION = { exclude: [{ $: { domain: 'file', path: 'mmkv' } }] };
const RULES = {
  'data-extraction-rules': {
    'cloud-backup': [STORE_EXCLUSION],
    'device-transfer': [STORE_EXCLUSION],
  },
};

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: RULES,
      });
      return modConfig;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Keeps the store out of cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup: false` alone does not stop the transfer.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesReference]);

export default withAndroidBackupExclusion;
