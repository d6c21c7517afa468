import { SPACING } from "../../constants/theme";
import { listSheets } from "../../database/library";
import { useDatabasePages } from "../../hooks/useDatabaseQuery";
import { useScrollReset } from "../../hooks/useScrollReset";
import { groupLibraryRows } from "../../utils/libraryRows";
import { getSearchTerms } from "../../utils/search";
import ListBody from "../common/ListBody";
import MascotMessage from "../common/MascotMessage";
import QueryFallback from "../common/QueryFallback";
import NoMatchMessage from "./NoMatchMessage";
import SheetGridRow from "./SheetGridRow";
import SheetMatchRow from "./SheetMatchRow";

const renderMatch = ({ item }) => <SheetMatchRow scan={item} />;
const renderGridRow = ({ item }) => <SheetGridRow row={item} />;

function EmptyMessage({ query, isSearching, filter }) {
  if (!query.data) return <QueryFallback query={query} />;
  if (isSearching) return <NoMatchMessage />;
  if (filter !== "all") {
    return (
      <MascotMessage
        isCompact
        expression="sleeping"
        title="当てはまるおたよりはありません"
        detail="「すべて」で全員分を表示できます。"
      />
    );
  }
  return (
    <MascotMessage
      title="おたよりはまだありません"
      detail={"紙もPDFもメールも、\nここでまとめて見返せます。"}
    />
  );
}

/** The sheets of `filter`: a grid of thumbnails, or the matching lines while `text` has a word. */
export default function SheetList({ filter, text }) {
  const params = { filter, query: text };
  const { query, loadMore } = useDatabasePages(["scans", "library"], listSheets, params);
  const listRef = useScrollReset(`${filter} ${text}`);
  const scans = query.data ?? [];
  // The layout follows the rows, which are those of the previous text until the new ones load.
  const isSearching = scans.length > 0 ? scans[0].search !== null : getSearchTerms(text).length > 0;

  return (
    <ListBody
      ref={listRef}
      data={isSearching ? scans : groupLibraryRows(scans)}
      renderItem={isSearching ? renderMatch : renderGridRow}
      initialNumToRender={isSearching ? 6 : 4}
      maxToRenderPerBatch={3}
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      bottomPadding={SPACING.lg}
      ListEmptyComponent={<EmptyMessage query={query} isSearching={isSearching} filter={filter} />}
    />
  );
}
