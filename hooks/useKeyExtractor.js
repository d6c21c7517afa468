import { useState } from "react";
import { assignRowKeys } from "../utils/rowKeys";

const listIds = (records) => records.map(({ id }) => id);

/** Returns a list's `keyExtractor` for `records`; see assignRowKeys. */
export function useKeyExtractor(records) {
  const [state, setState] = useState(() => ({
    records,
    keysById: assignRowKeys(listIds(records))
  }));
  if (state.records !== records) {
    setState({ records, keysById: assignRowKeys(listIds(records), state.keysById) });
  }
  return (record) => state.keysById.get(record.id);
}
