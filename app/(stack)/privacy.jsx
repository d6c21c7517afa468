import Archive from "lucide-react-native/icons/archive";
import ExternalLink from "lucide-react-native/icons/external-link";
import EyeOff from "lucide-react-native/icons/eye-off";
import ScanText from "lucide-react-native/icons/scan-text";
import Server from "lucide-react-native/icons/server";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import Button from "../../components/common/Button";
import FeatureList from "../../components/common/FeatureList";
import Page from "../../components/common/Page";
import { useServices } from "../../contexts/ServicesContext";
import { useTask } from "../../hooks/useTask";

const STATEMENTS = [
  {
    icon: Smartphone,
    title: "データはこの端末の中だけ",
    detail:
      "予定、お子さまの情報、おたより（写真・PDF・文章と、読み取った文字）は、この端末にだけ保存します。iCloudやGoogleの自動バックアップにも含めません。"
  },
  {
    icon: ScanText,
    title: "おたよりを送るのは読み取りの間だけ",
    detail:
      "「読み取る」を押すと、そのおたより（写真・PDF・文章）と、追加した日付・タイムゾーンをあしたくのサーバーに送ります。おたよりも結果も、サーバーには保存しません。写真の位置情報は、送る前に取り除きます。PDFは、ファイル全体をそのまま送ります。"
  },
  {
    icon: Sparkles,
    title: "AIに渡すことがあります",
    detail:
      "読み取りのため、おたよりをAI（米国 Anthropic 社）に渡すことがあります。保存しない契約ですが、法令上の義務がある場合と、不正利用に対応する場合は例外です。"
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
      "カレンダーに書き出した予定（お子さまの名前・持ち物・メモを含む）は、そのカレンダーを共有している人も見られます。持ち物リストやおたよりは、選んだ相手にだけ送られます。"
  },
  {
    icon: Archive,
    title: "バックアップはあなたの手元に",
    detail:
      "バックアップのファイルには、すべての予定とおたよりが暗号化されずに入ります。保存先はご自身で選べます。"
  },
  {
    icon: Trash,
    title: "いつでも削除できます",
    detail:
      "設定の「すべてのデータを削除」で、この端末のデータをすべて消せます。保存したバックアップは、保存先で削除してください。"
  }
];

export default function PrivacyScreen() {
  const { system } = useServices();
  const [openPolicy] = useTask(
    () => system.openUrl(system.privacyPolicyUrl),
    "ページを開けませんでした",
    `ブラウザで ${system.privacyPolicyUrl} を開いてください。`
  );

  return (
    <Page title="プライバシーについて">
      <FeatureList features={STATEMENTS} />
      {system.privacyPolicyUrl !== null && (
        <Button
          label="プライバシーポリシーを開く"
          icon={ExternalLink}
          variant="outline"
          onPress={openPolicy}
        />
      )}
    </Page>
  );
}
