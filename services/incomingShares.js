import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

import { logError } from "../utils/logError";
import { getFileKind } from "../utils/sheetInputs";

export const SHARE_DIRECTORY_NAME = "IncomingShares";

/** The source is another app's content URI on Android, and is deleted with the payload on iOS. */
async function copySharedFile({ value, mimeType }) {
  const source = new File(value);
  const kind = getFileKind(mimeType, source.name);
  if (kind === "unsupported") return { kind };

  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
  await source.copy(copy);
  return { kind, uri: copy.uri, name: source.name, size: copy.size };
}

async function toSheetInput(payload) {
  if (payload.shareType === "url") return { kind: "url" };
  if (payload.shareType === "text") return { kind: "text", text: payload.value };
  try {
    return await copySharedFile(payload);
  } catch (error) {
    logError(error);
    return { kind: "unreadable" };
  }
}

export const incomingShares = {
  /**
   * Returns what the share sheet has handed over, once. It does not use
   * getResolvedSharedPayloadsAsync, which would fetch a shared URL.
   */
  async takeInputs() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return [];
    // An app may attach a link to the content that it shares. Only a lone link is refused.
    const contents = payloads.filter(({ shareType }) => shareType !== "url");
    const inputs = await Promise.all((contents.length > 0 ? contents : payloads).map(toSheetInput));
    clearSharedPayloads();
    return inputs;
  },
  /** Both platforms report a share to a running app as a link; see app/+native-intent.js. */
  subscribe(listener) {
    const subscription = addEventListener("url", () => listener());
    return () => subscription.remove();
  }
};
