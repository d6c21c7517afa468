import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import ReadingPreview from "./ReadingPreview";
import ScanSteps from "./ScanSteps";

const STATUS_TEXT = "おたよりを読んでいます";

export default function ReadingScreen({ scan, progress, onCancel }) {
  const { colors } = useTheme();
  useAnnouncement(STATUS_TEXT);
  // The overlay closes itself on Android's back button and reports it only by unmounting this.
  useEffect(() => onCancel, [onCancel]);

  return (
    <Screen>
      <ScreenHeader
        title={progress ? `読み取り中 ${progress.number} / ${progress.count}` : "読み取り中"}
        leading={null}
      />
      <ScanSteps activeIndex={1} />
      <ScrollView contentContainerStyle={styles.content}>
        <ReadingPreview scan={scan} />
        <View style={styles.status}>
          <ActivityIndicator size={22} color={colors.primary} aria-label="読み取り中" />
          <AppText size="heading" isBold style={styles.statusText}>
            {STATUS_TEXT}
          </AppText>
        </View>
        <AppText size="caption" isCentered color={colors.secondaryText}>
          おたよりを送るのは読み取りの間だけです
        </AppText>
      </ScrollView>
      <Footer>
        <Button label="キャンセル" variant="outline" onPress={onCancel} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg
  },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: 36 },
  statusText: { flexShrink: 1 }
});
