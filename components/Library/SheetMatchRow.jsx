import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDate } from "../../utils/dates";
import { formatSheetTitle, getScanDate } from "../../utils/scanText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Touchable from "../common/Touchable";
import SheetThumbnail from "../Scan/SheetThumbnail";

/** A sheet that a search found, with the line that matches. */
export default function SheetMatchRow({ scan }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const child = useChild(scan.childId);
  const title = formatSheetTitle(scan, today);
  const caption = scan.status === "done" ? formatDate(getScanDate(scan), today) : "下書き";
  const line = scan.search.matchingLine;
  const lineText = line && line.before + line.match + line.after;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, lineText, child?.name, caption].filter(Boolean).join("、")}
        onPress={() => router.navigate(`/sheets/${scan.id}`)}
        style={styles.row}
      >
        <SheetThumbnail scan={scan} />
        <View style={styles.texts}>
          <AppText isBold numberOfLines={2}>
            {title}
          </AppText>
          {line && (
            <AppText size="caption" color={colors.secondaryText} numberOfLines={2}>
              {line.before}
              <AppText
                size="caption"
                isBold
                color={colors.warning}
                style={{ backgroundColor: colors.warningTint }}
              >
                {line.match}
              </AppText>
              {line.after}
            </AppText>
          )}
          <View style={styles.details}>
            <AppText size="small" color={colors.secondaryText}>
              {caption}
            </AppText>
            <ChildTag childId={scan.childId} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  details: SPLIT_LINE_STYLE
});
