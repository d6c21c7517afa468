import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import Notice from "../common/Notice";

const FAILURE_TEXTS = {
  network: { message: "通信が途切れました", detail: "電波のよい場所で再試行してください。" },
  timeout: {
    message: "時間内に読み取れませんでした",
    detail: "電波のよい場所で再試行してください。"
  },
  refused: {
    message: "しばらくしてから再試行してください",
    detail: "撮影したページは残っています。"
  },
  server: { message: "サーバーで問題が起きています", detail: "時間をおいて再試行してください。" },
  imageRejected: {
    message: "読み取れない画像がありました",
    detail: "削除して撮り直してください。"
  },
  imageTooLarge: {
    message: "画像が大きすぎます",
    detail: "削除して撮り直してください。"
  },
  pageMissing: { message: "写真が見つかりません", detail: "削除して撮り直してください。" }
};

/** Says why reading is impossible, or why it failed. */
export default function ReadNotice({ draft, isOffline }) {
  if (isOffline) {
    return (
      <Notice
        icon={WifiOff}
        message="オフラインのため読み取れません"
        detail="撮影したページは下書きに残ります。"
      />
    );
  }
  if (draft?.status !== "failed") return null;
  return (
    <Notice icon={TriangleAlert} {...(FAILURE_TEXTS[draft.errorCode] ?? FAILURE_TEXTS.server)} />
  );
}
