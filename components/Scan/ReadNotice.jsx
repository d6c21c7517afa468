import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { getReadFailureText } from "../../utils/failureTexts";
import Notice from "../common/Notice";

/** Says why reading is impossible, or why the first failed draft of `batch` failed. */
export default function ReadNotice({ batch = [], isOffline }) {
  if (isOffline) {
    return (
      <Notice
        icon={WifiOff}
        message="オフラインのため読み取れません"
        detail="おたよりは下書きに残ります。"
      />
    );
  }
  const failedIndex = batch.findIndex((scan) => scan.status === "failed");
  if (failedIndex === -1) return null;
  const { message, detail } = getReadFailureText(batch[failedIndex].errorCode);
  const prefix = batch.length > 1 ? `${failedIndex + 1}件目：` : "";
  return <Notice icon={TriangleAlert} message={prefix + message} detail={detail} />;
}
