import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

// The first page fills one screen, so that a new list appears after rendering only those rows.
const FIRST_PAGE = { offset: 0, limit: 8 };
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

function getNextPage(lastRows, pages, { offset, limit }) {
  return lastRows.length < limit ? null : { offset: offset + limit, limit: PAGE_SIZE };
}

/**
 * Like useDatabaseQuery, for a `query` that also takes `limit` and `offset` in its `params`.
 * `query.data` holds the rows of all loaded pages, and `loadMore` appends the next page.
 */
export function useDatabasePages(keyPrefix, query, params) {
  const { database } = useServices();
  const result = useInfiniteQuery({
    queryKey: [...keyPrefix, params],
    queryFn: ({ pageParam }) => query(database, { ...params, ...pageParam }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: getNextPage,
    select: joinPages,
    placeholderData: keepPreviousData
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const rowCount = data?.length;

  // A list reports its end only once, and a write cancels the fetch, so the request is kept as state.
  const [endRowCount, setEndRowCount] = useState(null);
  useEffect(() => {
    const isMoreRequested = rowCount === FIRST_PAGE.limit || rowCount === endRowCount;
    if (isMoreRequested && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [rowCount, endRowCount, hasNextPage, isFetching, isError, fetchNextPage]);

  return { query: result, loadMore: () => setEndRowCount(rowCount) };
}
