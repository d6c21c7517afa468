import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SheetThumbnail from "./SheetThumbnail";

/** A page, a PDF or a text on the capture screen. `sheetNumber` marks the start of a sheet. */
export default function BatchTile({ scan, pageIndex, name, sheetNumber, onOpen, onRemove }) {
  const { colors } = useTheme();
  const hasFailed = scan.status === "failed";
  const badgeColor = hasFailed ? colors.warning : colors.onPrimary;
  const thumbnail = <SheetThumbnail scan={scan} pageIndex={pageIndex} />;

  return (
    <View style={styles.tile}>
      {onOpen ? (
        <Touchable label={`${name}を見る`} onPress={onOpen}>
          {thumbnail}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={name}>
          {thumbnail}
        </View>
      )}
      {sheetNumber && (
        <View
          aria-hidden
          style={[
            styles.badge,
            { backgroundColor: hasFailed ? colors.warningTint : colors.primary }
          ]}
        >
          {hasFailed && <TriangleAlert size={12} color={badgeColor} />}
          <AppText size="small" isBold color={badgeColor} maxFontSizeMultiplier={1}>
            {sheetNumber}
          </AppText>
        </View>
      )}
      <Touchable label={`${name}を削除`} onPress={onRemove} style={styles.remove}>
        <View style={[styles.removeIcon, { backgroundColor: colors.inverseSurface }]}>
          <X size={13} strokeWidth={3} color={colors.onInverseSurface} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: 14, paddingRight: 22 },
  badge: {
    position: "absolute",
    left: -4,
    top: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    pointerEvents: "none"
  },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingTop: 6
  },
  removeIcon: { padding: 4, borderRadius: RADIUS.pill }
});
