import { StyleSheet, View } from "react-native";
import { setDeadlineSubmitted } from "../../actions/events";
import { deleteOneOffItem, setChecklistItemPacked } from "../../actions/routine";
import { useServices } from "../../contexts/ServicesContext";
import { useFailureAlert } from "../../hooks/useTask";
import PackingHeading from "./PackingHeading";
import PackingItem from "./PackingItem";

/** One ChecklistSection of the checklist for `date`. */
export default function PackingSection({ date, section }) {
  const services = useServices();
  const showFailure = useFailureAlert();
  const { event, items } = section;
  const reportFailure = (error) => showFailure(error, "チェックを保存できませんでした");

  function changePacked(item, isPacked) {
    setChecklistItemPacked(services, date, item, isPacked).catch(reportFailure);
  }

  function deleteItem(item) {
    deleteOneOffItem(services, item.id).catch((error) =>
      showFailure(error, "削除できませんでした")
    );
  }

  return (
    <View>
      <PackingHeading section={section} />
      <View style={styles.items}>
        {items.map((item) => (
          <PackingItem
            key={item.id}
            label={item.label}
            isChecked={item.isPacked}
            isWeekly={item.source === "weekly"}
            onChange={(isPacked) => changePacked(item, isPacked)}
            onDelete={item.source === "oneOff" ? () => deleteItem(item) : null}
          />
        ))}
        {event?.kind === "deadline" && (
          <PackingItem
            label="提出した"
            isChecked={event.isSubmitted}
            onChange={(isSubmitted) =>
              setDeadlineSubmitted(services, event.id, isSubmitted).catch(reportFailure)
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: "row", flexWrap: "wrap" }
});
