import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { describeScan } from "../../utils/scanText";
import ChildTag from "../Child/ChildTag";
import Card from "../common/Card";
import Row from "../common/Row";
import Tag from "../common/Tag";
import PageThumbnail from "./PageThumbnail";

export default function SheetRow({ scan }) {
  const { today } = useClock();
  const { title, detail } = describeScan(scan, today);
  const child = useChild(scan.childId);
  const isDraft = scan.status !== "done";
  return (
    <Card style={styles.card}>
      <Row
        leading={<PageThumbnail path={scan.pagePaths[0]} />}
        label={title}
        detail={detail}
        value={[isDraft && "下書き", child?.name].filter(Boolean).join("、")}
        onPress={() => router.navigate(`/sheets/${scan.id}`)}
      >
        <View style={styles.tags}>
          {isDraft && <Tag tone="warning" label="下書き" />}
          <ChildTag childId={scan.childId} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10, paddingVertical: SPACING.sm },
  tags: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs }
});
