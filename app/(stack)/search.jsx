import { useState } from "react";
import MascotMessage from "../../components/common/MascotMessage";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import EventList from "../../components/Event/EventList";
import SearchBar from "../../components/Event/SearchBar";
import NoMatchMessage from "../../components/Library/NoMatchMessage";
import SectionHeading from "../../components/Library/SectionHeading";
import SheetMatches, { MAX_SHOWN_MATCH_COUNT } from "../../components/Library/SheetMatches";
import { useClock } from "../../contexts/ClockContext";
import { searchEvents } from "../../database/events";
import { searchSheets } from "../../database/library";
import { useDatabasePages, useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useScrollReset } from "../../hooks/useScrollReset";

function SearchMessage({ queries, text }) {
  const failedQuery = queries.find((query) => query.isError);
  if (failedQuery) return <QueryFallback query={failedQuery} />;
  if (!text.trim()) {
    return (
      <MascotMessage
        isCompact
        expression="reading"
        title="予定とおたよりを探す"
        detail={"タイトル・持ち物・メモや、\nおたよりの中の言葉から探せます。"}
      />
    );
  }
  return queries.every((query) => query.data?.length === 0) && <NoMatchMessage />;
}

export default function SearchScreen() {
  const { today } = useClock();
  const [text, setText] = useState("");
  const listRef = useScrollReset(text);
  const eventParams = { query: text, today };
  const events = useDatabasePages(["events", "search"], searchEvents, eventParams);
  const sheetParams = { query: text, limit: MAX_SHOWN_MATCH_COUNT + 1 };
  const sheetQuery = useDatabaseQuery(["scans", "search"], searchSheets, sheetParams);

  const header = sheetQuery.data?.length > 0 && (
    <>
      <SheetMatches scans={sheetQuery.data} query={text} />
      {events.query.data?.length > 0 && <SectionHeading title="予定" />}
    </>
  );

  return (
    <Screen hasTopInset={false}>
      <SearchBar text={text} onChange={setText} />
      <EventList
        ref={listRef}
        events={events.query.data}
        keyboardDismissMode="on-drag"
        onEndReached={events.loadMore}
        ListHeaderComponent={header || null}
        ListEmptyComponent={<SearchMessage queries={[events.query, sheetQuery]} text={text} />}
      />
    </Screen>
  );
}
