import { StyleSheet, View } from "react-native";
import { setDeadlineSubmitted, setItemPacked } from "../../actions/events";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { openEvent } from "../../hooks/navigation";
import { useFailureAlert } from "../../hooks/useTask";
import { formatTimeRange } from "../../utils/dates";
import { formatKindLabel } from "../../utils/eventKinds";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";
import Touchable from "../common/Touchable";
import KindTag from "../Event/KindTag";

export default function PackingEvent({ event }) {
  const services = useServices();
  const { today } = useClock();
  const child = useChild(event.childId);
  const showFailure = useFailureAlert();
  const reportFailure = (error) => showFailure(error, "チェックを保存できませんでした");

  return (
    <View>
      <Touchable
        label={[child?.name, event.title, formatTimeRange(event), formatKindLabel(event, today)]
          .filter(Boolean)
          .join("、")}
        accessibilityHint="予定を開きます"
        onPress={() => openEvent(event.id)}
        style={styles.heading}
      >
        <ChildTag childId={event.childId} />
        <AppText isBold style={styles.title}>
          {event.title}
        </AppText>
        {event.startTime && (
          <AppText size="caption" color={COLORS.secondaryText}>
            {formatTimeRange(event)}
          </AppText>
        )}
        <KindTag event={event} />
      </Touchable>
      <View style={styles.items}>
        {event.items.map((item) => (
          <Checkbox
            key={item.id}
            label={item.label}
            isChecked={item.isPacked}
            onChange={(isPacked) => setItemPacked(services, item.id, isPacked).catch(reportFailure)}
            style={styles.item}
            labelStyle={item.isPacked && styles.packedLabel}
          />
        ))}
        {event.kind === "deadline" && (
          <Checkbox
            label="提出済みにする"
            isChecked={event.isSubmitted}
            onChange={(isSubmitted) =>
              setDeadlineSubmitted(services, event.id, isSubmitted).catch(reportFailure)
            }
            style={styles.item}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingVertical: SPACING.xs
  },
  title: { flexShrink: 1 },
  items: { flexDirection: "row", flexWrap: "wrap" },
  item: { minWidth: "50%", maxWidth: "100%", paddingRight: SPACING.xs, paddingVertical: 2 },
  packedLabel: { color: COLORS.secondaryText, textDecorationLine: "line-through" }
});
