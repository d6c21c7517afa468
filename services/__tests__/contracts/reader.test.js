import { nativeFetch, resetNativeFetch } from "../../../test/native/fetchModule";

import { createFakeReader } from "../../../dev/fakeReader";
import { ReadError } from "../../../utils/readError";
import { createReader } from "../../reader";

const CANDIDATE = { date: "2027-05-12", title: "遠足", items: [], confidence: 0.9 };

const NATIVE_SET_UPS_BY_MODE = {
  fixed: () => nativeFetch.readBody.mockResolvedValue(JSON.stringify({ candidates: [CANDIDATE] })),
  garbage: () => nativeFetch.readBody.mockResolvedValue("{"),
  refused: () => nativeFetch.start.mockResolvedValue(429),
  pending: () => nativeFetch.start.mockReturnValue(new Promise(() => {}))
};

function setUpFake(mode) {
  const reader = createFakeReader([CANDIDATE]);
  reader.setMode(mode);
  return reader;
}

function setUpAdapter(mode) {
  resetNativeFetch();
  NATIVE_SET_UPS_BY_MODE[mode]();
  const pageFile = { name: "1.jpg", bytes: async () => Uint8Array.of(1) };
  return createReader({ baseUrl: "https://reader.example.com", getPageFile: () => pageFile });
}

describe.each([
  ["fake", setUpFake],
  ["adapter", setUpAdapter]
])("reader %s", (_, setUp) => {
  const read = (mode, options) =>
    setUp(mode).read({ pagePaths: ["photos/1.jpg"] }, "2027-05-01", options);

  test("returns candidates with their defaults filled in", async () => {
    expect((await read("fixed")).candidates).toMatchObject([
      { title: "遠足", kind: "event", source: null }
    ]);
  });

  test("returns no candidates for a malformed body", async () => {
    expect((await read("garbage")).candidates).toEqual([]);
  });

  test("rejects with a ReadError when refused", async () => {
    const error = await read("refused").catch((rejection) => rejection);

    expect(error).toBeInstanceOf(ReadError);
    expect(error.code).toBe("refused");
  });

  test("rejects as cancelled when the signal aborts", async () => {
    const controller = new AbortController();
    const result = read("pending", { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
  });
});
