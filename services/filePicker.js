import { getDocumentAsync } from "expo-document-picker";

import { getFileKind } from "../utils/sheetInputs";

// The system picker runs outside the app and needs no permission. It copies each file to the cache.
export const filePicker = {
  async pickFiles() {
    const { canceled, assets } = await getDocumentAsync({
      type: ["application/pdf", "image/*"],
      multiple: true
    });
    if (canceled) return [];
    return assets.map(({ uri, name, size, mimeType }) => ({
      kind: getFileKind(mimeType, name),
      uri,
      name,
      size
    }));
  }
};
