import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import { useEventsView } from "../../contexts/EventsViewContext";
import { hasEvents } from "../../database/events";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useEventFilter } from "../../hooks/useEventFilter";
import Button from "../common/Button";
import MascotMessage from "../common/MascotMessage";

export default function EmptyAgenda() {
  const { mode } = useEventsView();
  const query = useDatabaseQuery(["events", "exist"], hasEvents);
  const { filter, filteredChild, changeFilter } = useEventFilter();
  const hasAnyEvent = query.data;

  if (query.isPending) return null;
  if (hasAnyEvent && filter !== "all") {
    const periodName = mode === "past" ? "過去" : "これから";
    return (
      <MascotMessage
        expression="sleeping"
        title={[`「${filteredChild?.name ?? "未設定"}」の`, `${periodName}の予定はありません`]}
      >
        <Button label="すべての予定を見る" variant="outline" onPress={() => changeFilter("all")} />
      </MascotMessage>
    );
  }
  if (mode === "past") {
    return (
      <MascotMessage
        expression="sleeping"
        title="過去の予定はありません"
        detail="終わった予定は、ここで見返せます。"
      />
    );
  }
  return (
    <MascotMessage title={["おたよりを撮影して", "予定を追加しましょう"]}>
      <Button label="おたよりを撮影" icon={Camera} onPress={() => router.navigate("/scan")} />
    </MascotMessage>
  );
}
