// Stands in for the native modules that write images and directories. The files live in the
// in-memory file system that expo-file-system ships for Jest. Import it before the adapters.
import { randomUUID as mockRandomUUID } from "node:crypto";

import { Directory, File, Paths } from "expo-file-system";

export const nativeImages = { saveImage: jest.fn(), liveObjectCount: 0 };

function createCacheFile(directoryName, content) {
  const file = new File(Paths.cache, directoryName, `${mockRandomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** A stand-in image is a file that holds its size as JSON. */
export function encodeImage(width, height) {
  return new TextEncoder().encode(JSON.stringify({ width, height }));
}

export function readImageSize(uri) {
  return JSON.parse(new File(uri).textSync());
}

export function createPickedImage(width, height) {
  return createCacheFile("ImagePicker", encodeImage(width, height)).uri;
}

export function createPickedPdf() {
  return createCacheFile("DocumentPicker", "%PDF-1.7").uri;
}

export function createUndecodableImage() {
  return createCacheFile("ImagePicker", "not an image").uri;
}

function createSharedObject(members) {
  nativeImages.liveObjectCount += 1;
  return { ...members, release: () => (nativeImages.liveObjectCount -= 1) };
}

function mockManipulate(uri) {
  let target = null;
  let isSideways = false;
  return createSharedObject({
    resize(size) {
      target = size;
    },
    rotate(degrees) {
      isSideways = degrees % 180 !== 0;
    },
    async renderAsync() {
      const stored = readImageSize(uri);
      const source = isSideways ? { width: stored.height, height: stored.width } : stored;
      const scale = target?.width / source.width || target?.height / source.height || 1;
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      return createSharedObject({
        width,
        height,
        async saveAsync(options) {
          nativeImages.saveImage(options);
          return { uri: createCacheFile("ImageManipulator", encodeImage(width, height)).uri };
        }
      });
    }
  });
}

async function mockCreateDirectory(path) {
  new Directory(`file://${path}`).create({ idempotent: true });
}

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: (uri) => mockManipulate(uri) },
  SaveFormat: { JPEG: "jpeg" }
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => mockRandomUUID() }));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/mock/document",
  mkdir: jest.fn((path) => mockCreateDirectory(path))
}));

export function resetNativeFiles() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  nativeImages.saveImage.mockReset();
  nativeImages.liveObjectCount = 0;
}
