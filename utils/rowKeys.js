/**
 * Returns a Map from each id to a React key. An id in `previousKeysById` keeps its key, so its row
 * keeps a press or the screen reader's focus. A new id takes the lowest free key, so a new result
 * updates the mounted rows, which is faster than replacing them.
 */
export function assignRowKeys(ids, previousKeysById = new Map()) {
  const keptKeys = new Set(ids.map((id) => previousKeysById.get(id)));
  const freeKeys = ids.map((_, index) => String(index)).filter((key) => !keptKeys.has(key));
  return new Map(ids.map((id) => [id, previousKeysById.get(id) ?? freeKeys.shift()]));
}
