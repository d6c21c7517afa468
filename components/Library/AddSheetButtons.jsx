import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileUp from "lucide-react-native/icons/file-up";
import { StyleSheet } from "react-native";
import { clearBatch } from "../../actions/batch";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { returnToTab } from "../../hooks/navigation";
import { useSheetImport } from "../../hooks/useSheetImport";
import { useTask } from "../../hooks/useTask";
import Button from "../common/Button";
import Footer from "../common/Footer";

export default function AddSheetButtons() {
  const services = useServices();
  const { pickFiles, isImporting } = useSheetImport(() => returnToTab("/scan"));

  const [startNewScan] = useTask(async () => {
    await clearBatch(services);
    returnToTab("/scan");
  }, "撮影を始められませんでした");

  return (
    <Footer isRow>
      <Button label="撮影" icon={Camera} onPress={startNewScan} style={styles.button} />
      <Button
        label="ファイル"
        icon={FileUp}
        variant="outline"
        isBusy={isImporting}
        onPress={pickFiles}
        style={styles.button}
      />
      <Button
        label="文章"
        icon={ClipboardPaste}
        variant="outline"
        onPress={() => router.navigate("/text")}
        style={styles.button}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm }
});
