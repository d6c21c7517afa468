import { buildReadResult } from "../reading/buildReadResult.js";
import { createSourceLocator } from "./createSourceLocator.js";

/** Returns the ReadResult of the model's PrintedSheet, with sources taken from the Document. */
export function resolveProviderSheet({ printedSheet, document, scanDate }) {
  const locateSource = createSourceLocator(document);
  const addSource = (entry) => ({ ...entry, source: locateSource(entry) });
  return buildReadResult({
    printedSheet: {
      ...printedSheet,
      entries: printedSheet.entries.map(addSource),
      otherDates: printedSheet.otherDates.map(addSource)
    },
    document,
    scanDate
  });
}
