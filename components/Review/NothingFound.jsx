import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { returnToTab } from "../../hooks/navigation";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReading } from "../../hooks/useReading";
import Button from "../common/Button";
import MascotMessage from "../common/MascotMessage";
import Screen from "../common/Screen";
import ScrollBody from "../common/ScrollBody";
import ReadNotice from "../Scan/ReadNotice";
import ReviewHeader from "./ReviewHeader";

export default function NothingFound({ scan }) {
  const { selectDraft } = useScanSession();
  const readAndReview = useReading();
  const isOffline = useIsOffline();

  // The camera starts empty. The pages that were just read stay in the list as a draft.
  function retakePages() {
    selectDraft(null);
    returnToTab("/scan");
  }

  function addManually() {
    router.replace({ pathname: "/event/new", params: { childId: scan.childId ?? undefined } });
  }

  return (
    <Screen>
      <ReviewHeader scan={scan} />
      <ScrollBody>
        <ReadNotice isOffline={isOffline} />
        <MascotMessage
          expression="puzzled"
          title="予定が見つかりませんでした"
          detail={"明るい場所で、紙全体を\nまっすぐ撮ってみてください。\n写真は下書きに残ります。"}
        >
          <Button label="撮り直す" icon={Camera} onPress={retakePages} />
          <Button label="手入力で追加" variant="outline" onPress={addManually} />
          <Button
            label="再試行"
            variant="plain"
            isDisabled={isOffline}
            onPress={() => readAndReview(scan)}
          />
        </MascotMessage>
      </ScrollBody>
    </Screen>
  );
}
