import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";

/** The virtualised counterpart of ScrollBody. It renders about one screen at first. */
export default function ListBody({ bottomPadding, ...listProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = bottomPadding ?? insets.bottom + SPACING.lg;
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs }
});
