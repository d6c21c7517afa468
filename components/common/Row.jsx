import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { ROW_STYLE, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

/**
 * A labelled line in a Section. `children` replace the display of `value`, which screen readers
 * still announce. A `tone` marks an action that has no screen of its own, and so no chevron.
 */
export default function Row({
  icon: Icon,
  leading,
  label,
  detail,
  value,
  tone,
  trailingIcon: TrailingIcon = tone ? null : ChevronRight,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const color = { primary: colors.primary, danger: colors.danger }[tone];
  const content = (
    <>
      {Icon ? <Icon size={19} color={color ?? colors.secondaryText} /> : leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText color={color} isBold={tone === "primary"}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText size="small" color={colors.secondaryText}>
              {detail}
            </AppText>
          )}
        </View>
        {children ??
          (value && (
            <AppText isBold style={styles.value}>
              {value}
            </AppText>
          ))}
      </View>
    </>
  );

  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, detail, value].filter(Boolean).join("、")}
      style={styles.row}
      {...touchableProps}
    >
      {content}
      {TrailingIcon && <TrailingIcon size={17} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: SPACING.xs },
  body: { ...SPLIT_LINE_STYLE, flex: 1 },
  labels: { flexShrink: 1, paddingVertical: SPACING.xs },
  value: { flexShrink: 1 }
});
