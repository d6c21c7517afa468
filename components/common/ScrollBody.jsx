import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FOOTER_CLEARANCE, SPACING } from "../../constants/theme";

export default function ScrollBody({ ref, children }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs }
});
