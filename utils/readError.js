/** A failed reading. `code` is "cancelled" or a key of READ_FAILURE_TEXTS. */
export class ReadError extends Error {
  /**
   * @param {string} code
   * @param {string} [message]
   * @param {ErrorOptions & { retryDelayMs?: number }} [options] `retryDelayMs` is the wait that the
   *   server asks for before the same request can succeed.
   */
  constructor(code, message = `reading failed with code ${code}`, options = {}) {
    super(message, options);
    this.name = "ReadError";
    this.code = code;
    this.retryDelayMs = options.retryDelayMs ?? null;
  }
}
