import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import Dialog from "./Dialog";

export default function ProgressDialog({ title, progressStore }) {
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
          style={styles.bar}
        />
      </View>
      <AppText size="caption" isCentered color={COLORS.secondaryText} style={styles.count}>
        {totalCount > 0 ? `${doneCount} / ${totalCount}` : "しばらくお待ちください"}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8 },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: COLORS.primaryTint },
  count: { marginBottom: SPACING.sm }
});
