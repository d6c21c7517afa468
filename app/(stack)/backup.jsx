import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import Button from "../../components/common/Button";
import FeatureList from "../../components/common/FeatureList";
import Footer from "../../components/common/Footer";
import MascotMessage from "../../components/common/MascotMessage";
import Page from "../../components/common/Page";
import { useBackup } from "../../hooks/useBackup";

const STEPS = [
  {
    icon: Share,
    title: "いまの端末でバックアップ",
    detail: "予定と写真を1つのファイルにまとめます。お好きな場所に保存してください。"
  },
  {
    icon: ArchiveRestore,
    title: "新しい端末で復元",
    detail:
      "この画面でファイルを選びます。カレンダーを使う場合は、復元のあとでもう一度書き出してください。"
  },
  {
    icon: Lock,
    title: "ファイルは大切に保管",
    detail: "お子さまの名前やおたよりの写真が、そのまま入っています。"
  }
];

export default function BackupScreen() {
  const { startBackup, startRestore } = useBackup();
  return (
    <Page
      title="機種変更・バックアップ"
      footer={
        <Footer>
          <Button label="バックアップを作る" icon={Share} onPress={startBackup} />
          <Button label="ファイルから復元する" variant="plain" onPress={startRestore} />
        </Footer>
      }
    >
      <MascotMessage title="ファイル1つでお引っ越し" />
      <FeatureList features={STEPS} />
    </Page>
  );
}
