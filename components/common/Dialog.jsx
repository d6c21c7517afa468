import { useEffect, useRef } from "react";
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useBackButton } from "../../hooks/useBackButton";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import AppText from "./AppText";

/** A new dialog ignores taps for this long, so the second tap of a double tap cannot answer it. */
const DIALOG_INPUT_DELAY_MS = 400;

// A longer message wraps, and Japanese that wraps inside a word reads better aligned to the left.
const MAX_CENTERED_LENGTH = 20;

/**
 * Without `onDismiss` the dialog cannot be closed. It is a view, not a native modal: iOS drops a
 * modal, share sheet or picker that is presented while another modal is closing.
 */
export default function Dialog({ title, message, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const titleRef = useRef(null);
  const isInputEnabled = useDelayedFlag(true, DIALOG_INPUT_DELAY_MS);
  const safePadding = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg
  };

  useBackButton(() => onDismiss?.());
  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          testID={isInputEnabled ? undefined : "openingDialog"}
          style={[styles.safeArea, safePadding, !isInputEnabled && styles.inputDisabled]}
        >
          <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <View ref={titleRef} accessible role="heading">
                <AppText size="heading" isBold isCentered>
                  {title}
                </AppText>
              </View>
              {message && (
                <AppText
                  isCentered={message.length <= MAX_CENTERED_LENGTH}
                  color={colors.secondaryText}
                >
                  {message}
                </AppText>
              )}
              <View style={styles.body}>{children}</View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md
  },
  inputDisabled: { pointerEvents: "box-only" },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "100%",
    overflow: "hidden",
    borderRadius: RADIUS.dialog
  },
  content: { gap: SPACING.sm, padding: 20, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  body: { gap: SPACING.sm, marginTop: SPACING.sm }
});
