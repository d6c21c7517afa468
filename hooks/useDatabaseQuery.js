import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";

const PAGE_SIZE = 30;

/**
 * Runs `query(database, params)` under the key `[...keyPrefix, params]`, and again after every
 * write. While new `params` load, the previous result stays on screen.
 */
export function useDatabaseQuery(keyPrefix, query, params, options) {
  const { database } = useServices();
  return useQuery({
    queryKey: [...keyPrefix, params],
    queryFn: () => query(database, params),
    placeholderData: keepPreviousData,
    ...options
  });
}

/** Loads one record. After a deletion it keeps the record, so that its screen can slide out. */
export function useDatabaseRecord(keyPrefix, query, id) {
  const result = useDatabaseQuery(keyPrefix, query, id, { placeholderData: undefined });
  const [lastRecord, setLastRecord] = useState(null);
  if (result.data && result.data !== lastRecord) setLastRecord(result.data);
  return { ...result, data: lastRecord?.id === id ? lastRecord : result.data };
}

const joinPages = ({ pages }) => pages.flat();

function getNextOffset(lastPage, pages, lastOffset) {
  return lastPage.length < PAGE_SIZE ? null : lastOffset + PAGE_SIZE;
}

/**
 * Like useDatabaseQuery, for a `query` that also takes `limit` and `offset` in its `params`.
 * `query.data` holds the rows of all loaded pages, and `loadMore` appends the next page.
 */
export function useDatabasePages(keyPrefix, query, params) {
  const { database } = useServices();
  const result = useInfiniteQuery({
    queryKey: [...keyPrefix, params],
    queryFn: ({ pageParam }) => query(database, { ...params, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    select: joinPages,
    placeholderData: keepPreviousData
  });
  const { hasNextPage, fetchNextPage } = result;

  function loadMore() {
    // The default would cancel a refetch that a write has started, and keep its stale pages.
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }

  return { query: result, loadMore };
}
