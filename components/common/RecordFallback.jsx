import NotFoundMessage from "./NotFoundMessage";
import Page from "./Page";
import QueryFallback from "./QueryFallback";

/** The screen for a record that is loading, has failed to load, or no longer exists. */
export default function RecordFallback({ query, recordName }) {
  return (
    <Page title={recordName}>
      {query.data === null ? (
        <NotFoundMessage
          title={`この${recordName}は見つかりません`}
          detail="すでに削除された可能性があります。"
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  );
}
