// Writes constants/licenses.json for the direct dependencies and every package in the bundles.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PLATFORMS, readBundle } from "./readBundle.mjs";

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\s*(Copyright\s+(\(c\)|©|\d{4}).*)$/gim;

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

function listPackageDirectories() {
  const direct = Object.keys(readManifest(".").dependencies).map((name) => `node_modules/${name}`);
  const bundled = PLATFORMS.flatMap((platform) => readBundle(platform).sourcePaths).flatMap(
    (sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []
  );
  return [...new Set([...direct, ...bundled])];
}

function findCopyright(directory, { name, author }) {
  const notices = readdirSync(directory)
    .filter((fileName) => /^licen[sc]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((text) => [...text.matchAll(COPYRIGHT_PATTERN)].map((match) => match[1].trim()));
  if (notices.length > 0) return [...new Set(notices)].join("\n");
  const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, "");
  return `Copyright (c) ${authorName || `the ${name} authors`}`;
}

function describePackage(directory) {
  const manifest = readManifest(directory);
  if (!manifest.license) throw new Error(`${directory}/package.json has no license`);
  const { name, license } = manifest;
  return { name, license, copyright: findCopyright(directory, manifest) };
}

const packages = listPackageDirectories().map(describePackage);
const licenses = [...new Map(packages.map((entry) => [entry.name, entry])).values()].sort(
  (first, second) => first.name.localeCompare(second.name, "en")
);
writeFileSync("constants/licenses.json", `${JSON.stringify(licenses, null, 2)}\n`);
