// Fails when a production bundle contains development or test code, and prints the bundles' sizes.
import { PLATFORMS, readBundle } from "./readBundle.mjs";

const REQUIRED_SOURCE_PATH = "services/createDeviceServices.js";
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|server)\/|__tests__|\/(idb-keyval|sql\.js)\//;

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const { sourcePaths, codeSize, assetSize } = readBundle(platform);
  // Guards against a change of path format, which would make the next check pass vacuously.
  if (!sourcePaths.includes(REQUIRED_SOURCE_PATH)) {
    throw new Error(`the ${platform} source map does not list ${REQUIRED_SOURCE_PATH}`);
  }
  const forbiddenPaths = sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(", ")}`);
  }
  console.log(`${platform}: code ${formatSize(codeSize)}, assets ${formatSize(assetSize)}`);
}
