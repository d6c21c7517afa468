import ImageIcon from "lucide-react-native/icons/image";
import Type from "lucide-react-native/icons/type";
import { StyleSheet, View } from "react-native";
import { MARK_COLORS } from "../../constants/markColors";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { getRowName } from "../../utils/reviewText";
import AppText from "../common/AppText";
import ColorDot from "../common/ColorDot";
import IconButton from "../common/IconButton";
import SegmentedControl from "../common/SegmentedControl";

export default function SheetToolbar({
  requestedRow,
  hasMarks,
  pageIndex,
  pageCount,
  isText,
  onPageChange,
  onTextChange
}) {
  const { colors } = useTheme();
  const pageOptions = Array.from({ length: pageCount }, (_, index) => ({
    value: index,
    label: `${index + 1}枚目`
  }));

  function renderKey(color, text) {
    return (
      <View style={styles.key}>
        <ColorDot color={color} />
        <AppText
          size="small"
          color={colors.secondaryText}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.keyText}
        >
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <View style={styles.legend}>
          {requestedRow &&
            renderKey(
              MARK_COLORS.selectedOutline,
              `使う言葉のある行をタップ（${getRowName(requestedRow)}）`
            )}
          {!requestedRow && hasMarks && renderKey(MARK_COLORS.chosenDot, "読み取った予定")}
          {!requestedRow && hasMarks && renderKey(MARK_COLORS.unchosenDot, "まだ選んでいない日付")}
        </View>
        {onTextChange && (
          <IconButton
            icon={isText ? ImageIcon : Type}
            size={19}
            label={isText ? "写真で見る" : "文字で見る"}
            onPress={() => onTextChange(!isText)}
            style={styles.toggle}
          />
        )}
      </View>
      {pageCount > 1 && (
        <SegmentedControl
          label="ページ"
          isWide
          options={pageOptions}
          value={pageIndex}
          onChange={onPageChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  legend: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    paddingLeft: SPACING.xs
  },
  key: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  keyText: { flexShrink: 1 },
  toggle: { marginRight: -SPACING.sm }
});
