import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { formatTimeRange } from "../../utils/dates";
import { listFormItems } from "../../utils/eventForm";
import AppText from "../common/AppText";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";
import KindTag from "../Event/KindTag";

/** Everything that Register would save besides date and title. Pressing it opens the editor. */
export default function CandidateSummary({ form, isRegistered, onPress }) {
  const items = listFormItems(form);
  return (
    <Touchable
      accessibilityHint="時間や持ち物を編集します"
      onPress={onPress}
      style={styles.summary}
    >
      {isRegistered && <Tag tone="success" label="登録済み" />}
      <KindTag event={form} />
      {form.audience.length > 0 && <Tag icon={Users} label={form.audience.join("・")} />}
      {form.startTime && <Tag icon={Clock} label={formatTimeRange(form)} />}
      {items.map((item, index) => (
        <Tag key={index} label={item.label} />
      ))}
      <Tag icon={Plus} label={items.length > 0 ? "追加" : "持ち物"} />
      {Boolean(form.note) && (
        <AppText size="caption" color={COLORS.secondaryText} style={styles.note}>
          {form.note}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "flex-start",
    gap: 6,
    paddingTop: 2,
    paddingBottom: 10
  },
  note: { width: "100%" }
});
