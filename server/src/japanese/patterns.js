/** Builds one regular expression from alternatives, so that each can stand on its own line. */
export function combinePatterns(patterns, flags = "") {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"), flags);
}
