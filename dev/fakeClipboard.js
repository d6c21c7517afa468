export function createFakeClipboard() {
  let copiedText = "";

  return {
    getText: async () => copiedText,

    setText(text) {
      copiedText = text;
    }
  };
}
