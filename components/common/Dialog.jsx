import { useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View
} from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";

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

  useEffect(() => {
    titleRef.current.focus();
    AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, "focus");
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[
        styles.overlay,
        { backgroundColor: colors.scrim },
        { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View ref={titleRef} accessible tabIndex={-1} role="heading" style={styles.title}>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "100%",
    overflow: "hidden",
    borderRadius: RADIUS.dialog
  },
  content: { gap: SPACING.sm, padding: 20, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  title: { outlineWidth: 0 },
  body: { gap: SPACING.sm, marginTop: SPACING.sm }
});
