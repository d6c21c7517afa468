import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { deleteAllData } from "../../actions/deleteAllData";
import { useDialogs } from "../../contexts/DialogContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { useServices } from "../../contexts/ServicesContext";
import { countEvents } from "../../database/events";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useTask } from "../../hooks/useTask";
import Row from "../common/Row";
import Section from "../common/Section";

export default function DataSection() {
  const services = useServices();
  const { showProgress } = useDialogs();
  const { resetView } = useEventsView();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

  const [deleteEverything] = useTask(
    async () => {
      const { exportedCount } = await countEvents(services.database);
      const choice = await confirmDeletion({
        title: "すべてのデータを削除しますか？",
        message:
          "予定、お子さま、おたより、いつもの持ち物、通知、設定をすべて削除します。元には戻せません。",
        exportedCount
      });
      if (!choice) return;
      const result = await showProgress("削除しています", () => deleteAllData(services, choice));
      resetView();
      router.navigate("/");
      reportDeletion("すべてのデータを削除しました", result);
    },
    "すべては削除できませんでした",
    "もう一度お試しください。"
  );

  return (
    <Section title="データ">
      <Row
        icon={ShieldCheck}
        label="プライバシーについて"
        onPress={() => router.navigate("/privacy")}
      />
      <Row
        icon={Archive}
        label="機種変更・バックアップ"
        onPress={() => router.navigate("/backup")}
      />
      <Row icon={Trash} tone="danger" label="すべてのデータを削除" onPress={deleteEverything} />
    </Section>
  );
}
