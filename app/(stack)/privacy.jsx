import Archive from "lucide-react-native/icons/archive";
import EyeOff from "lucide-react-native/icons/eye-off";
import ScanText from "lucide-react-native/icons/scan-text";
import Server from "lucide-react-native/icons/server";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import FeatureList from "../../components/common/FeatureList";
import Page from "../../components/common/Page";

const STATEMENTS = [
  {
    icon: Smartphone,
    title: "データはこの端末の中だけ",
    detail:
      "予定、お子さまの情報、おたよりの写真は、この端末にだけ保存します。iCloudやGoogleの自動バックアップにも含めません。"
  },
  {
    icon: ScanText,
    title: "写真を送るのは読み取りの間だけ",
    detail:
      "「読み取る」を押すと、写真と、今日の日付・タイムゾーンをあしたくのサーバーに送ります。読み取りのため、写真をAI（米国 Anthropic 社）に渡すことがあります。写真も結果も、どちらにも保存されません。写真の位置情報は、送る前に取り除きます。"
  },
  {
    icon: Server,
    title: "サーバーに残るのは利用回数だけ",
    detail:
      "使いすぎを防ぐため、接続元を元に戻せない形に変換して、読み取りの回数を数えます。この記録は約1日で消えます。"
  },
  {
    icon: EyeOff,
    title: "アカウントも広告もありません",
    detail: "利用状況の分析や追跡も行いません。"
  },
  {
    icon: Share,
    title: "共有は、あなたが選んだときだけ",
    detail:
      "カレンダーに書き出した予定（お子さまの名前・持ち物・メモを含む）は、そのカレンダーを共有している人も見られます。持ち物リストは、選んだ相手にだけ送られます。"
  },
  {
    icon: Archive,
    title: "バックアップはあなたの手元に",
    detail:
      "バックアップのファイルには、すべての予定と写真が暗号化されずに入ります。保存先はご自身で選べます。"
  },
  {
    icon: Trash,
    title: "いつでも削除できます",
    detail:
      "設定の「すべてのデータを削除」で、この端末のデータをすべて消せます。保存したバックアップは、保存先で削除してください。"
  }
];

export default function PrivacyScreen() {
  return (
    <Page title="プライバシーについて">
      <FeatureList features={STATEMENTS} />
    </Page>
  );
}
