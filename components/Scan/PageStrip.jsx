import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MAX_PAGE_COUNT } from "../../constants/limits";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { openPhoto } from "../../hooks/navigation";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import PageThumbnail from "./PageThumbnail";

export default function PageStrip({ draft, onRemove }) {
  const pagePaths = draft?.pagePaths ?? [];
  useAnnouncement(pagePaths.length > 0 && `${pagePaths.length}ページ`);
  return (
    <View style={styles.strip}>
      {pagePaths.map((path, index) => (
        <View key={path} style={styles.page}>
          <Touchable
            label={`${index + 1}ページ目を見る`}
            onPress={() => openPhoto(draft.id, index)}
          >
            <PageThumbnail path={path} />
          </Touchable>
          <Touchable
            label={`${index + 1}ページ目を削除`}
            onPress={() => onRemove(path)}
            style={styles.remove}
          >
            <View style={styles.removeIcon}>
              <X size={13} strokeWidth={3} color={COLORS.onPrimary} />
            </View>
          </Touchable>
        </View>
      ))}
      {pagePaths.length === 0 && <View style={styles.placeholder} />}
      {pagePaths.length < MAX_PAGE_COUNT && (
        <AppText
          size="caption"
          color={COLORS.secondaryText}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {pagePaths.length === 0
            ? `裏面も続けて、${MAX_PAGE_COUNT}ページまで撮れます`
            : `${pagePaths.length} / ${MAX_PAGE_COUNT}ページ`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg
  },
  page: { paddingTop: 14, paddingRight: 22 },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingTop: 6
  },
  removeIcon: { padding: 4, borderRadius: RADIUS.pill, backgroundColor: COLORS.text },
  placeholder: {
    width: 48,
    height: 62,
    marginTop: 14,
    marginRight: SPACING.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: COLORS.outline,
    borderRadius: 10
  },
  count: { flex: 1, paddingTop: 14 }
});
