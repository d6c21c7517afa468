/** Logs a failure that must not fail its caller, such as clean-up after a committed transaction. */
export function logError(error) {
  console.warn(error);
}
