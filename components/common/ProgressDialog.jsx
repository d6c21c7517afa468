import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Dialog from "./Dialog";

export default function ProgressDialog({ title, progressStore }) {
  const { colors } = useTheme();
  const { doneCount, totalCount } = useSyncExternalStore(
    progressStore.subscribe,
    progressStore.get
  );
  return (
    <Dialog title={title}>
      <View style={styles.track}>
        <ProgressBar
          accessibilityLabel={title}
          animatedValue={totalCount > 0 ? doneCount / totalCount : 0}
          style={[styles.bar, { backgroundColor: colors.primaryTint }]}
        />
      </View>
      <AppText size="caption" isCentered color={colors.secondaryText} style={styles.count}>
        {totalCount > 0 ? `${doneCount} / ${totalCount}` : "しばらくお待ちください"}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8 },
  bar: { height: 8, borderRadius: RADIUS.pill },
  count: { marginBottom: SPACING.sm }
});
