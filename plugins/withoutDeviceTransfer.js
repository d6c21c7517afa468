const { copyFile, mkdir } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";

async function copyRules(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  await copyFile(
    path.join(__dirname, `${RULES_NAME}.xml`),
    path.join(directory, `${RULES_NAME}.xml`)
  );
  return modConfig;
}

function addRulesAttribute(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return modConfig;
}

/**
 * From Android 12, `allowBackup: false` does not stop a phone-to-phone transfer. The database holds
 * calendar and notification ids that are valid on one phone only.
 */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", copyRules]), addRulesAttribute);
};
