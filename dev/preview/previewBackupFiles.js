function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** Sharing and saving download the file, and picking opens the browser's file chooser. */
export function createPreviewBackupFiles() {
  const fileNamesByUri = new Map();

  async function downloadFile(uri) {
    const link = document.createElement("a");
    Object.assign(link, { href: uri, download: fileNamesByUri.get(uri) }).click();
    return true;
  }

  return {
    async create(fileName) {
      let parts = [];
      return {
        async write(bytes) {
          parts.push(new Blob([bytes]));
        },
        async finish() {
          const uri = URL.createObjectURL(new Blob(parts, { type: "application/zip" }));
          fileNamesByUri.set(uri, fileName);
          return uri;
        },
        async discard() {
          parts = [];
        }
      };
    },
    share: downloadFile,
    saveToDirectory: downloadFile,
    async pick() {
      const file = await pickFile();
      if (file === null) return null;
      return {
        size: file.size,
        readRange: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer())
      };
    }
  };
}
