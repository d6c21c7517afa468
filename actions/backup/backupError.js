/** The screens choose the Japanese message by `code`: damaged, foreign, newer or oversized. */
export class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "BackupError";
    this.code = code;
  }
}

export function assertWithinLimit(name, value, limit) {
  if (value > limit) {
    throw new BackupError("oversized", `${name} is ${value}; the limit is ${limit}`);
  }
}
