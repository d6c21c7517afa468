import { getDocumentAsync } from "expo-document-picker";

import { filePicker } from "../filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("returns each picked file with its kind", async () => {
  const file = { uri: "file:///cache/1.pdf", name: "園だより.pdf", size: 9 };
  const assets = [{ ...file, mimeType: "application/pdf" }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await filePicker.pickFiles()).toEqual([{ kind: "pdf", ...file }]);
});

test("returns nothing when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFiles()).toEqual([]);
});
