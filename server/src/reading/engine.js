/**
 * @typedef {object} Engine
 * @property {(input: ReadInput, options: ReadOptions) => Promise<ReadResult>} readSheet
 * @property {() => Promise<void>} close
 *
 * @typedef {object} ReadInput
 * @property {"photos" | "pdf" | "text"} type
 * @property {object[]} pages The pages to read: each is a validated `{ jpeg }`, a RenderedPage of
 *   a PDF (which also has a `jpeg`), or the one `{ text }`.
 * @property {number} pageCount All pages of the upload.
 *
 * @typedef {object} ReadOptions
 * @property {string} scanDate YYYY-MM-DD.
 * @property {AbortSignal} [signal] An abort stops the work and rejects with `signal.reason`.
 *
 * @typedef {ReturnType<import("./buildReadResult.js").buildReadResult>} ReadResult
 */
