import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { addWeeklyItems } from "../../actions/routine";
import { SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTask } from "../../hooks/useTask";
import { findItem } from "../../utils/itemKeys";
import Row from "../common/Row";
import Section from "../common/Section";
import SuggestionChip from "../common/SuggestionChip";
import AddItemDialog from "./AddItemDialog";
import WeeklyItemRow from "./WeeklyItemRow";

const COMMON_LABELS = [
  "上履き",
  "体操服",
  "給食袋",
  "お昼寝布団",
  "水筒",
  "絵本バッグ",
  "プールセット"
];

/** The weekly `items` of one child, and suggestions for the common ones that are missing. */
export default function WeeklyItemSection({ childId, items }) {
  const services = useServices();
  const child = useChild(childId);
  const { showDialog } = useDialogs();
  const suggestions = COMMON_LABELS.filter((label) => !findItem(items, label));

  const addItems = (labels) => addWeeklyItems(services, { childId, labels });
  const [addSuggestion] = useTask((label) => addItems([label]), "保存できませんでした");

  function askForItem() {
    showDialog(AddItemDialog, {
      title: "いつもの持ち物を追加",
      owners: child ? [child] : [],
      onAdd: (_, labels) => addItems(labels)
    });
  }

  return (
    <View style={styles.section}>
      <Section>
        {items.map((item) => (
          <WeeklyItemRow key={item.id} item={item} />
        ))}
        <Row icon={Plus} tone="primary" label="持ち物を追加" onPress={askForItem} />
      </Section>
      <View style={styles.suggestions}>
        {suggestions.map((label) => (
          <SuggestionChip key={label} label={label} onPress={() => addSuggestion(label)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm }
});
