import { listAddedLabels } from "./review";

// What was read and then replaced is suggested too, so that a tap undoes a correction.

/** The title of a similar saved event comes first: choosing it makes the row that event. */
export function listTitleSuggestions(row, { match }) {
  const savedTitles = match?.type === "similar" ? match.events.map(({ title }) => title) : [];
  const readTitle = row.readings[0]?.title ?? "";
  return listAddedLabels([row.title], [...savedTitles, ...row.titleSuggestions, readTitle]);
}

/** The saved event's items come first: choosing one keeps a reissue from removing it. */
export function listRowItemSuggestions(row, { offer, match }) {
  const canRemoveItems = offer && row.items.length > 0 && !row.shouldKeepSavedItems;
  const savedItems = canRemoveItems ? match.events[0].items : [];
  return listAddedLabels(
    [...row.items, row.newItemLabel],
    [
      ...savedItems.map(({ label }) => label),
      ...row.itemSuggestions,
      ...(row.readings[0]?.items ?? [])
    ]
  );
}
