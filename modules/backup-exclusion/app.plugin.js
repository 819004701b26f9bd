const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRulesResource(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    config.modRequest.projectRoot,
  );
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return config;
}

function setBackupAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. These rules do. */
module.exports = function withBackupExclusion(config) {
  return withDangerousMod(withAndroidManifest(config, setBackupAttributes), [
    'android',
    writeRulesResource,
  ]);
};
