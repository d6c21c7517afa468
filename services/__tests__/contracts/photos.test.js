import {
  createPickedImage,
  createPickedPdf,
  encodeImage,
  resetNativeFiles
} from "../../../test/native/fileModules";

import { createFakePhotos } from "../../../dev/fakePhotos";
import { photos as adapter } from "../../photos";

describe.each([
  ["fake", createFakePhotos],
  ["adapter", () => adapter]
])("photos %s", (_, createPhotos) => {
  let photos;
  const importPage = () => photos.importPage(createPickedImage(600, 800));

  beforeEach(() => {
    resetNativeFiles();
    photos = createPhotos();
  });

  test("lists nothing at first", async () => {
    expect(await photos.list()).toEqual([]);
  });

  test("lists each imported page and no thumbnail", async () => {
    const paths = [await importPage(), await importPage()];

    expect((await photos.list()).sort()).toEqual(paths.sort());
  });

  test("reads back the written bytes", async () => {
    const path = await photos.writeBytes(encodeImage(600, 800));

    expect(new TextDecoder().decode(await photos.readBytes(path))).toBe(
      '{"width":600,"height":800}'
    );
  });

  test("decodes a page that is written as base64", async () => {
    const path = await photos.writeBase64(btoa('{"width":6,"height":8}'));

    expect(new TextDecoder().decode(await photos.readBytes(path))).toBe('{"width":6,"height":8}');
  });

  test("lists an imported PDF, and a copy of its bytes, without thumbnails", async () => {
    const path = await photos.importPdf(createPickedPdf());
    const copyPath = await photos.writePdfBytes(await photos.readBytes(path));

    expect((await photos.list()).sort()).toEqual([path, copyPath].sort());
    expect(await photos.readBytes(copyPath)).toEqual(await photos.readBytes(path));
    expect(await photos.readThumbnailBytes(path)).toBeNull();
  });

  test("keeps the thumbnail that is written with a page", async () => {
    const path = await photos.writeBytes(encodeImage(600, 800), Uint8Array.of(1, 2));

    expect([...(await photos.readThumbnailBytes(path))]).toEqual([1, 2]);
  });

  test("makes a thumbnail for a page that is written without one", async () => {
    const path = await photos.writeBytes(encodeImage(600, 800), null);

    expect(await photos.readThumbnailBytes(path)).not.toBeNull();
  });

  test("reads null for a missing thumbnail", async () => {
    expect(await photos.readThumbnailBytes("photos/missing.jpg")).toBeNull();
  });

  test("reads null for a missing page", async () => {
    expect(await photos.readBytes("photos/missing.jpg")).toBeNull();
  });

  test("removes only the given page", async () => {
    const keptPath = await importPage();

    await photos.remove(await importPage());
    await photos.remove("photos/missing.jpg");

    expect(await photos.list()).toEqual([keptPath]);
  });

  test("imports again after removing all pages", async () => {
    await importPage();
    await photos.removeAll();

    const path = await importPage();

    expect(await photos.list()).toEqual([path]);
  });

  test("keeps pages when the cache is cleared", async () => {
    const path = await importPage();

    await photos.clearCache();

    expect(await photos.list()).toEqual([path]);
  });
});
