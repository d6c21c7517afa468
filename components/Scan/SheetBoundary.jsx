import Link from "lucide-react-native/icons/link-2";
import Scissors from "lucide-react-native/icons/scissors";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** Between two photos, says whether the one named `pageName` starts a sheet or continues one. */
export default function SheetBoundary({ pageName, isSheetStart, onToggle }) {
  const { colors } = useTheme();
  const Icon = isSheetStart ? Scissors : Link;
  const color = isSheetStart ? colors.primaryText : colors.secondaryText;
  return (
    <Touchable
      role="switch"
      label={`${pageName}から別のおたより`}
      aria-checked={isSheetStart}
      onPress={onToggle}
      style={styles.boundary}
    >
      <Icon size={18} color={color} />
      <AppText
        aria-hidden
        size="small"
        isBold={isSheetStart}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {isSheetStart ? "別" : "続き"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  boundary: {
    width: MIN_TOUCH_SIZE,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "flex-end",
    // Centres the icon between the thumbnails, which have room for their remove button on the right.
    paddingRight: SPACING.lg
  }
});
