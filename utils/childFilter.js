/** `filter` is "all", "none" or a child's id. */
export function matchesFilter(childId, filter) {
  return filter === "all" || filter === (childId ?? "none");
}
