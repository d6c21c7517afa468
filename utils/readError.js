/**
 * @typedef {"cancelled" | "network" | "timeout" | "refused" | "server" | "imageRejected"
 *   | "imageTooLarge" | "pageMissing"} ReadErrorCode
 */

/** A failed reading. The screens choose the Japanese message by `code`. */
export class ReadError extends Error {
  /**
   * @param {ReadErrorCode} code
   * @param {string} [message]
   * @param {ErrorOptions} [options]
   */
  constructor(code, message = `reading failed with code ${code}`, options) {
    super(message, options);
    this.name = "ReadError";
    this.code = code;
  }
}
