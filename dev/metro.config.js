const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { getCacheVersion } = require("../scripts/buildSettings");

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

function createDirectoryPattern(name) {
  const directory = path.join(repositoryRoot, name, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);
}

config.cacheVersion = getCacheVersion(process.env);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...["server", "build", "screenshots", "test-results"].map(createDirectoryPattern)
];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
