import { ScrollView, StyleSheet, View } from "react-native";
import { setItemPacked } from "../../actions/events";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { listRecentItemLabels } from "../../database/eventFormQueries";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useFailureAlert } from "../../hooks/useTask";
import { findStoredItem, listItemSuggestions, updateItem } from "../../utils/eventForm";
import Checkbox from "../common/Checkbox";
import Section from "../common/Section";
import SuggestionChip from "../common/SuggestionChip";
import ItemEditor from "./ItemEditor";

/** Checking a stored item is stored at once, as in the checklist. Any other waits for Save. */
export default function ItemSection({ form, event, onChange }) {
  const services = useServices();
  const showFailure = useFailureAlert();
  const { data: usedLabels = [] } = useDatabaseQuery(
    ["items", "recentLabels"],
    listRecentItemLabels,
    form.title
  );
  const { items, newItemLabel } = form;
  const suggestions = listItemSuggestions({ items, newItemLabel }, usedLabels);

  function changePacked(item, isPacked) {
    if (findStoredItem(form, item, event)) {
      setItemPacked(services, item.id, isPacked).catch((error) =>
        showFailure(error, "保存できませんでした")
      );
    } else {
      onChange({ items: updateItem(items, item.key, { shouldMarkPacked: isPacked }) });
    }
  }

  function renderCheckbox(item) {
    return (
      <Checkbox
        label={`${item.label}を用意した`}
        isLabelHidden
        isChecked={findStoredItem(form, item, event)?.isPacked ?? item.shouldMarkPacked ?? false}
        onChange={(isPacked) => changePacked(item, isPacked)}
        style={styles.checkbox}
      />
    );
  }

  function addSuggestion(label) {
    onChange({ items: [...items, { key: services.createId(), label }], newItemLabel: "" });
  }

  return (
    <View>
      <Section title="持ち物">
        <ItemEditor form={form} renderCheckbox={renderCheckbox} onChange={onChange} />
      </Section>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label="前に使った持ち物"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((label) => (
            <SuggestionChip key={label} label={label} onPress={() => addSuggestion(label)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingLeft: SPACING.xs },
  // The chips scroll to the edges of the screen.
  scroller: { marginTop: SPACING.xs, marginHorizontal: -SPACING.lg },
  suggestions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg }
});
