import { useIsFocused } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { useServices } from "../../contexts/ServicesContext";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import Button from "../common/Button";
import Card from "../common/Card";
import MascotMessage from "../common/MascotMessage";
import CameraPanel from "./CameraPanel";

export default function Viewfinder({ isFull, isBusy, onCapture, onPickImages }) {
  const { system } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const { isReading } = useScanSession();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || (permission !== null && permission !== "granted")) {
    return (
      <Card style={styles.unavailable}>
        <MascotMessage
          expression="puzzled"
          isCompact
          title={hasFailed ? "カメラを起動できませんでした" : "カメラを使えません"}
          detail={
            hasFailed
              ? "もう一度試すか、\n撮影済みの写真を選んでください。"
              : "端末の設定でカメラを許可するか、\n撮影済みの写真を選んでください。"
          }
        >
          <Button
            label="写真から選ぶ"
            icon={Images}
            variant="outline"
            isBusy={isBusy}
            isDisabled={isFull}
            onPress={onPickImages}
          />
          <Button
            label={hasFailed ? "カメラを起動する" : "設定を開く"}
            variant="plain"
            onPress={() => (hasFailed ? setHasFailed(false) : system.openSettings())}
          />
        </MascotMessage>
      </Card>
    );
  }

  return (
    <View style={styles.frame}>
      {permission === "granted" && isFocused && !isReading && (
        <CameraPanel
          isFull={isFull}
          isBusy={isBusy}
          onCapture={onCapture}
          onPickImages={onPickImages}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, marginHorizontal: SPACING.lg },
  frame: {
    flexGrow: 1,
    minHeight: 190,
    overflow: "hidden",
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: COLORS.viewer
  }
});
