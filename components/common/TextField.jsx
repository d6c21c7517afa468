import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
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
  bold: { fontFamily: FONTS.bold }
});
