import multer, { MulterError } from "multer";
import { MAX_PAGE_COUNT, MAX_REQUEST_BYTES } from "../limits.js";
import { ProblemError } from "../problems.js";

// There is no fileSize limit: MAX_REQUEST_BYTES bounds memory, and validatePage can then name the
// page and its size.
const PARSER_LIMITS = { files: MAX_PAGE_COUNT, fields: 10, fieldSize: 100, fieldNestingDepth: 0 };

function mapParserError(error) {
  if (!(error instanceof MulterError)) {
    return new ProblemError("malformedUpload", error.message, { cause: error });
  }
  if (error.code === "LIMIT_FILE_COUNT") {
    return new ProblemError("tooManyPages", `pages has more than ${MAX_PAGE_COUNT} files`);
  }
  return new ProblemError("invalidField", `${error.field ?? "body"}: ${error.message}`);
}

function parseMultipart(request, response) {
  return new Promise((resolve, reject) => {
    // multer skips a file part that has no filename, which would lose a page silently.
    function streamHandler(source, parser) {
      source.pipe(parser).on("file", (field, stream, { filename }) => {
        if (!filename) reject(new ProblemError("invalidField", `${field}: filename is missing`));
      });
    }
    const upload = multer({
      storage: multer.memoryStorage(),
      limits: PARSER_LIMITS,
      streamHandler
    });
    upload.array("pages")(request, response, (error) =>
      error ? reject(mapParserError(error)) : resolve()
    );
  });
}

function createTooLargeError(byteCount) {
  const detail = `the body is at least ${byteCount} bytes; the limit is ${MAX_REQUEST_BYTES}`;
  return new ProblemError("requestTooLarge", detail);
}

/** Buffers a multipart body in memory, and resolves to its `pages` (Buffers) and text fields. */
export async function receiveUpload(request, response, { signal, idleTimeoutMs }) {
  signal.throwIfAborted();
  if (!request.is("multipart/form-data")) {
    throw new ProblemError("malformedUpload", "Content-Type must be multipart/form-data");
  }
  const declaredByteCount = Number(request.get("Content-Length"));
  if (declaredByteCount > MAX_REQUEST_BYTES) throw createTooLargeError(declaredByteCount);

  let idleTimer;
  try {
    await new Promise((resolve, reject) => {
      idleTimer = setTimeout(() => {
        reject(new ProblemError("uploadStalled", `no data arrived for ${idleTimeoutMs} ms`));
      }, idleTimeoutMs);
      signal.addEventListener("abort", () => reject(signal.reason));
      parseMultipart(request, response).then(resolve, reject);

      // A chunked body declares no length.
      let byteCount = 0;
      request.on("data", (chunk) => {
        idleTimer.refresh();
        byteCount += chunk.length;
        if (byteCount > MAX_REQUEST_BYTES) reject(createTooLargeError(byteCount));
      });
    });
  } finally {
    clearTimeout(idleTimer);
    // After a failure, the rest of the body must not reach the parser's buffers.
    request.unpipe();
  }

  // An idle keep-alive connection can still refer to its last request, so take the pages off it.
  const pages = request.files.splice(0).map(({ buffer }) => buffer);
  return { pages, ...request.body };
}
