const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need.
 * Mods run in reverse order, so this plugin comes before expo-notifications in app.json.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
