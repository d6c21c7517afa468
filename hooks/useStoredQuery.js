import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";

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
  const [paging, setPaging] = useState({ paramsKey, limit: PAGE_SIZE });
  const limit = paging.paramsKey === paramsKey ? paging.limit : PAGE_SIZE;
  const result = useStoredQuery(query, { ...params, limit });

  function loadMore() {
    if (result.data?.length >= limit) setPaging({ paramsKey, limit: limit + PAGE_SIZE });
  }

  return { query: result, loadMore };
}
