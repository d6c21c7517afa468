import { nativeFetch, resetNativeFetch } from "../../test/native/fetchModule";

import { File, Paths } from "expo-file-system";

import { createReader } from "../reader";

jest.mock("../timeZone", () => ({ getTimeZone: () => "America/Los_Angeles" }));

function getPageFile(path) {
  if (path === "missing.jpg") return null;
  const file = new File(Paths.document, path);
  file.write(`bytes of ${path}`);
  // The native module derives the type from the extension.
  return Object.defineProperty(file, "type", { value: "image/jpeg" });
}

/** Resolves to the response, or to the code of the rejection. */
function read({
  source = { pagePaths: ["1.jpg"] },
  baseUrl = "https://reader.example.com",
  signal
} = {}) {
  const reader = createReader({ baseUrl, getPageFile });
  return reader.read(source, "2027-05-01", { signal }).catch((error) => error.code);
}

function listFormParts() {
  const [, init, bodyBytes] = nativeFetch.start.mock.lastCall;
  const [, boundary] = init.headers[0][1].split("multipart/form-data; boundary=");
  return new TextDecoder().decode(bodyBytes).split(`--${boundary}`);
}

function waitForever() {
  return new Promise(() => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeFetch();
});

test("encodes the fields and each page as multipart form data", async () => {
  await read({ source: { pagePaths: ["1.jpg", "2.jpg"] } });

  expect(listFormParts()).toEqual([
    "",
    '\r\ncontent-disposition: form-data; name="scanDate"\r\n\r\n2027-05-01\r\n',
    '\r\ncontent-disposition: form-data; name="timeZone"\r\n\r\nAmerica/Los_Angeles\r\n',
    '\r\ncontent-disposition: form-data; name="pages"; filename="1.jpg"\r\ncontent-type: image/jpeg\r\n\r\nbytes of 1.jpg\r\n',
    '\r\ncontent-disposition: form-data; name="pages"; filename="2.jpg"\r\ncontent-type: image/jpeg\r\n\r\nbytes of 2.jpg\r\n',
    "--\r\n"
  ]);
});

test("posts to /read without cookies, whether or not the address ends in a slash", async () => {
  await read({ baseUrl: "https://reader.example.com/v1/" });

  const [url, init] = nativeFetch.start.mock.lastCall;
  expect(url).toBe("https://reader.example.com/v1/read");
  expect(init).toMatchObject({ method: "POST", credentials: "omit" });
});

test("returns the candidates of the response", async () => {
  nativeFetch.readBody.mockResolvedValue(
    '{"candidates":[{"date":"2027-05-12","title":"遠足","items":["水筒"],"confidence":0.9}]}'
  );

  expect((await read()).candidates).toMatchObject([
    { date: "2027-05-12", title: "遠足", items: ["水筒"] }
  ]);
});

test("sends a PDF with the index of its first page", async () => {
  await read({ source: { pdfPath: "1.pdf", firstPageIndex: 4 } });

  expect(listFormParts().slice(3, -1)).toEqual([
    '\r\ncontent-disposition: form-data; name="firstPageIndex"\r\n\r\n4\r\n',
    expect.stringMatching(/name="pdf"; filename="1.pdf".*bytes of 1.pdf/s)
  ]);
});

test("sends a text as a field", async () => {
  await read({ source: { text: "遠足" } });

  expect(listFormParts().slice(3, -1)).toEqual([
    '\r\ncontent-disposition: form-data; name="text"\r\n\r\n遠足\r\n'
  ]);
});

test.each([
  [413, '{"code":"tooManyCandidates"}', "tooManyEvents"],
  [413, '{"code":"pageTooLarge"}', "imageTooLarge"],
  [400, '{"code":"encryptedPdf"}', "encryptedPdf"],
  [400, '{"code":"invalidField"}', "invalidRequest"],
  [504, '{"code":"deadlineExceeded"}', "serverTimeout"],
  [400, '{"code":"codeOfNewerServer"}', "server"],
  [200, "\n<!doctype html><title>Wi-Fi</title>", "loginPage"],
  [511, "<html>", "loginPage"],
  [400, "<html>", "server"],
  [401, "", "refused"],
  [403, "", "refused"],
  [413, "<html>", "requestTooLarge"],
  [429, "", "refused"],
  [502, "<html>", "server"],
  [504, "<html>", "serverTimeout"]
])("reports status %i with the body %j as %s", async (status, body, expectedCode) => {
  nativeFetch.start.mockResolvedValue(status);
  nativeFetch.readBody.mockResolvedValue(body);

  expect(await read()).toBe(expectedCode);
});

test.each([
  ["clientQuotaExceeded", 30_000],
  ["providerRefused", null]
])("gives %s with Retry-After 30 the retryDelayMs %s", async (code, retryDelayMs) => {
  nativeFetch.start.mockResolvedValue(429);
  nativeFetch.readBody.mockResolvedValue(JSON.stringify({ code }));
  nativeFetch.responseHeaders = [["retry-after", "30"]];
  const reader = createReader({ baseUrl: "https://reader.example.com", getPageFile });

  await expect(reader.read({ text: "遠足" }, "2027-05-01")).rejects.toMatchObject({ retryDelayMs });
});

test("sends nothing when a page is missing", async () => {
  expect(await read({ source: { pagePaths: ["1.jpg", "missing.jpg"] } })).toBe("pageMissing");
  expect(nativeFetch.start).not.toHaveBeenCalled();
});

test("sends nothing when the signal is already aborted", async () => {
  expect(await read({ signal: AbortSignal.abort() })).toBe("cancelled");
  expect(nativeFetch.start).not.toHaveBeenCalled();
});

test("leaves no timer running after a response", async () => {
  await read();

  expect(jest.getTimerCount()).toBe(0);
});

describe.each([
  ["before the response", nativeFetch.start],
  ["during the response body", nativeFetch.readBody]
])("%s", (_, nativeStep) => {
  test("reports a lost connection as network", async () => {
    nativeStep.mockRejectedValue(new Error("The network connection was lost."));

    expect(await read()).toBe("network");
  });

  test("times out after 45 s and cancels the request", async () => {
    nativeStep.mockImplementation(waitForever);
    const result = read();

    await jest.advanceTimersByTimeAsync(44_999);
    expect(nativeFetch.cancel).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toBe("timeout");
    expect(nativeFetch.cancel).toHaveBeenCalledTimes(1);
  });

  test("cancels the request when the signal aborts", async () => {
    nativeStep.mockImplementation(waitForever);
    const controller = new AbortController();
    const result = read({ signal: controller.signal });

    await jest.advanceTimersByTimeAsync(1000);
    controller.abort();

    expect(await result).toBe("cancelled");
    expect(nativeFetch.cancel).toHaveBeenCalledTimes(1);
  });
});
