import { StyleSheet, TextInput, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from "../../constants/theme";
import AppText from "./AppText";
import FieldError from "./FieldError";

/** Length limits appear as `error`: a native `maxLength` would interrupt IME composition. */
export default function TextField({
  label,
  isLabelHidden = false,
  size = "body",
  isBold = false,
  error,
  inputRef,
  style,
  ...inputProps
}) {
  return (
    <View style={style}>
      {!isLabelHidden && (
        <AppText size="small" color={COLORS.secondaryText} style={styles.label}>
          {label}
        </AppText>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.secondaryText}
        selectionColor={COLORS.primaryOutline}
        cursorColor={COLORS.primary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.input, { fontSize: TEXT_STYLES[size].fontSize }, isBold && styles.bold]}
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
    fontFamily: FONTS.regular,
    color: COLORS.text
  },
  bold: { fontFamily: FONTS.bold }
});
