import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { openEvent } from "../../hooks/navigation";
import { formatSectionTitle } from "../../utils/checklistText";
import { formatTimeRange } from "../../utils/dates";
import { formatKindLabel } from "../../utils/eventKinds";
import { formatDismissal } from "../../utils/eventText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";
import KindTag from "../Event/KindTag";

function EventHeading({ event, child }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const timeRange = formatTimeRange(event);
  const dismissal = formatDismissal(event);
  const parts = [child?.name, event.title, timeRange, dismissal, formatKindLabel(event, today)];

  return (
    <Touchable
      label={parts.filter(Boolean).join("、")}
      accessibilityHint="予定を開きます"
      onPress={() => openEvent(event.id)}
      style={styles.heading}
    >
      <ChildTag childId={event.childId} />
      <AppText isBold style={styles.title}>
        {event.title}
      </AppText>
      {timeRange !== "" && (
        <AppText size="caption" color={colors.secondaryText}>
          {timeRange}
        </AppText>
      )}
      <KindTag event={event} />
      {dismissal !== "" && <Tag tone="info" label={dismissal} style={styles.dismissal} />}
    </Touchable>
  );
}

/** Names the child and the event of a ChecklistSection. */
export default function PackingHeading({ section }) {
  const { event, child } = section;
  if (event) return <EventHeading event={event} child={child} />;
  return (
    <View accessible style={styles.heading}>
      <ChildTag childId={child?.id} />
      <AppText isBold style={styles.title}>
        {formatSectionTitle(section)}
      </AppText>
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
  dismissal: { marginLeft: "auto" }
});
