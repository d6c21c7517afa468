import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import BellRing from "lucide-react-native/icons/bell-ring";
import ScanText from "lucide-react-native/icons/scan-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import Button from "../../components/common/Button";
import FeatureList from "../../components/common/FeatureList";
import Footer from "../../components/common/Footer";
import MascotMessage from "../../components/common/MascotMessage";
import Screen from "../../components/common/Screen";
import ScrollBody from "../../components/common/ScrollBody";
import { useChildren } from "../../contexts/ChildrenContext";
import { useBackup } from "../../hooks/useBackup";

const FEATURES = [
  { icon: BellRing, title: "前の晩に通知", detail: "あしたの持ち物がまとめて届きます" },
  {
    icon: Smartphone,
    title: "写真と予定は端末の中だけ",
    detail: "アカウントも広告もありません"
  },
  { icon: ScanText, title: "AIに送るのは読み取り時だけ", detail: "保存する前に必ず確認できます" }
];

export default function WelcomeScreen() {
  const hasChild = useChildren().length > 0;
  const openNotifications = () => router.navigate("/notifications");
  const { startRestore } = useBackup({ onRestored: openNotifications });
  return (
    <Screen>
      <ScrollBody>
        <MascotMessage
          titleSize="title"
          title={["おたよりを撮るだけ。", "あしたの支度を忘れない。"]}
        />
        <FeatureList features={FEATURES} />
        <Button
          label="バックアップから復元する"
          icon={ArchiveRestore}
          variant="plain"
          onPress={startRestore}
        />
      </ScrollBody>
      <Footer>
        {hasChild ? (
          <Button label="次へ" onPress={openNotifications} />
        ) : (
          <>
            <Button label="お子さまを登録する" onPress={() => router.navigate("/first-child")} />
            <Button label="あとで登録する" variant="plain" onPress={openNotifications} />
          </>
        )}
      </Footer>
    </Screen>
  );
}
