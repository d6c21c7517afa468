import { StyleSheet, TextInput, View } from "react-native";
import {
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_STYLES
} from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import FieldError from "./FieldError";

/**
 * `isFilled` marks a field that has no card around it. Length limits appear as `error`, because a
 * native `maxLength`, or a rewritten `value`, would interrupt IME composition on iOS.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  size = "body",
  isBold = false,
  isFilled = false,
  error,
  inputRef,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      {!isLabelHidden && (
        <AppText size="small" color={colors.secondaryText} style={styles.label}>
          {label}
        </AppText>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.primaryOutline}
        cursorColor={colors.primary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[
          styles.input,
          { fontSize: TEXT_STYLES[size].fontSize, color: colors.text },
          isBold && styles.bold,
          isFilled && [styles.filled, { backgroundColor: colors.mutedSurface }],
          inputStyle
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.md, marginBottom: -SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: 10,
    fontFamily: FONTS.regular
  },
  filled: { marginVertical: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  bold: { fontFamily: FONTS.bold }
});
