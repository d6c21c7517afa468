export function createFakePhotoLibrary() {
  let selectedUris = ["file:///cache/library-1.jpg"];

  return {
    pickImages: async (selectionLimit) => selectedUris.slice(0, selectionLimit),

    /** An empty list cancels the picker. */
    setSelection(uris) {
      selectedUris = uris;
    }
  };
}
