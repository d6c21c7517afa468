import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { usePickers } from "../../hooks/usePickers";
import { formatTime } from "../../utils/dates";
import AppText from "../common/AppText";
import FieldError from "../common/FieldError";
import IconButton from "../common/IconButton";
import Row from "../common/Row";
import ValueButton from "../common/ValueButton";

const DEFAULT_TIME = "09:00";

export default function TimeRow({ form, error, onChange }) {
  const { pickTime } = usePickers();

  function renderTimeButton(field, name) {
    async function changeTime() {
      const time = await pickTime(`${name}時刻`, form[field] ?? form.startTime ?? DEFAULT_TIME);
      if (time) onChange({ [field]: time });
    }
    return (
      <ValueButton
        label={`${name}時刻`}
        value={form[field] && formatTime(form[field])}
        placeholder={name}
        onPress={changeTime}
      />
    );
  }

  return (
    <>
      <Row icon={Clock} label="時間">
        <View style={styles.times}>
          {renderTimeButton("startTime", "開始")}
          <AppText aria-hidden>〜</AppText>
          {renderTimeButton("endTime", "終了")}
          {(form.startTime || form.endTime) && (
            <IconButton
              icon={X}
              size={17}
              label={form.endTime ? "終了時刻を消す" : "開始時刻を消す"}
              color={COLORS.secondaryText}
              onPress={() => onChange(form.endTime ? { endTime: null } : { startTime: null })}
              style={styles.clear}
            />
          )}
        </View>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs
  },
  clear: { marginLeft: -SPACING.xs, marginRight: -SPACING.md }
});
