import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import CheckMark from "../common/CheckMark";
import StatusCircle from "../common/StatusCircle";

const STEP_NAMES = ["撮影", "読み取り", "確認"];

export default function ScanSteps({ activeIndex }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${STEP_NAMES.length}ステップ中${activeIndex + 1}番目、${STEP_NAMES[activeIndex]}`}
      style={styles.steps}
    >
      {STEP_NAMES.map((name, index) => {
        const isActive = index === activeIndex;
        return (
          <Fragment key={name}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
            {index < activeIndex ? (
              <CheckMark isChecked />
            ) : (
              <StatusCircle isFilled={isActive}>
                <AppText
                  size="small"
                  isBold
                  color={isActive ? colors.onPrimary : colors.secondaryText}
                  maxFontSizeMultiplier={1}
                >
                  {index + 1}
                </AppText>
              </StatusCircle>
            )}
            <AppText
              size="small"
              isBold={isActive}
              color={isActive ? colors.text : colors.secondaryText}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </AppText>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm
  },
  line: { width: 26, flexShrink: 1, height: 2 }
});
