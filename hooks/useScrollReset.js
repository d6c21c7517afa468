import { useEffect, useRef } from "react";

/** Returns a ref for a list, which scrolls to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
