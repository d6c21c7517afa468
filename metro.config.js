const { getDefaultConfig } = require("expo/metro-config");

const { assertBuildSettings, getCacheVersion } = require("./scripts/buildSettings");

// Every release bundle, local or on EAS, loads this file.
if (process.env.NODE_ENV === "production") assertBuildSettings(process.env);

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: getCacheVersion(process.env) };
