// Stands in for expo/fetch's native module, and installs the FormData of a phone, which jest-expo
// leaves out. expo/fetch's own JavaScript encodes the request. Import it before the reader.
const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
const { default: NativeFormData } = jest.requireActual("react-native/Libraries/Network/FormData");

globalThis.FormData = installFormDataPatch(NativeFormData);

/** `start(url, init, bodyBytes)` resolves to the status, and `readBody()` to the response text. */
export const nativeFetch = {
  start: jest.fn(),
  readBody: jest.fn(),
  cancel: jest.fn(),
  responseHeaders: []
};

class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return nativeFetch.responseHeaders;
  }

  text() {
    return nativeFetch.readBody();
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, init, bodyBytes) {
    const status = await nativeFetch.start(url, init, bodyBytes);
    Object.defineProperty(this.response, "status", { value: status });
  }

  cancel() {
    nativeFetch.cancel();
  }
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };

export function resetNativeFetch() {
  nativeFetch.start.mockReset().mockResolvedValue(200);
  nativeFetch.readBody.mockReset().mockResolvedValue('{"candidates":[]}');
  nativeFetch.cancel.mockReset();
  nativeFetch.responseHeaders = [];
}
