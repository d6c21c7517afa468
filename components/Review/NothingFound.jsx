import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Camera from "lucide-react-native/icons/camera";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReviewExit } from "../../hooks/useReviewExit";
import { useReviewSession } from "../../hooks/useReviewSession";
import { useTask } from "../../hooks/useTask";
import { getSourceKind } from "../../utils/scan";
import Button from "../common/Button";
import MascotMessage from "../common/MascotMessage";
import Screen from "../common/Screen";
import ScrollBody from "../common/ScrollBody";
import ReadNotice from "../Scan/ReadNotice";
import ReviewHeader from "./ReviewHeader";

export default function NothingFound({ scan }) {
  const { keepSheet, retakeSheet, readAgain } = useReviewSession(scan);
  const { progress, isReread, keepAndClose, discardAndClose } = useReviewExit(scan, false);
  const isOffline = useIsOffline();
  const canRetake = getSourceKind(scan) === "photos" && !isReread && !progress;
  // Leaving for the form would stop the batch, and drop the sheets that are already read.
  const hasNextSheet = progress !== null && progress.number < progress.count;

  const [addManually] = useTask(async () => {
    await keepSheet();
    router.replace({ pathname: "/event/new", params: { childId: scan.childId ?? undefined } });
  }, "保存できませんでした");

  return (
    <Screen>
      <ReviewHeader progress={progress} />
      <ScrollBody>
        <ReadNotice isOffline={isOffline} />
        <MascotMessage
          expression="puzzled"
          title="予定が見つかりませんでした"
          detail={
            isReread
              ? "おたよりは保存されています。"
              : "日付のないおたよりも、保存すると\nあとから検索できます。"
          }
        >
          <Button
            label={isReread ? "完了" : "おたよりだけ保存"}
            icon={isReread ? undefined : Archive}
            onPress={keepAndClose}
          />
          {canRetake && (
            <Button label="撮り直す" icon={Camera} variant="outline" onPress={retakeSheet} />
          )}
          {!hasNextSheet && <Button label="手入力で追加" variant="outline" onPress={addManually} />}
          <View style={styles.links}>
            <Button
              label="再試行"
              variant="plain"
              isDisabled={isOffline}
              onPress={() => readAgain()}
            />
            {!isReread && <Button label="破棄" variant="plain" onPress={discardAndClose} />}
          </View>
        </MascotMessage>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" }
});
