import multer, { MulterError } from "multer";
import {
  MAX_PAGE_COUNT,
  MAX_PDF_BYTES,
  MAX_REQUEST_BYTES,
  MAX_TEXT_LENGTH,
  UPLOAD_STEP_BYTES
} from "../limits.js";
import { ProblemError } from "../problems.js";

const FILE_FIELDS = [{ name: "pages" }, { name: "pdf", maxCount: 1 }];
const MAX_UTF8_BYTES_PER_CODE_POINT = 4;

// There is no fileSize limit: MAX_REQUEST_BYTES bounds memory, and validation can then name the
// file and its size.
const PARSER_LIMITS = {
  files: MAX_PAGE_COUNT,
  fields: 10,
  fieldSize: MAX_TEXT_LENGTH * MAX_UTF8_BYTES_PER_CODE_POINT,
  fieldNestingDepth: 0
};

/**
 * Copies each chunk as it arrives. Holding a PDF's chunks until the end would double its memory,
 * whereas the unwritten part of this buffer is never resident.
 */
async function bufferPdf(stream) {
  const buffer = Buffer.allocUnsafeSlow(MAX_REQUEST_BYTES);
  let byteCount = 0;
  for await (const chunk of stream) byteCount += chunk.copy(buffer, byteCount);
  return buffer.subarray(0, byteCount);
}

/** A page gets a buffer of its own size, because sending it to a worker copies all of that. */
async function bufferPage(stream) {
  return Buffer.concat(await stream.toArray());
}

// multer's own memory storage keeps each file, and its chunks, until the request ends. This one
// gives each file a `contents` array that receiveUpload empties, so a rendered PDF can be freed.
const STORAGE = {
  _handleFile(request, file, callback) {
    const bufferFile = file.fieldname === "pdf" ? bufferPdf : bufferPage;
    bufferFile(file.stream).then((bytes) => callback(null, { contents: [bytes] }), callback);
  },
  _removeFile: (request, file, callback) => callback(null)
};

const takeContents = (file) => file.contents.pop();

function mapParserError(error) {
  if (!(error instanceof MulterError)) {
    return new ProblemError("malformedUpload", error.message, { cause: error });
  }
  if (error.code === "LIMIT_FILE_COUNT") {
    return new ProblemError("tooManyPages", `pages has more than ${MAX_PAGE_COUNT} files`);
  }
  if (error.code === "LIMIT_FIELD_VALUE" && error.field === "text") {
    return new ProblemError("textTooLong", `text has more than ${MAX_TEXT_LENGTH} code points`);
  }
  return new ProblemError("invalidField", `${error.field ?? "body"}: ${error.message}`);
}

/** Fills `request.body` and `request.files`. Calls `onFileStart(field)` for each file part. */
function parseMultipart(request, response, onFileStart) {
  return new Promise((resolve, reject) => {
    function streamHandler(source, parser) {
      source.pipe(parser).on("file", (field, stream, { filename }) => {
        // multer skips a file part that has no filename, which would lose a page silently.
        if (!filename) reject(new ProblemError("invalidField", `${field}: filename is missing`));
        onFileStart(field);
      });
    }
    const upload = multer({
      storage: STORAGE,
      limits: PARSER_LIMITS,
      streamHandler
    });
    upload.fields(FILE_FIELDS)(request, response, (error) =>
      error ? reject(mapParserError(error)) : resolve()
    );
  });
}

function createTooLargeError(byteCount, fileField) {
  const [code, limit] =
    fileField === "pdf" ? ["pdfTooLarge", MAX_PDF_BYTES] : ["requestTooLarge", MAX_REQUEST_BYTES];
  return new ProblemError(code, `the body is at least ${byteCount} bytes; the limit is ${limit}`);
}

/** Parses the body, and rejects as soon as it is too large or too slow. */
async function receiveBody(request, response, { signal, timeoutMs }) {
  const declaredByteCount = Number(request.get("Content-Length") ?? 0);
  let stepTimer;
  try {
    await new Promise((resolve, reject) => {
      stepTimer = setTimeout(() => {
        const detail = `fewer than ${UPLOAD_STEP_BYTES} bytes arrived in ${timeoutMs} ms`;
        reject(new ProblemError("uploadStalled", detail));
      }, timeoutMs);
      signal.addEventListener("abort", () => reject(signal.reason));

      // A declared excess is refused at the first file part, whose field decides the code.
      let fileField;
      parseMultipart(request, response, (field) => {
        fileField = field;
        if (declaredByteCount <= MAX_REQUEST_BYTES) return;
        reject(createTooLargeError(declaredByteCount, fileField));
      }).then(resolve, reject);

      let byteCount = 0;
      let stepStartByteCount = 0;
      request.on("data", (chunk) => {
        byteCount += chunk.length;
        if (byteCount > MAX_REQUEST_BYTES) reject(createTooLargeError(byteCount, fileField));
        if (byteCount - stepStartByteCount < UPLOAD_STEP_BYTES) return;
        stepStartByteCount = byteCount;
        stepTimer.refresh();
      });
    });
  } finally {
    clearTimeout(stepTimer);
    // After a failure, the rest of the body must not reach the parser's buffers.
    request.unpipe();
  }
}

/** Buffers a multipart body in memory, and resolves to its fields. A file is a Buffer. */
export async function receiveUpload(request, response, options) {
  options.signal.throwIfAborted();
  if (!request.is("multipart/form-data")) {
    throw new ProblemError("malformedUpload", "Content-Type must be multipart/form-data");
  }
  await receiveBody(request, response, options);

  const { files, body } = request;
  // An idle keep-alive connection can still refer to its last request, and so to its text.
  request.body = undefined;
  return {
    ...(files.pages && { pages: files.pages.map(takeContents) }),
    ...(files.pdf && { pdf: takeContents(files.pdf[0]) }),
    ...body
  };
}
