import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import Button from "../../components/common/Button";
import FeatureList from "../../components/common/FeatureList";
import Footer from "../../components/common/Footer";
import MascotMessage from "../../components/common/MascotMessage";
import Page from "../../components/common/Page";
import { useServices } from "../../contexts/ServicesContext";
import { useBackup } from "../../hooks/useBackup";

const STEPS = [
  {
    icon: Share,
    title: "いまの端末でバックアップ",
    detail: "予定とおたよりを1つのファイルにまとめます。お好きな場所に保存してください。"
  },
  {
    icon: ArchiveRestore,
    title: "新しい端末で復元",
    detail:
      "この画面でファイルを選びます。カレンダーに追加済みの予定は、同じカレンダーがあれば引き継がれます。"
  },
  {
    icon: Lock,
    title: "ファイルは大切に保管",
    detail: "お子さまの名前やおたよりが、そのまま入っています。"
  }
];

export default function BackupScreen() {
  const { backupFiles } = useServices();
  const { startBackup, startLocalBackup, startRestore } = useBackup();
  return (
    <Page
      title="機種変更・バックアップ"
      footer={
        <Footer>
          <Button label="バックアップを作る" icon={Share} onPress={startBackup} />
          {backupFiles.saveToDirectory && (
            <Button
              label="この端末のフォルダに保存する"
              icon={Download}
              variant="outline"
              onPress={startLocalBackup}
            />
          )}
          <Button label="ファイルから復元する" variant="plain" onPress={startRestore} />
        </Footer>
      }
    >
      <MascotMessage title="ファイル1つでお引っ越し" />
      <FeatureList features={STEPS} />
    </Page>
  );
}
