import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { LIBRARY_COLUMN_COUNT } from "../../utils/libraryRows";
import SectionHeading from "./SectionHeading";
import SheetCard from "./SheetCard";

const CARD_GAP = 10;

export default function SheetGridRow({ row }) {
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const cardWidth = (rowWidth + CARD_GAP) / LIBRARY_COLUMN_COUNT - CARD_GAP;
  return (
    <>
      {row.heading && <SectionHeading title={row.heading} />}
      <View style={styles.row}>
        {row.scans.map((scan) => (
          <SheetCard key={scan.id} scan={scan} width={cardWidth} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CARD_GAP, marginBottom: CARD_GAP }
});
