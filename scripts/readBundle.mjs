import { readFileSync, statSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["ios", "android"];

const OUTPUT_DIRECTORY = "build/bundles";

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

function getFileSize(fileName) {
  return statSync(path.join(OUTPUT_DIRECTORY, fileName)).size;
}

/** Describes the output of `npm run build:bundles`. Source paths are relative to the repository. */
export function readBundle(platform) {
  const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    sourcePaths: readJson(`${bundle}.map`).sources.map((source) => source.replace(/^\//, "")),
    codeSize: getFileSize(bundle),
    assetSize: assetPaths.reduce((size, assetPath) => size + getFileSize(assetPath), 0)
  };
}
