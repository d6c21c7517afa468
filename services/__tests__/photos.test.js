import {
  createPickedImage,
  createPickedPdf,
  createUndecodableImage,
  encodeImage,
  nativeImages,
  readImageSize,
  resetNativeFiles
} from "../../test/native/fileModules";

import { mkdir } from "@dr.pogodin/react-native-fs";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { backupFiles } from "../backupFiles";
import { findPageFile, photos } from "../photos";

function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.uri] : listFileUris(entry)));
}

beforeEach(resetNativeFiles);

test.each([
  [8064, 6048, { width: 2000, height: 1500 }],
  [3024, 4032, { width: 1500, height: 2000 }],
  [2000, 2000, { width: 2000, height: 2000 }],
  [600, 800, { width: 600, height: 800 }]
])("stores a %i x %i photo as %j", async (width, height, expectedSize) => {
  const path = await photos.importPage(createPickedImage(width, height));

  expect(readImageSize(photos.getUri(path))).toEqual(expectedSize);
});

test("encodes a page as JPEG at quality 0.8", async () => {
  await photos.importPage(createPickedImage(600, 800));

  expect(nativeImages.saveImage).toHaveBeenNthCalledWith(1, { format: "jpeg", compress: 0.8 });
});

test("returns a path relative to the documents directory", async () => {
  const path = await photos.importPage(createPickedImage(600, 800));

  expect(path).toMatch(/^photos\/[0-9a-f-]{36}\.jpg$/);
});

test("gives a restored page a thumbnail", async () => {
  const path = await photos.writeBytes(encodeImage(1500, 2000));

  expect(readImageSize(photos.getThumbnailUri(path))).toEqual({ width: 480, height: 640 });
});

test("excludes pages and thumbnails from iCloud backup", async () => {
  await photos.importPage(createPickedImage(600, 800));

  const options = { NSURLIsExcludedFromBackupKey: true };
  expect(mkdir).toHaveBeenCalledWith("/mock/document/photos", options);
  expect(mkdir).toHaveBeenCalledWith("/mock/document/thumbnails", options);
});

test("leaves no copy in the cache after an import", async () => {
  await photos.importPage(createPickedImage(3024, 4032));

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("releases every decoded image", async () => {
  await photos.importPage(createPickedImage(8064, 6048));

  expect(nativeImages.liveObjectCount).toBe(0);
});

test("deletes the cache copy of an undecodable photo", async () => {
  await expect(photos.importPage(createUndecodableImage())).rejects.toThrow();

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("stores nothing when restored bytes are not an image", async () => {
  await expect(photos.writeBytes(Uint8Array.of(1, 2, 3))).rejects.toThrow();

  expect(listFileUris(Paths.document)).toEqual([]);
});

test.each(["remove", "removeAll"])("%s also deletes the thumbnail", async (methodName) => {
  await photos[methodName](await photos.importPage(createPickedImage(600, 800)));

  expect(listFileUris(Paths.document)).toEqual([]);
});

test("clears picker copies, shared pages, backup files and decoded images from the cache", async () => {
  createPickedImage(600, 800);
  createPickedPdf();
  await photos.sharePage(await photos.writeBytes(encodeImage(600, 800)), 0);
  await backupFiles.create("backup.zip");

  await photos.clearCache();

  expect(listFileUris(Paths.cache)).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("shares a rotated copy of a page, and leaves the page as it is", async () => {
  const path = await photos.writeBytes(encodeImage(800, 600));

  await photos.sharePage(path, 1);

  expect(readImageSize(shareAsync.mock.lastCall[0])).toEqual({ width: 600, height: 800 });
  expect(readImageSize(photos.getUri(path))).toEqual({ width: 800, height: 600 });
});

test("finds no file for a missing page", () => {
  expect(findPageFile("photos/missing.jpg")).toBeNull();
});
