import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";

import { BackupError } from "./backupError";
import { manifestSchema } from "./manifestSchema";

export const MANIFEST_NAME = "manifest.json";
const FORMAT = "ashitaku-backup";
const VERSION = 2;

/** Applies the schema that restoring applies, so whatever is written can be restored. */
export function encodeManifest(contents) {
  const manifest = manifestSchema.parse({ format: FORMAT, version: VERSION, ...contents });
  return strToU8(JSON.stringify(manifest));
}

function parseManifestJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new BackupError("damaged", `${MANIFEST_NAME} is not JSON`, { cause });
  }
}

/** As in the database's migration, an event that is older than its scan came from another sheet. */
function upgradeVersion1(manifest) {
  const scanTimestamps = new Map(manifest.scans.map((scan) => [scan.id, scan.createdAt]));
  const events = manifest.events.map((event) =>
    event.createdAt >= scanTimestamps.get(event.scanId)
      ? { ...event, originScanId: event.scanId }
      : event
  );
  return { ...manifest, events };
}

export function decodeManifest(bytes) {
  const json = parseManifestJson(bytes);
  if (json?.format !== FORMAT) throw new BackupError("foreign", `format is not ${FORMAT}`);
  if (typeof json.version === "number" && json.version > VERSION) {
    throw new BackupError("newer", `version is ${json.version}; this app reads up to ${VERSION}`);
  }

  // `validate` stops at the first issue; `safeParse` collects them all, which can exhaust memory.
  if (!z.validate(manifestSchema, json)) {
    throw new BackupError("damaged", `${MANIFEST_NAME} does not match the schema`);
  }
  const manifest = manifestSchema.parse(json);
  return manifest.version === 1 ? upgradeVersion1(manifest) : manifest;
}
