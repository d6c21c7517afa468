import { useState } from "react";
import MascotMessage from "../../components/common/MascotMessage";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import EventList from "../../components/Event/EventList";
import SearchBar from "../../components/Event/SearchBar";
import { useClock } from "../../contexts/ClockContext";
import { searchEvents } from "../../database/events";
import { usePagedQuery } from "../../hooks/useStoredQuery";

function SearchMessage({ query, text }) {
  if (query.isError) return <QueryFallback query={query} />;
  if (!text.trim()) {
    return (
      <MascotMessage
        isCompact
        expression="reading"
        title="予定を探す"
        detail="タイトル・持ち物・メモから探せます。"
      />
    );
  }
  return (
    <MascotMessage
      isCompact
      expression="puzzled"
      title="見つかりませんでした"
      detail="短い言葉や、別の言葉でお試しください。"
    />
  );
}

export default function SearchScreen() {
  const { today } = useClock();
  const [text, setText] = useState("");
  const { query, loadMore } = usePagedQuery(searchEvents, { query: text, today });

  return (
    <Screen hasTopInset={false}>
      <SearchBar text={text} onChange={setText} />
      <EventList
        events={query.data}
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
        ListEmptyComponent={
          query.data?.length > 0 ? null : <SearchMessage query={query} text={text} />
        }
      />
    </Screen>
  );
}
