import { useIsFocused } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import Button from "../common/Button";
import Card from "../common/Card";
import MascotMessage from "../common/MascotMessage";
import CameraPanel from "./CameraPanel";

export default function Viewfinder({ isFull, isBusy, onCapture, onPickImages }) {
  const { system } = useServices();
  const { colors } = useTheme();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const { isReading } = useScanSession();
  const [hasFailed, setHasFailed] = useState(false);

  function describeProblem() {
    if (hasFailed) {
      return {
        title: "カメラを起動できませんでした",
        advice: "もう一度試すか",
        action: { label: "カメラを起動する", onPress: () => setHasFailed(false) }
      };
    }
    const canPrompt = permission === "undetermined";
    return {
      title: "カメラを使えません",
      advice: canPrompt ? "カメラを許可するか" : "端末の設定でカメラを許可するか",
      action: canPrompt
        ? { label: "カメラを許可する", onPress: requestPermission }
        : { label: "設定を開く", onPress: () => system.openSettings() }
    };
  }

  if (hasFailed || (permission !== null && permission !== "granted")) {
    const { title, advice, action } = describeProblem();
    return (
      <Card style={styles.unavailable}>
        <MascotMessage
          expression="puzzled"
          isCompact
          title={title}
          detail={`${advice}、\n撮影済みの写真を選んでください。`}
        >
          <Button
            label="写真から選ぶ"
            icon={Images}
            variant="outline"
            isBusy={isBusy}
            isDisabled={isFull}
            onPress={onPickImages}
          />
          <Button variant="plain" {...action} />
        </MascotMessage>
      </Card>
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.viewer }]}>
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
    borderRadius: RADIUS.dialog
  }
});
