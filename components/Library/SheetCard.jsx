import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatSheetCaption, formatSheetTitle } from "../../utils/scanText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SheetImage from "../Scan/SheetImage";

const IMAGE_ASPECT_RATIO = 1.6;

export default function SheetCard({ scan, width }) {
  const { colors, shadows } = useTheme();
  const { today } = useClock();
  const child = useChild(scan.childId);
  const title = formatSheetTitle(scan, today);
  const caption = scan.status === "done" ? formatSheetCaption(scan) : "下書き";

  return (
    <Touchable
      label={[title, child?.name, caption].filter(Boolean).join("、")}
      onPress={() => router.navigate(`/sheets/${scan.id}`)}
      style={[styles.card, { width, backgroundColor: colors.surface, boxShadow: shadows.card }]}
    >
      <View style={[styles.image, { borderBottomColor: colors.divider }]}>
        <SheetImage
          scan={scan}
          size={{ width, height: width / IMAGE_ASPECT_RATIO }}
          textStyle={scan.isPinned && styles.textBesidePin}
        />
      </View>
      {scan.isPinned && (
        <View style={[styles.pin, { backgroundColor: colors.primary }]}>
          <Pin size={14} color={colors.onPrimary} />
        </View>
      )}
      <View style={styles.body}>
        <AppText size="caption" isBold numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <ChildTag childId={scan.childId} />
          <AppText size="small" color={colors.secondaryText} style={styles.caption}>
            {caption}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  image: {
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderBottomWidth: 1
  },
  pin: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill
  },
  textBesidePin: { marginRight: 28 },
  body: { flexGrow: 1, justifyContent: "space-between", gap: SPACING.xs, padding: SPACING.md },
  details: SPLIT_LINE_STYLE,
  caption: { marginLeft: "auto" }
});
