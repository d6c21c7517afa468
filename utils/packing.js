/** Orders `events` as `children` are ordered, with the events of no child last. */
export function sortEventsByChild(events, children) {
  const getChildIndex = (event) => {
    const index = children.findIndex((child) => child.id === event.childId);
    return index === -1 ? children.length : index;
  };
  return [...events].sort((first, second) => getChildIndex(first) - getChildIndex(second));
}

export function countPackedItems(events) {
  const items = events.flatMap((event) => event.items);
  return { packedCount: items.filter((item) => item.isPacked).length, itemCount: items.length };
}
