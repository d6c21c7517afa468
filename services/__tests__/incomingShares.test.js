import { Directory, File, Paths } from "expo-file-system";
import { addEventListener } from "expo-linking";

import { incomingShares } from "../incomingShares";

// Follows SharingModule.swift and SharingModule.kt: payloads stay until they are cleared, and
// clearing deletes the module's copies of the files.
const mockNative = { payloads: [], directory: new Directory(Paths.cache, "ShareInto") };

jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockNative.payloads,
  clearSharedPayloads() {
    mockNative.payloads = [];
    if (mockNative.directory.exists) mockNative.directory.delete();
  }
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-linking", () => ({ addEventListener: jest.fn() }));

function createFilePayload(shareType, name, mimeType) {
  const file = new File(mockNative.directory, name);
  file.create({ intermediates: true });
  file.write("content");
  return { shareType, value: file.uri, mimeType };
}

test("copies a file before clearing deletes it", async () => {
  mockNative.payloads = [createFilePayload("file", "news.pdf", "application/pdf")];

  const [input] = await incomingShares.takeInputs();

  expect(input).toMatchObject({ kind: "pdf", name: "news.pdf", size: 7 });
  expect(new File(input.uri).textSync()).toBe("content");
  expect(mockNative.directory.exists).toBe(false);
});

test("tells the kinds of payload apart, in order", async () => {
  mockNative.payloads = [
    createFilePayload("image", "1.heic", "image/heic"),
    createFilePayload("file", "1.docx", "application/msword"),
    { shareType: "text", value: "5月12日 遠足", mimeType: "text/plain" }
  ];

  expect(await incomingShares.takeInputs()).toMatchObject([
    { kind: "image" },
    { kind: "unsupported" },
    { kind: "text", text: "5月12日 遠足" }
  ]);
});

test.each([
  ["alone", [], "url"],
  ["with a text", [{ shareType: "text", value: "遠足" }], "text"]
])("a link shared %s gives one input", async (_, otherPayloads, kind) => {
  mockNative.payloads = [
    { shareType: "url", value: "https://example.com/a.pdf" },
    ...otherPayloads
  ];

  expect(await incomingShares.takeInputs()).toMatchObject([{ kind }]);
});

test("hands a share over only once", async () => {
  mockNative.payloads = [{ shareType: "text", value: "遠足" }];
  await incomingShares.takeInputs();

  expect(await incomingShares.takeInputs()).toEqual([]);
});

test("reports a file that the system has already deleted", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  mockNative.payloads = [createFilePayload("image", "1.jpg", "image/jpeg")];
  mockNative.directory.delete();

  expect(await incomingShares.takeInputs()).toEqual([{ kind: "unreadable" }]);
});

test("notifies a subscriber of the link that a share opens", () => {
  const listener = jest.fn();
  incomingShares.subscribe(listener);
  const [eventName, onLink] = addEventListener.mock.lastCall;

  onLink({ url: "ashitaku://expo-sharing" });

  expect(eventName).toBe("url");
  expect(listener).toHaveBeenCalledTimes(1);
});
