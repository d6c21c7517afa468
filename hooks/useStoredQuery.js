import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

// The first page fills one screen, so that a new list appears at once; the rest follows after it.
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 30;

// Minifiers rename functions, so a query's name cannot identify it.
const queryIds = new Map();

function getQueryId(query) {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query);
}

/**
 * Runs `query(database, params)`, and again after every write. While new `params` load, the
 * previous result stays on screen. `query` must be a module-level function.
 */
export function useStoredQuery(query, params, options) {
  const { database } = useServices();
  return useQuery({
    queryKey: [getQueryId(query), params],
    queryFn: () => query(database, params),
    placeholderData: keepPreviousData,
    ...options
  });
}

/** Loads one record. After a deletion it keeps the record, so that its screen can slide out. */
export function useStoredRecord(query, id) {
  const result = useStoredQuery(query, id, { placeholderData: undefined });
  const [lastRecord, setLastRecord] = useState(null);
  if (result.data && result.data !== lastRecord) setLastRecord(result.data);
  return { ...result, data: lastRecord?.id === id ? lastRecord : result.data };
}

/** Like useStoredQuery, for a query with a `limit`, which `loadMore` raises. */
export function usePagedQuery(query, params = {}) {
  const paramsKey = JSON.stringify(params);
  const [paging, setPaging] = useState({ paramsKey, limit: FIRST_PAGE_SIZE });
  if (paging.paramsKey !== paramsKey) setPaging({ paramsKey, limit: FIRST_PAGE_SIZE });
  const { limit } = paging;
  const result = useStoredQuery(query, { ...params, limit });
  const rowCount = result.data?.length ?? 0;
  const isFirstPageShown = limit === FIRST_PAGE_SIZE && !result.isPlaceholderData;

  const loadMore = useCallback(() => {
    setPaging((current) =>
      rowCount < current.limit ? current : { ...current, limit: rowCount + PAGE_SIZE }
    );
  }, [rowCount]);

  // A list reports its end once per content height, so it may not report a new first page.
  useEffect(() => {
    if (!isFirstPageShown) return undefined;
    const frame = requestAnimationFrame(loadMore);
    return () => cancelAnimationFrame(frame);
  }, [isFirstPageShown, loadMore]);

  return { query: result, loadMore };
}
