import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { openPhoto } from "../../hooks/navigation";
import { describeScan } from "../../utils/scanText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Touchable from "../common/Touchable";
import PageThumbnail from "./PageThumbnail";

export default function SheetSummary({ scan }) {
  const { today } = useClock();
  const { title, detail } = describeScan(scan, today);
  return (
    <Card isPadded style={styles.summary}>
      <View style={styles.titles}>
        <View style={styles.texts}>
          <AppText size="heading" isBold>
            {title}
          </AppText>
          <AppText size="caption" color={COLORS.secondaryText}>
            {detail}
          </AppText>
        </View>
        <ChildTag childId={scan.childId} />
      </View>
      <View style={styles.pages}>
        {scan.pagePaths.map((path, index) => (
          <Touchable
            key={path}
            label={`${index + 1}ページ目を見る`}
            onPress={() => openPhoto(scan.id, index)}
          >
            <PageThumbnail path={path} width={74} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.sm },
  titles: { ...SPLIT_LINE_STYLE, rowGap: SPACING.sm },
  texts: { flexShrink: 1 },
  pages: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm }
});
