export function createFakeFilePicker() {
  let selectedFiles = [
    { kind: "pdf", uri: "file:///cache/picked.pdf", name: "園だより.pdf", size: 80_000 }
  ];

  return {
    pickFiles: async () => selectedFiles,

    /** An empty list cancels the picker. */
    setSelection(files) {
      selectedFiles = files;
    }
  };
}
